import { addRenter, atOnce, book, freshWorld, goOut } from '@paddlehatch/dev';
import { HOUR, MINUTE } from '@paddlehatch/rules';

const world = freshWorld();
const operatorMails = () => world.inbox.mailsTo(world.operator.email);

async function loseLocker() {
  await world.locker.unplug();
  world.clock.advance(5 * MINUTE);
}

test('an alert is stored and mailed once, however often the jobs run', async () => {
  await loseLocker();
  await atOnce(3, () => world.runJobs());
  await world.advanceTimeAndRunJobs(HOUR);

  expect(await world.operator.openAlerts()).toHaveLength(1);
  expect(operatorMails()).toMatchObject([{ subject: 'Locker offline: Cala Serena · Locker 1' }]);
});

test('an alert’s mail waits for a mail server that is down', async () => {
  world.inbox.isDown = true;
  await loseLocker();
  await world.runJobs();
  world.inbox.isDown = false;
  await world.advanceTimeAndRunJobs(MINUTE);
  expect(operatorMails()).toHaveLength(1);
});

test('an alert clears by itself when its cause has gone', async () => {
  await loseLocker();
  await world.runJobs();
  await world.locker.plugIn();
  await world.runJobs();
  expect(await world.operator.openAlerts()).toEqual([]);
});

test('a dismissed alert does not come back', async () => {
  await world.advanceTimeAndRunJobs(13 * HOUR);
  const [{ id }] = await world.operator.openAlerts('stale_flag');
  await world.operator.post(`/alerts/${id}/dismiss`);
  await world.advanceTimeAndRunJobs(HOUR);
  expect(await world.operator.openAlerts()).toEqual([]);
});

test('the most urgent alert comes first', async () => {
  await world.advanceTimeAndRunJobs(13 * HOUR);
  await (await goOut(world)).upload(world.locker.positionAt(600));
  const kinds = (await world.operator.openAlerts()).map((alert) => alert.kind);
  expect(kinds).toEqual(['out_of_range', 'stale_flag']);
});

test('mail is in the language of the reader’s phone', async () => {
  await world.operator.withHeaders({ 'Accept-Language': 'es-ES' }).get('/me');
  await loseLocker();
  await world.runJobs();
  expect(operatorMails()[0].subject).toMatch(/^Taquilla sin conexión/);
});

test('a renter’s name stays text in the mail', async () => {
  const renter = await addRenter(world, { name: '<img src=x> $t(refusals.not_found)' });
  await (await book(world, { renter })).report({ category: 'safety' });
  await world.runJobs();
  expect(operatorMails()[0].html).toContain('&lt;img src=x&gt; $t(refusals.not_found)');
});

test('a green flag that nobody has confirmed for 36 hours turns yellow', async () => {
  const flag = async () => (await world.operator.get(`/beaches/${world.beach.id}`)).flag;
  await world.advanceTimeAndRunJobs(35 * HOUR);
  expect(await flag()).toBe('green');
  await world.advanceTimeAndRunJobs(HOUR);
  expect(await flag()).toBe('yellow');
});

test('the reminder to confirm a flag waits for opening time', async () => {
  await world.beach.edit({ opensAt: '09:00', closesAt: '20:00' });
  await world.advanceTimeAndRunJobs(22 * HOUR);
  expect(await world.operator.openAlerts()).toEqual([]);
  await world.advanceTimeAndRunJobs(HOUR);
  expect(await world.operator.openAlerts()).toMatchObject([{ kind: 'stale_flag' }]);
});
