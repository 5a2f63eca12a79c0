import { addRenter, book, eventually, goOut } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';
import { screen } from '@testing-library/react-native';

import { openLocker, typeCard } from './support/flows';
import { freshApp } from './support/freshApp';
import { expectNoText, expectText, findButton, goTo, tap, tick, type } from './support/gestures';

const { world, app } = freshApp();
const linkToDoor = () => `paddlehatch://l/${world.locker.code}`;

async function scanDoor() {
  await expectText('Tap to scan');
  await eventually(() => app.phone.listeners.scan?.size);
  app.phone.scan(linkToDoor());
}

test('a regular goes from the map to the water in 7 taps and 3 digits', async () => {
  const renter = await addRenter(world, { adults: 1 });
  await (await goOut(world, { renter, rememberCard: true })).bringBack();
  await app.launchAs(renter);

  await tap(/^Cala Serena · Locker 1 · /);
  await tap('Book');
  await tick(/^Together we weigh/);
  await tap('Continue to payment');
  await expectText('Visa •••• 4242');
  await type('Security code', '123');
  await tap('Pay €12');
  await tap('Open locker');
  await scanDoor();
  await tap('Everything is here');
  await world.locker.shutDoor();

  await expectText('500 m limit');
});

test('a first-timer goes from the door’s link to the lesson in 11 taps, and never scans again', async () => {
  app.phone.permissions = {
    location: 'askable',
    background: 'askable',
    notifications: 'askable',
    camera: 'askable',
  };
  app.phone.launchLink = linkToDoor();
  app.launch();

  await tap('Continue with email');
  await type('Email', 'noor@example.com');
  await tap('Send the code');
  await type('Six-digit code', await eventually(() => world.inbox.codeFor('noor@example.com')));
  await type('Full name', 'Noor Haddad');
  await type('Mobile number', '655 12 34 56');
  await tick('I accept the Terms and Conditions');
  await tap('Create my account');
  await tap('Book');
  await tick(/^Together we weigh/);
  await tap('Continue to payment');
  await typeCard();
  await tap('Pay €12');
  await tap('Open locker');
  await tap('Continue');
  await tap('Everything is here');
  await world.locker.shutDoor();

  await expectText('1 of 5');
});

test('scanning their own door leads to opening it', async () => {
  await book(world);
  await app.launchAs(world.renter);
  await tap('Scan');
  await scanDoor();
  await tap('Open locker');
  await expectText('Take your kit');
});

test('a scan is forgotten after 15 minutes', async () => {
  await book(world);
  await app.launchAs(world.renter);
  await tap('Scan');
  await scanDoor();
  await findButton('Open locker');

  world.clock.advance(15 * MINUTE);
  await tap('Open locker');

  await expectText('Scan the code');
});

test('the link of a door that they are renting leads to their rental', async () => {
  await goOut(world);
  app.phone.launchLink = linkToDoor();
  await app.launchAs(world.renter);
  expect(await findButton('Return & close')).toBeOnTheScreen();
});

test('a typed code leads to its locker', async () => {
  await app.launchAs(world.renter);
  await tap('Scan');
  await tap('Type the code');
  await type('Code on the door', world.locker.code.toLowerCase());
  await tap('Continue');
  await expectText('Now to 11:00');
});

test('“too far” shows where the locker stands, on a map', async () => {
  const { id, name, lat, lon } = world.locker;
  await world.operator.put(`/lockers/${id}`, { name, lat, lon, spot: 'By the tower' });
  await app.standAt(1000);
  await app.launchWithBooking();
  await tap('Open locker');

  expect(await screen.findByRole('img', { name: 'Map of the locker and you' })).toBeOnTheScreen();
  await expectText('By the tower');
});

test('under a red flag the headline is the flag, and nothing counts down', async () => {
  await app.launchWithBooking();
  await world.beach.setFlag('red');

  await expectText('Not green by 10:30? €12 goes back by itself');
  await expectNoText(/^Open within/);
});

test('a lesson that is read while waiting is not shown again in paid time', async () => {
  await app.launchWithBooking();
  await tap(/^First time on a board/);
  for (let page = 1; page <= 5; page += 1) {
    await expectText(`${page} of 5`);
    await tap('Next');
  }
  await tap('Got it');
  await eventually(async () => (await world.renter.get('/me')).lessonSeenAt);

  await openLocker();
  await tap('Everything is here');
  await world.locker.shutDoor();

  expect(await findButton('Return & close')).toBeOnTheScreen();
});

test('Profile offers the lesson', async () => {
  await app.launchAs(world.renter);
  await goTo('Profile');
  await tap(/^First time on a board/);
  await tap('Skip to the end');
  await expectText('Stay within the beach’s limit');
});
