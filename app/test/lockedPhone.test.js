import { createGate, eventually } from '@paddlehatch/dev';
import { DAY, HOUR, MINUTE, SECOND } from '@paddlehatch/rules';

import { freshApp } from './support/freshApp';

const { world, app } = freshApp();
let booking;

// The app has been killed and woken in the background: no screen is mounted, no socket is open.
beforeEach(async () => {
  booking = await app.launchAfloat();
  await eventually(async () => (await distancesHeld()).length);
  await app.phone.setScreenOn(false);
  app.kill();
  app.link.cutSockets();
  app.startInBackground();
});

async function distancesHeld() {
  const samples = await world.db.rows('SELECT distance_m FROM position_samples ORDER BY at');
  return samples.map((sample) => sample.distanceM);
}

test('a red flag arrives with the next position upload', async () => {
  await world.beach.setFlag('red');
  await app.paddleTo(200);

  expect(app.phone.notified).toMatchObject([
    { title: 'Red flag: return to shore', urgency: 'alarm' },
  ]);
  expect(await booking.reload()).toMatchObject({ recall: 'delivered' });
});

test('a recall that nobody acknowledges sounds again every minute', async () => {
  await world.beach.setFlag('red');
  await app.paddleTo(200, 200, 200, 200, 200);
  expect(app.phone.alarms).toBe(3);
});

test('ten minutes offline beyond the limit: the alarm sounds at once, and each position arrives once', async () => {
  const trip = Array.from({ length: 20 }, (_, index) => 520 + index);
  app.setOnline(false);
  await app.paddleTo(trip[0]);
  expect(app.phone.alarms).toBe(1);

  await app.paddleTo(...trip.slice(1, 10));
  app.phone.kill();
  app.startInBackground();
  await app.paddleTo(...trip.slice(10));
  app.setOnline(true);
  await app.paddleTo(300);

  expect(await distancesHeld()).toEqual([35, ...trip, 300]);
});

test('two fixes during a stalled upload lose neither, and delay no alert', async () => {
  const gate = createGate();
  app.link.beforeReply = gate.pass;
  const fixes = [app.paddleTo(300)];
  await eventually(() => gate.waiting);

  fixes.push(app.paddleTo(420), app.paddleTo(520));
  await eventually(() => app.phone.alarms);
  expect(app.notifiedTitles()).toEqual(['You are near the limit', 'Turn back now']);

  gate.open();
  await Promise.all(fixes);
  expect(await distancesHeld()).toEqual([35, 300, 420, 520]);
});

test('an upload whose reply is lost is sent again and held once', async () => {
  app.link.beforeReply = () => Promise.reject(new Error('Lost'));
  await app.paddleTo(100);
  app.link.beforeReply = () => {};
  await app.paddleTo(150);
  expect(await distancesHeld()).toEqual([35, 100, 150]);
});

test('a fix every second is thinned to about two a minute', async () => {
  for (let second = 0; second < 60; second += 1) {
    world.clock.advance(SECOND);
    await app.standAt(100);
  }
  expect(await distancesHeld()).toEqual([35, 100, 100]);
});

test('a remembered fix from the way to the beach sounds no alarm', async () => {
  const earlier = { ...world.locker.positionAt(1000), at: world.clock.now() - 10 * MINUTE };
  await app.phone.tell('task', [earlier]);
  expect(app.phone.notified).toEqual([]);
});

test('three minutes without a fix say that distance control has stopped', async () => {
  await app.paddleTo(...Array(10).fill(100));
  app.letTimePass(2 * MINUTE);
  expect(app.notifiedTitles()).toEqual([]);
  app.letTimePass(MINUTE);
  expect(app.notifiedTitles()).toEqual(['Distance control stopped']);
});

test('reminders fire 15 minutes before and after the end, with the app dead and offline', () => {
  app.phone.kill();
  app.setOnline(false);
  const reminders = () => app.notifiedTitles().filter((title) => !title.endsWith('stopped'));

  app.letTimePass(HOUR - 15 * MINUTE);
  expect(reminders()).toEqual(['15 minutes left']);
  app.letTimePass(30 * MINUTE);
  expect(reminders()).toEqual(['15 minutes left', 'Please return your board']);
});

test('a rental that the operator has closed stops tracking at the next upload', async () => {
  await world.operator.post(`/rentals/${booking.id}/close`);
  await app.paddleTo(100);

  expect([app.phone.isTracking, app.phone.scheduled.size]).toEqual([false, 0]);
  expect(app.notifiedTitles()).toEqual(['Your rental has ended']);
});

test('a red flag arrives even when the phone has no position to send', async () => {
  await world.beach.setFlag('red');
  await app.phone.tell('task', []);
  expect(app.notifiedTitles()).toEqual(['Red flag: return to shore']);
});

test('the alarm still sounds after the phone’s clock is put an hour ahead', async () => {
  app.phone.now = () => world.clock.now().getTime() + HOUR;
  await app.paddleTo(100, 520);
  expect(app.phone.alarms).toBe(1);
});

test('a reminder that the system holds back is shown by the fix before it, once', async () => {
  world.clock.advance(43 * MINUTE);
  await app.paddleTo(100, 100, 100, 100, 100);
  expect(app.notifiedTitles()).toEqual(['15 minutes left']);
  expect(app.phone.scheduled.has('endingSoon')).toBe(false);
});

test('each alert is a tone and then words', async () => {
  await app.paddleTo(420, 520);
  expect(app.phone.sounds).toEqual([
    'warning',
    'You are near the limit. Turn towards the locker.',
    'alarm',
    'Turn back now. You are past the limit.',
  ]);
});

test('a red flag repeats each minute even with no fixes', async () => {
  await world.beach.setFlag('red');
  await app.paddleTo(200);
  await app.letTimePass(MINUTE);
  await app.letTimePass(MINUTE);
  expect(app.notifiedTitles().filter((title) => /red flag/i.test(title))).toHaveLength(3);
});

test('range notifications leave the tray when the renter is back', async () => {
  await app.paddleTo(420, 520, 300);
  expect([...app.phone.tray.keys()]).toEqual([]);
});

test.each([
  ['an hour', HOUR],
  ['1,024 weeks', 1024 * 7 * DAY],
])('fixes that are dated %s back sound the alarm and are stored', async (_name, behindMs) => {
  app.phone.fixOffsetMs = -behindMs;
  await app.paddleTo(700, 800);
  expect(app.phone.alarms).toBe(1);
  expect(await distancesHeld()).toEqual([35, 800]);
});

test('the background task does not wait for an upload that stalls', async () => {
  const gate = createGate();
  app.link.beforeRequest = gate.pass;
  app.timeouts.backgroundUploadMs = 50;
  await app.paddleTo(100);
  expect(await distancesHeld()).toEqual([35]);
  gate.open();
});

test('a token that is refused after the end does not stop the alarm', async () => {
  world.clock.advance(2 * HOUR);
  await world.renter.delete('/tokens/current');
  await app.paddleTo(300, 310, 520);
  expect(app.phone.alarms).toBe(1);
});

test('the operator learns the battery level', async () => {
  app.phone.battery = 0.2;
  await app.paddleTo(100);
  expect(await world.operator.get(`/rentals/${booking.id}`)).toMatchObject({
    watch: { battery: 0.2, distanceControl: true },
  });
});
