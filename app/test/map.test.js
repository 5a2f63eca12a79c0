import { screen } from '@testing-library/react-native';

import { pointFrom } from '../../dev/standIns/pointFrom';
import { freshApp } from './support/freshApp';
import { button, goTo, tap, text } from './support/gestures';

const { world, app } = freshApp();
const PIN = /^Cala Serena · Locker 1 · /;

test('a new user’s Bookings say that there are none, and lead to the map', async () => {
  await app.launchAs(world.renter);
  await goTo('Bookings');
  await text('No bookings yet');
  await tap('Find a locker');
  expect(await button(PIN)).toBeOnTheScreen();
});

test('a pin follows the flag and the locker’s availability live', async () => {
  await app.launchAs(world.renter);
  await button(/Free now.*Green flag$/);

  await world.goOut({ renter: await world.addRenter() });
  await world.setFlag('red');

  expect(await button(/Book for later.*Red flag$/)).toBeOnTheScreen();
});

test('offline, the cached pins show with their time, and Book is disabled', async () => {
  await app.launchAs(world.renter);
  await button(PIN);
  app.kill();
  app.setOnline(false);
  app.launch();

  // This one time is the phone's own, and the phone is in Los Angeles.
  await text('Lockers and flags as of 1:00');
  await tap(PIN);

  await text('In the locker');
  expect(await button('Book')).toBeDisabled();
});

test('“Nearest” brings up the card of the nearest locker', async () => {
  await world.addLocker(pointFrom(world.locker, 900));
  await app.standAt(720);
  await app.launchAs(world.renter);
  await tap('Nearest');

  await text('180 m away');
  expect(await text('Cala Serena · Locker 2')).toBeOnTheScreen();
});

test('lockers that stand side by side are each reachable', async () => {
  await world.addLocker();
  await app.launchAs(world.renter);
  await tap(/2 lockers/);
  await tap('Locker 2');
  expect(await text('Cala Serena · Locker 2')).toBeOnTheScreen();
});

test.each([
  ['without location', () => (app.phone.permissions.location = 'denied')],
  ['in a build with no map key', () => (app.phone.device.MapCanvas = null)],
])('%s, the beaches are listed by name', async (_name, arrange) => {
  await world.addLocker({ beach: await world.addBeach({ name: 'Águilas' }) });
  arrange();
  await app.launchAs(world.renter);

  await text('Águilas');
  const names = screen.getAllByText(/^(Águilas|Cala Serena)$/).map((name) => name.props.children);
  expect(names).toEqual(['Águilas', 'Cala Serena']);
});

test('2,000 lockers are drawn as a few dozen pins', async () => {
  await world.db.rows(
    `INSERT INTO lockers (beach_id, name, code, relay_secret_hash, lat, lon)
     SELECT $1, n, n, n, 39.4 + n % 45 * 0.004, 2.7 + n / 45 * 0.004 FROM generate_series(1, 2000) n`,
    [world.beach.id],
  );
  app.phone.permissions.location = 'askable';
  await app.launchAs(world.renter);

  expect((await screen.findAllByLabelText(/Green flag$/)).length).toBeLessThan(60);
});
