import { randomUUID } from 'node:crypto';

import { freshWorld, goOut } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';
import supertest from 'supertest';

const world = freshWorld();
const mails = () => world.inbox.mailsTo(world.operator.email);
const urgentMails = () => mails().filter((mail) => mail.subject.startsWith('[URGENT]'));

function addLockersLastSeenNow(count) {
  return world.db.rows(
    `INSERT INTO lockers (beach_id, name, code, relay_secret_hash, lat, lon, last_seen_at)
     SELECT $1, n, n, n, 39.5, 2.75, $2 FROM generate_series(1, $3) n`,
    [world.beach.id, world.clock.now(), count],
  );
}

test('it gives the party, the position and a link into the app', async () => {
  const booking = await goOut(world);
  await booking.paddleTo(540);
  await world.runJobs();

  const [{ text }] = urgentMails();
  expect(text).toMatch(/540 m out .* 39\.5024 N, 2\.7555 E/);
  expect(text).toContain('Party: 2 adults');
  const [, path] = /paddlehatch\.example(\S+)/.exec(text);
  const page = await supertest(world.server.url).get(path);
  expect(page.text).toContain(`paddlehatch://operator/rentals/${booking.id}`);
});

test('it goes ahead of 600 others', async () => {
  const booking = await goOut(world);
  await addLockersLastSeenNow(600);
  await world.advanceTimeAndRunJobs(5 * MINUTE);

  await booking.paddleTo(540);
  await world.runJobs();

  expect(urgentMails()).toHaveLength(1);
  expect(mails().length).toBeLessThan(30);
});

describe('for a renter who is beyond the limit and has asked for help', () => {
  let booking;
  beforeEach(async () => {
    booking = await goOut(world);
    await booking.post('positions', {
      positions: [world.locker.positionAt(540)],
      distanceControl: false,
    });
    await booking.post('help', { requestId: randomUUID() });
    await world.runJobs();
    world.inbox.mails.length = 0;
  });

  test('it repeats every 5 minutes, as one mail', async () => {
    for (const minutes of [4, 1, 5]) await world.advanceTimeAndRunJobs(minutes * MINUTE);
    expect(urgentMails().map((mail) => mail.subject)).toEqual(
      Array(2).fill('[URGENT] Help asked: Cala Serena · Locker 1'),
    );
  });

  test('it stops when an operator is on it', async () => {
    const [{ id }] = await world.operator.openAlerts();
    await world.operator.post(`/alerts/${id}/acknowledge`);
    await world.advanceTimeAndRunJobs(5 * MINUTE);
    expect(urgentMails()).toEqual([]);
  });
});

test('after a restart of 6 minutes, relays get time to redial', async () => {
  await addLockersLastSeenNow(3);
  await world.runJobs();
  await world.restartServer(() => world.clock.advance(6 * MINUTE));
  await world.runJobs();
  expect(await world.operator.openAlerts()).toEqual([]);
});

test('an alert that has cleared is not mailed', async () => {
  const booking = await goOut(world);
  await booking.paddleTo(540, 300);
  await world.runJobs();
  expect(mails()).toEqual([]);
});
