import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

import {
  addRenter,
  atOnce,
  book,
  CARD,
  eventually,
  freshWorld,
  goOut,
  race,
  refusalOf,
} from '@paddlehatch/dev';
import { DAY, HOUR } from '@paddlehatch/rules';
import { WebSocket } from 'ws';

import { TEST_CARDS } from './support/FakePaymentGateway.js';

const world = freshWorld();

async function openSocket({ token }) {
  const socket = new WebSocket(`ws://127.0.0.1:${world.server.port}/live?access_token=${token}`);
  await once(socket, 'open');
  return socket;
}

describe('a renter who has made a thousand calls in a minute', () => {
  let booking;
  beforeEach(async () => {
    booking = await goOut(world);
    await race(
      Array.from({ length: 1000 }, () =>
        world.server.context.rateLimits.count('callsPerRenter', `${world.renter.id} general`),
      ),
    );
  });

  test('is refused the next', async () => {
    expect(await refusalOf(world.renter.get('/me'))).toBe('too_many_requests');
  });

  test('holds nobody else up', async () => {
    expect(await addRenter(world)).toMatchObject({ registered: true });
  });

  test.each([
    ['ask for help', () => booking.post('help', { requestId: randomUUID() })],
    ['answer a recall', () => booking.post('recall', { status: 'acknowledged' })],
    ['upload', () => booking.upload()],
    ['reopen', () => booking.reopen()],
    ['return', () => booking.startReturn()],
  ])('can still %s', async (_action, call) => {
    await expect(call()).resolves.toBeDefined();
  });
});

describe('a trip with 20,000 positions', () => {
  let booking;
  beforeEach(async () => {
    booking = await goOut(world);
    for (let upload = 0; upload < 40; upload += 1) {
      await booking.upload(
        ...Array.from({ length: 500 }, () => {
          world.clock.advance(1);
          return world.locker.positionAt(50);
        }),
      );
    }
    await booking.paddleTo(600);
  });

  test('stores no more', async () => {
    expect(await world.db.row('SELECT count(*)::int FROM position_samples')).toEqual({
      count: 20_000,
    });
  });

  test('is still watched', async () => {
    expect(await world.operator.openAlerts()).toMatchObject([{ kind: 'out_of_range' }]);
  });
});

test('one account gets twenty sockets', async () => {
  await atOnce(20, () => openSocket(world.renter));
  await expect(openSocket(world.renter)).rejects.toThrow('429');
});

test('a socket that never reads is dropped', async () => {
  const { hub } = world.server.context;
  const socket = await openSocket(world.renter);
  socket.send('{"protocol":"json","version":1}\x1e');
  await once(socket, 'message');
  socket.pause();

  for (let events = 0; events < 300; events += 1) hub.sendToAll('lockers', 'x'.repeat(100_000));

  const isDropped = await eventually(() => !hub.isConnected(world.renter.id)).finally(() =>
    socket.terminate(),
  );
  expect(isDropped).toBe(true);
});

test('an idle connection is kept for longer than a proxy’s two minutes', async () => {
  const agent = new http.Agent({ keepAlive: true });
  const [response] = await once(http.get(`${world.server.url}/api/health`, { agent }), 'response');
  agent.destroy();
  expect(Number(/\d+/.exec(response.headers['keep-alive']))).toBeGreaterThan(120);
});

test('declined cards still count after the account is deleted and made again', async () => {
  const card = { ...CARD, number: TEST_CARDS.declined };
  for (let tries = 0; tries < 10; tries += 1) await refusalOf(book(world, { card }));
  await world.renter.delete('/me');

  const renter = await addRenter(world, { email: world.renter.email });

  expect(await refusalOf(book(world, { renter, card }))).toBe('too_many_requests');
});

describe('mail that is refused', () => {
  beforeEach(async () => {
    await book(world, { startAt: '2027-07-16T10:00:00+02:00' });
    world.inbox.isDown = true;
    await world.runJobs();
  });

  async function mendInboxAfter(milliseconds) {
    await world.advanceTimeAndRunJobs(milliseconds);
    world.inbox.isDown = false;
    await world.advanceTimeAndRunJobs(HOUR);
    return world.inbox.mailsTo(world.renter.email);
  }

  test('for two days still arrives', async () => {
    expect(await mendInboxAfter(2 * DAY)).toHaveLength(1);
  });

  test('for three days expires, and is logged', async () => {
    expect(await mendInboxAfter(3 * DAY)).toEqual([]);
    expect(world.logLines.join()).toMatch(/"kind":"receipt".*mail expired/);
  });
});
