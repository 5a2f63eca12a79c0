import { book, eventually } from '@paddlehatch/dev';
import { MINUTE, SECOND } from '@paddlehatch/rules';

import { openLocker } from './support/flows';
import { freshApp } from './support/freshApp';
import { expectText, findButton, goTo, tap, type } from './support/gestures';

const { world, app } = freshApp();

async function reachScanner() {
  const booking = await app.launchWithBooking();
  await tap('Open locker');
  await expectText('Tap to scan');
  return booking;
}

test('at the locker, inside the window and under a green flag, Open starts the rental', async () => {
  const booking = await reachScanner();
  await tap('Skip');

  await expectText('Locker 1 is open');
  expect(await booking.reload()).toMatchObject({ state: 'active' });
  expect(app.phone.haptics).toContain('success');
});

test('refuses to open the locker from 1 km away, and shows the distance', async () => {
  await app.standAt(1000);
  await app.launchWithBooking();
  await tap('Open locker');

  await expectText(/^You are 1.0 km away/);
  expect(world.locker.relay.unlocks).toBe(0);
});

test('opens after the walk over, though the phone first offers its old fix', async () => {
  await app.standAt(1000);
  await app.launchWithBooking();
  await tap('Open locker');
  await expectText(/^You are 1.0 km away/);

  app.phone.rememberedFix = app.phone.currentFix();
  await app.paddleTo(20);
  await tap('Try again');
  await tap('Skip');

  await expectText('Take your kit');
});

test('does not open on an old fix from beside the locker', async () => {
  await app.launchWithBooking();
  app.phone.rememberedFix = app.phone.currentFix();
  await app.paddleTo(1000);
  await tap('Open locker');
  await expectText(/^You are 1.0 km away/);
});

test('a code that is scanned five times at once checks in once', async () => {
  const checkIns = [];
  app.link.beforeRequest = ({ url }) => url.endsWith('/check-in') && checkIns.push(url);
  await reachScanner();

  for (let scans = 0; scans < 5; scans += 1) {
    app.phone.scan(`https://paddlehatch.example/l/${world.locker.code}\n`);
  }
  await expectText('Take your kit');

  expect([checkIns.length, world.locker.relay.unlocks]).toEqual([1, 1]);
});

test.each([
  ['https://paddlehatch.example/l/K7M2QX', 'That is not the code on Locker 1.'],
  ['https://chiringuito.example/menu', /^That is not a Paddlehatch code/],
])('scanning %s opens nothing and says why', async (scanned, message) => {
  await reachScanner();
  app.phone.scan(scanned);
  await expectText(message);
  expect(world.locker.relay.unlocks).toBe(0);
});

test('the code can be typed, however long that takes', async () => {
  await reachScanner();
  await tap('Type the code');
  world.clock.advance(3 * MINUTE);
  await type('Code on the door', ` ${world.locker.code.toLowerCase()} `);
  await tap('Open with this code');
  await expectText('Take your kit');
});

test('before the window, the button is off and says when it opens', async () => {
  await book(world, { startAt: '2027-07-10T11:00:00+02:00' });
  await app.launchAs(world.renter);
  await goTo('Bookings');
  await tap(/Today 11:00–12:00/);

  await expectText('Opens at 10:50');
  expect(await findButton('Open locker')).toBeDisabled();
  world.clock.advance(50 * MINUTE);
  expect(await findButton('Open locker', { disabled: false })).toBeOnTheScreen();
});

test('a phone whose clock is an hour out still counts down and opens', async () => {
  app.phone.now = () => world.clock.now() - 60 * MINUTE;
  await app.launchWithBooking();
  await expectText('Open within 30 min');
  await tap('Open locker');
  await tap('Skip');
  await expectText('Take your kit');
});

test('a flag that changes shows at once', async () => {
  await app.launchWithBooking();
  await world.beach.setFlag('yellow');
  await expectText('Yellow flag');
});

test('with no connection, opening says so and changes nothing', async () => {
  const booking = await reachScanner();
  app.setOnline(false);
  await tap('Skip');

  await expectText('No connection — try again.');
  expect(await booking.reload()).toMatchObject({ state: 'reserved' });
});

test('opens when the phone’s clock is 20 s fast and its fixes carry satellite time', async () => {
  app.phone.now = () => world.clock.now().getTime() + 20 * SECOND;
  app.phone.fixOffsetMs = -20 * SECOND;
  await app.launchWithBooking();
  await openLocker();
  await expectText('Take your kit');
});

test('a battery under 30% is warned of before opening', async () => {
  app.phone.battery = 0.22;
  await app.launchWithBooking();
  await expectText('Your battery is at 22%');
});

test('the sound can be tested before launching', async () => {
  await app.launchWithBooking();
  await openLocker();
  await tap('Test the sound');
  await eventually(() => app.phone.sounds.length === 2);
  expect(app.phone.sounds).toEqual(['warning', 'This is how we will warn you.']);
});
