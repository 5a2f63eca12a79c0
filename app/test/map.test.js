import { addBeach, addLocker, addRenter, book, goOut } from '@paddlehatch/dev';
import { pointFrom } from '@paddlehatch/rules';
import { screen } from '@testing-library/react-native';

import { freshApp } from './support/freshApp';
import { choose, expectText, findButton, goTo, tap } from './support/gestures';

const { world, app } = freshApp();
const PIN = /^Cala Serena · Locker 1 · /;

test('a new user’s Bookings say that there are none, and lead to the map', async () => {
  await app.launchAs(world.renter);
  await goTo('Bookings');
  await expectText('No bookings yet');
  await tap('Find a locker');
  expect(await findButton(PIN)).toBeOnTheScreen();
});

test('a pin follows the flag and the locker’s availability live', async () => {
  await app.launchAs(world.renter);
  await findButton(/Available now.*Green flag$/);

  await goOut(world, { renter: await addRenter(world) });
  await world.beach.setFlag('red');

  expect(await findButton(/Book for later.*Red flag$/)).toBeOnTheScreen();
});

test('offline, the cached pins show with their time, and Book is disabled', async () => {
  await app.launchAs(world.renter);
  await findButton(PIN);
  app.kill();
  app.setOnline(false);
  app.launch();

  // This one time is the phone's own, and the phone is in Los Angeles.
  await expectText('Lockers and flags as of 1:00');
  await tap(PIN);

  await expectText(/^One board, one jacket/);
  expect(await findButton('Book')).toBeDisabled();
});

test('“Nearest” brings up the card of the nearest locker', async () => {
  await addLocker(world, pointFrom(world.locker, 900));
  await app.standAt(720);
  await app.launchAs(world.renter);
  await tap('Nearest');

  await expectText('180 m away');
  await expectText('Cala Serena · Locker 2');
});

describe('two lockers side by side, of which the first is taken,', () => {
  beforeEach(async () => {
    await addLocker(world, pointFrom(world.locker, 4, 240));
    await book(world, { renter: await addRenter(world) });
    await app.launchAs(world.renter);
  });

  test('are one pin that leads to the available one', async () => {
    await tap(/2 lockers/);
    await expectText('Cala Serena · Locker 2');
  });

  test('make “Nearest” choose the available one', async () => {
    await tap('Nearest');
    await expectText('Cala Serena · Locker 2');
  });

  test('choose no time at the taken one, and offer the other', async () => {
    await tap(/2 lockers/);
    await choose('Locker 1');
    await expectText('You can’t start right now');
    expect(await findButton('Book')).toBeDisabled();

    await tap('Use Locker 2 instead');
    await expectText('Now to 11:00');
  });
});

test('nothing is “Available now” under a red flag', async () => {
  await world.beach.setFlag('red');
  await app.launchAs(world.renter);
  expect(await findButton(/Book for later.*Red flag$/)).toBeOnTheScreen();
});

test('the list shows distances', async () => {
  await app.launchAs(world.renter);
  await tap('Show as a list');
  await expectText('35 m');
});

test.each([
  ['without location', () => (app.phone.permissions.location = 'denied')],
  ['in a build with no map key', () => (app.phone.device.MapCanvas = null)],
])('%s, the beaches are listed by name', async (_name, arrange) => {
  await addLocker(world, { beach: await addBeach(world, { name: 'Águilas' }) });
  arrange();
  await app.launchAs(world.renter);

  await expectText('Águilas');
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
