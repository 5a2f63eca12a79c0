import { goOut } from '@paddlehatch/dev';
import { screen } from '@testing-library/react-native';

import { freshApp } from './support/freshApp';
import { expectNoText, expectText, goTo, tap } from './support/gestures';

const { world, app } = freshApp();

async function openReturnedBooking(distances) {
  const booking = await goOut(world, { hours: 2, children: 1 });
  await booking.paddleTo(...distances);
  await booking.bringBack();
  await app.launchAs(world.renter);
  await goTo('Bookings');
  await tap(/Returned/);
}

test('a returned booking shows the trip, and when it really ended', async () => {
  await openReturnedBooking([0, 200, 420, 0]);
  for (const text of ['2 min', '840 m', '420 m', 'Ended 10:02']) await expectText(text);
});

test('with no track it is a plain finished screen', async () => {
  await openReturnedBooking([]);
  await expectText('Thanks for paddling');
  await expectNoText('travelled');
});

test('“Book again” keeps the length and the party', async () => {
  await openReturnedBooking([]);
  await tap('Book again');
  await tap('Book');

  await expectText('2 hours');
  expect(screen.getByLabelText('Children: 1')).toBeOnTheScreen();
});
