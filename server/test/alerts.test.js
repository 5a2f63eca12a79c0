import { HOUR, MINUTE } from '@paddlehatch/rules';

import { bodyOf } from './support/callers.js';
import { freshWorld } from './support/freshWorld.js';
import { atOnce } from './support/waiting.js';

const world = freshWorld();
const operatorMails = () => world.inbox.mailsTo(world.operator.email);

async function loseLocker() {
  world.locker.relay.unplug();
  await world.lockerBecomes({ online: false });
  world.clock.skip(5 * MINUTE);
}

test('an alert is stored and mailed once, however often the jobs run', async () => {
  await loseLocker();
  await atOnce(3, () => world.runJobs());
  await world.skip(HOUR);

  expect(await world.openAlerts()).toHaveLength(1);
  expect(operatorMails()).toMatchObject([{ subject: 'Locker offline: Cala Serena · Locker 1' }]);
});

test('an alert’s mail waits for a mail server that is down', async () => {
  world.inbox.isDown = true;
  await loseLocker();
  await world.runJobs();
  world.inbox.isDown = false;
  await world.skip(MINUTE);
  expect(operatorMails()).toHaveLength(1);
});

test('an alert clears by itself when its cause has gone', async () => {
  await loseLocker();
  await world.runJobs();
  world.locker.relay.plugIn();
  await world.lockerBecomes({ online: true });
  await world.runJobs();
  expect(await world.openAlerts()).toEqual([]);
});

test('a dismissed alert does not come back', async () => {
  await world.skip(13 * HOUR);
  const [{ id }] = await world.openAlerts('stale_flag');
  await bodyOf(world.operator.post(`/alerts/${id}/dismiss`));
  await world.skip(HOUR);
  expect(await world.openAlerts()).toEqual([]);
});

test('the most urgent alert comes first', async () => {
  await world.skip(13 * HOUR);
  await (await world.goOut()).upload(world.positionAt(600));
  const kinds = (await world.openAlerts()).map((alert) => alert.kind);
  expect(kinds).toEqual(['out_of_range', 'stale_flag']);
});

test('mail is in the language of the reader’s phone', async () => {
  await world.operator.get('/me').set('Accept-Language', 'es-ES');
  await loseLocker();
  await world.runJobs();
  expect(operatorMails()[0].subject).toMatch(/^Taquilla sin conexión/);
});

test('a renter’s name stays text in the mail', async () => {
  const renter = await world.addRenter({ name: '<img src=x> $t(refusals.not_found)' });
  await (await world.book({ renter })).report({ category: 'safety' });
  await world.runJobs();
  expect(operatorMails()[0].html).toContain('&lt;img src=x&gt; $t(refusals.not_found)');
});
