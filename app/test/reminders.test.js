import { addLocker, book, eventually } from '@paddlehatch/dev';
import { waitFor } from '@testing-library/react-native';

import { freshApp } from './support/freshApp';
import { goTo, tap } from './support/gestures';

const { world, app } = freshApp();
const scheduled = () => [...app.phone.scheduled.values()];

let booking;
beforeEach(async () => {
  app.phone.permissions.notifications = 'askable';
  booking = await book(world, { startAt: '2027-07-11T10:00:00+02:00' });
  await app.launchAs(world.renter);
  await eventually(() => scheduled().length === 3);
});

test('a later slot asks for notifications', () => {
  expect(app.phone.permissions.notifications).toBe('granted');
});

test('they come before free cancelling ends, as check-in opens and before it closes', () => {
  const times = scheduled().map(({ at }) => new Date(at).toISOString().slice(11, 16));
  expect(times).toEqual(['05:30', '07:50', '08:20']);
});

test('they go with a booking that was cancelled while the app was closed', async () => {
  app.kill();
  await booking.cancel();
  app.launch();
  await waitFor(() => expect(scheduled()).toEqual([]));
});

test('they name the new locker after a switch', async () => {
  const other = await addLocker(world);
  await world.locker.setOutOfService(true);
  await booking.switchTo(other);
  await waitFor(() =>
    expect(scheduled().filter(({ body }) => body.includes('Locker 2'))).toHaveLength(3),
  );
});

test('they go on signing out', async () => {
  await goTo('Profile');
  await tap('Sign out');
  await tap('Yes, sign out');
  await waitFor(() => expect(scheduled()).toEqual([]));
});
