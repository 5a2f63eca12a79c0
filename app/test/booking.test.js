import { addTerms, book, freshWorld, goOut, TEST_CARDS } from '@paddlehatch/dev';
import { HOUR } from '@paddlehatch/rules';
import { screen } from '@testing-library/react-native';

import { enterCard } from './support/flows';
import { freshApp } from './support/freshApp';
import {
  choose,
  expectNoText,
  expectText,
  findButton,
  goTo,
  tap,
  tick,
  type,
} from './support/gestures';

const { world, app } = freshApp(freshWorld({ startAt: '2027-07-10T05:30:00Z' }));
const bookings = async () => (await world.renter.get('/bookings')).bookings;

async function openLockerDetail() {
  await app.launchAs(world.renter);
  await tap(/^Cala Serena · Locker 1 · /);
}

async function reachConfirm() {
  await openLockerDetail();
  await tap('Book');
}

async function pay(number) {
  await enterCard(number);
  await tap('Pay €12');
}

test('an hour for 2 adults and a child, paid with a good card, is reserved', async () => {
  await reachConfirm();
  await tap('Children: one more');
  await pay();

  await expectText(/^Reserved · Today 7:30–8:30 · 2 adults, 1 child/);
  expect(await bookings()).toMatchObject([{ state: 'reserved', priceCents: 1200 }]);
});

test('1 adult with a child is refused with the party rule', async () => {
  await reachConfirm();
  await tap('Adults: one fewer');
  await tap('Children: one more');
  await tick(/^Together we weigh/);
  await tap('Continue to payment');

  await expectText('A child can only come along with 2 adults.');
  expect(screen.queryByLabelText('Card number')).toBeNull();
});

test('the weight must be confirmed', async () => {
  await reachConfirm();
  await tap('Continue to payment');
  await expectText('Confirm that your party weighs 150 kg or less.');
});

test('a declined card shows an error and books nothing', async () => {
  await reachConfirm();
  await pay(TEST_CARDS.declined);

  await expectText(/^Your card was declined/);
  expect(await bookings()).toEqual([]);
});

test('a decline keeps all that was typed but the security code', async () => {
  await reachConfirm();
  await pay(TEST_CARDS.declined);
  await expectText(/^Your card was declined/);

  const typed = ['Card number', 'Expiry', 'Security code'].map(
    (label) => screen.getByLabelText(label).props.value,
  );
  expect(typed).toEqual(['4000 0000 0000 0002', '12/35', '']);
});

test('another card works after a decline', async () => {
  await reachConfirm();
  await pay(TEST_CARDS.declined);
  await expectText(/^Your card was declined/);
  await type('Card number', TEST_CARDS.paid);
  await type('Security code', '123');
  await tap('Pay €12');
  expect(await findButton('Open locker')).toBeOnTheScreen();
});

test('a mistyped card number is refused by its field', async () => {
  await reachConfirm();
  await pay('4242 4242 4242 4241');
  await expectText('Check the card number.');
});

test('a phone in Los Angeles books today at 09:00 on the beach’s clock', async () => {
  await openLockerDetail();
  await choose('Later');
  await choose('09');
  expect(screen.getAllByLabelText(/^\w+ 1[0-6] Jul$/)).toHaveLength(7);
  await tap('Book');
  await pay();

  await expectText(/^Reserved · Today 9:00–10:00/);
  expect(Date.parse((await bookings())[0].startAt)).toBe(Date.parse('2027-07-10T07:00:00Z'));
});

test('a price that has changed unseen is refused, and the new one is offered', async () => {
  await reachConfirm();
  await enterCard();
  app.link.cutSockets();
  await world.beach.edit({ hourlyRateCents: 1500 });
  await tap('Pay €12');

  await expectText('The price is now €15. Nothing was charged.');
  expect(await findButton('Pay €15')).toBeOnTheScreen();
});

test('new Terms are accepted first, and the renter lands back with the card still typed', async () => {
  await reachConfirm();
  await enterCard();
  await addTerms(world, { version: '2' });
  await tap('Pay €12');
  await tap('Read the Terms');
  await tap('Accept the new Terms');
  await tap('Continue to payment');
  await expectNoText(/^The Terms have changed/);
  await tap('Pay €12');
  expect(await findButton('Open locker')).toBeOnTheScreen();
});

test('“Start now” from far away warns, with the check-in deadline', async () => {
  await app.standAt(1500);
  await reachConfirm();
  await expectText('You are 1.5 km from the locker');
  await expectText(/Open it by 8:00/);
});

test('under a red flag, cancelling shows the amount and gives a refund with its id', async () => {
  const booking = await app.launchWithBooking();
  await world.beach.setFlag('red');
  await tap('Cancel for a refund');
  await expectText('You get €12 back');
  await tap('Cancel the booking');

  await expectText('€12 refund on its way');
  expect(await booking.reload()).toMatchObject({
    state: 'refunded_cancel',
    refundId: expect.any(String),
  });
});

test('a booking more than two hours ahead is cancelled, and its refund is followed live', async () => {
  await book(world, { startAt: '2027-07-11T10:00:00+02:00' });
  await app.launchAs(world.renter);
  await goTo('Bookings');
  await tap(/Tomorrow 10:00/);
  await tap('Cancel for a refund');
  await tap('Cancel the booking');
  await expectText('€12 refund on its way');

  await world.runJobs();

  await expectText('€12 refunded');
});

test('a cancel sheet that is open as free cancelling ends says so', async () => {
  await book(world, { startAt: '2027-07-10T12:45:00+02:00' });
  await app.launchAs(world.renter);
  await goTo('Bookings');
  await tap(/Today 12:45/);
  await tap('Cancel for a refund');

  world.clock.advance(4 * HOUR);

  await expectNoText('Cancel the booking');
  // Once in the sheet, and once by the button behind it.
  expect(screen.getAllByText('Free cancelling ended at 10:45')).toHaveLength(2);
});

test('a refund that is turned down is not shown as a refund', async () => {
  const booking = await goOut(world);
  await booking.report({ category: 'missing_item', items: ['paddle'] });
  const { refundId } = await booking.cancel();
  await world.operator.post(`/refunds/${refundId}/decision`, { approved: false });

  await app.launchAs(world.renter);
  await goTo('Bookings');
  await expectText('Cancelled, refund turned down');
});

test('a start on another day is chosen by hour and quarter, and names its day', async () => {
  await openLockerDetail();
  await choose('Mon 12 Jul');
  await choose('18');
  await choose('18:30');
  await expectText('Mon 12 Jul, 18:30–19:30');
});

test('Locker Detail gives the wind in words, the limit, the hours and the local notes', async () => {
  await world.beach.edit({ opensAt: '07:00', closesAt: '20:00', notes: 'Rocks at the north end.' });
  await world.operator.put(`/beaches/${world.beach.id}/flag`, { flag: 'green', windKn: 6 });
  await openLockerDetail();

  await expectText('Green flag · Light wind');
  await expectText('One board, one jacket · 150 kg · 500 m limit · Open 07:00–20:00');
  await expectText('Rocks at the north end.');
});

test('a party of two confirms its jackets with its weight', async () => {
  await reachConfirm();
  await expectText(/, and everyone has a life jacket$/);
  await pay();
  await findButton('Open locker');
  expect(await bookings()).toMatchObject([{ jacketsConfirmed: true }]);
});

test('changing the party takes the tick away', async () => {
  await reachConfirm();
  await tick(/^Together we weigh/);
  await tap('Children: one more');
  expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
});

test('Confirm says that opening needs location, and that it is off', async () => {
  app.phone.permissions.location = 'approximate';
  await reachConfirm();
  await expectText('Opening needs your location');
  await expectText(/^Turn on precise location/);
});
