import { randomUUID } from 'node:crypto';

import {
  addLocker,
  addRenter,
  atOnce,
  book,
  CARD,
  freshWorld,
  goOut,
  race,
  refusalOf,
} from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';

import { TEST_CARDS } from './support/FakePaymentGateway.js';
import { at } from './support/beachTime.js';

const world = freshWorld();
const wait = (minutes) => world.advanceTimeAndRunJobs(minutes * MINUTE);
const withCard = (kind) => ({ card: { ...CARD, number: TEST_CARDS[kind] } });
const bookNext = async (time) => book(world, { renter: await addRenter(world), startAt: at(time) });

// From 10:00 to 11:00.
let booking;
beforeEach(async () => {
  booking = await goOut(world);
});

test('added time moves the end, and the booking keeps its first payment', async () => {
  expect(await booking.addTime(30)).toMatchObject({
    endAt: at('11:30'),
    priceCents: 1200,
    paymentId: booking.paymentId,
    payments: [{ amountCents: 1200 }, { amountCents: 600, addedMinutes: 30 }],
  });
});

test('its receipt names the new end', async () => {
  await booking.addTime(60);
  await world.runJobs();
  const receipt = world.inbox.mails.find((mail) => mail.subject === 'You have added 60 minutes');
  expect(receipt.text).toMatch(/10:00–12:00\nPaid: €12/);
});

test('up to 15 minutes after the end, it runs on from the old end', async () => {
  await wait(75);
  expect(await booking.addTime(30)).toMatchObject({ endAt: at('11:30') });
});

test.each([
  ['cannot_add_time', () => wait(76)],
  ['flag_not_green', () => world.beach.setFlag('yellow')],
  ['locker_out_of_service', () => world.locker.setOutOfService(true)],
  ['outside_hours', () => world.beach.edit({ opensAt: '09:00', closesAt: '11:15' })],
  ['slot_taken', () => bookNext('11:30')],
  [
    'own_overlap',
    async () => book(world, { locker: await addLocker(world), startAt: at('11:15') }),
  ],
  ['price_changed', () => world.beach.edit({ hourlyRateCents: 1400 })],
])('it is refused as %s', async (code, change) => {
  await change();
  expect(await refusalOf(booking.addTime(30))).toBe(code);
});

test('a refusal says until when the locker is free', async () => {
  await bookNext('12:00');
  await expect(booking.addTime(60)).rejects.toThrow('It is free until 11:45.');
});

test('in a race with the next booking, only one of the two is sold', async () => {
  const renter = await addRenter(world);
  const { refused } = await race([
    booking.addTime(60),
    book(world, { renter, startAt: at('11:30') }),
  ]);

  expect(refused).toEqual(['slot_taken']);
  expect(world.gateway.charged).toHaveLength(2);
});

test('a decline leaves the rental as it was, and the next slot on sale', async () => {
  expect(await refusalOf(booking.addTime(60, withCard('declined')))).toBe('card_declined');

  expect(await booking.reload()).toMatchObject({ phase: 'out', endAt: at('11:00') });
  expect(await bookNext('11:15')).toMatchObject({ state: 'reserved' });
});

test('a request that is sent again after a lost reply adds the time once', async () => {
  const requestId = randomUUID();
  await booking.addTime(30, { requestId });
  expect(await booking.addTime(30, { requestId })).toMatchObject({ endAt: at('11:30') });
});

describe('during its bank check', () => {
  let approve;
  beforeEach(async () => {
    const { paymentId } = await booking.addTime(60, withCard('bankCheck'));
    approve = () => {
      world.gateway.answerBankCheck(paymentId, true);
      return world.renter.get(`/payments/${paymentId}`);
    };
  });

  test('the time is kept from the next booking, and is added on the bank’s yes', async () => {
    expect(await refusalOf(bookNext('11:30'))).toBe('slot_taken');
    expect(await approve()).toMatchObject({ endAt: at('12:00') });
  });

  test('a rental that ends is not charged for it', async () => {
    await booking.bringBack();
    expect(await refusalOf(approve())).toBe('payment_failed');
    expect(world.gateway.charged).toHaveLength(1);
  });
});

test('a payment that settles after the rental has ended is refunded', async () => {
  world.gateway.after = (call) => call === 'capture' && booking.bringBack();
  await refusalOf(booking.addTime(30));
  await world.runJobs();
  expect(world.gateway.refunded).toMatchObject([{ amountCents: 600 }]);
});

test('the overdue alert counts from the new end', async () => {
  await booking.addTime(60);
  await wait(149);
  expect(await world.operator.openAlerts('overdue')).toHaveLength(0);
  await wait(1);
  expect(await world.operator.openAlerts('overdue')).toHaveLength(1);
});

describe('a refund across two payments', () => {
  const refundedCents = () =>
    world.gateway.refunded.map((refund) => refund.amountCents).sort((a, b) => a - b);
  beforeEach(() => booking.addTime(30));

  test('is paid once from each, also when it is sent twice', async () => {
    const refund = { requestId: randomUUID(), amountCents: 1000 };
    await atOnce(2, () => world.operator.post(`/rentals/${booking.id}/refunds`, refund));
    await world.runJobs();
    expect(refundedCents()).toEqual([400, 600]);
  });

  test('needs one approval', async () => {
    await booking.report({ category: 'missing_item', items: ['paddle'] });
    const { refundId } = await booking.cancel();
    await world.operator.post(`/refunds/${refundId}/decision`, { approved: true });
    await world.runJobs();
    expect(refundedCents()).toEqual([600, 1200]);
  });
});
