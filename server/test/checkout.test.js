import {
  addLocker,
  addRenter,
  addTerms,
  atOnce,
  book,
  CARD,
  freshWorld,
  goOut,
  orderFor,
  race,
  refusalOf,
} from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';

import { everythingStored } from './support/everythingStored.js';
import { TEST_CARDS } from './support/FakePaymentGateway.js';
import { at } from './support/beachTime.js';

const world = freshWorld({ startAt: '2027-07-10T05:30:00Z' });
function order({ locker = world.locker, ...changes } = {}, renter = world.renter) {
  return renter.post('/bookings', orderFor(locker, changes));
}
const slots = (hours = 1) => world.renter.get(`/lockers/${world.locker.id}/slots?hours=${hours}`);

test('the week is the beach’s own, from its today', async () => {
  const dates = (await slots()).days.map((day) => day.date);
  expect(dates).toEqual([10, 11, 12, 13, 14, 15, 16].map((day) => `2027-07-${day}`));
});

test('a booking for 08:00 UTC reads 10:00', async () => {
  const booking = await book(world, { startAt: '2027-07-10T08:00:00Z' });
  expect(booking).toMatchObject({ startAt: at('10:00'), endAt: at('11:00'), state: 'reserved' });
});

test('slots stay inside the opening hours', async () => {
  const hours = { opensAt: '09:00', closesAt: '20:00' };
  await world.beach.edit({ ...hours });

  const { days, startNowRefusal } = await slots(3);

  expect([days[0].slots[0].startAt, days[0].slots.at(-1).endAt]).toEqual([
    at('09:00'),
    at('20:00'),
  ]);
  expect(startNowRefusal.code).toBe('outside_hours');
});

test('bookings on one locker keep 15 minutes apart', async () => {
  await book(world, { startAt: at('10:00'), renter: await addRenter(world) });
  expect(await refusalOf(order({ startAt: at('11:00') }))).toBe('slot_taken');
  expect(await order({ startAt: at('11:15') })).toMatchObject({ state: 'reserved' });
});

test('one renter cannot hold two boards at once', async () => {
  await book(world, { startAt: at('10:00') });
  const locker = await addLocker(world);
  expect(await refusalOf(order({ locker, startAt: at('10:30') }))).toBe('own_overlap');
});

test('of ten renters who ask for the same hour, one is charged', async () => {
  const renters = await atOnce(10, () => addRenter(world));
  const { refused } = await race(renters.map((renter) => order({ startAt: at('10:00') }, renter)));

  expect(refused).toEqual(Array(9).fill('slot_taken'));
  expect(world.gateway.charged).toHaveLength(1);
});

test('a slot cannot be booked around another', async () => {
  await book(world, { startAt: at('10:00'), renter: await addRenter(world) });
  expect(await refusalOf(order({ startAt: at('09:00'), hours: 3 }))).toBe('slot_taken');
});

test('of 200 racers, only those with slots that do not overlap are booked and charged', async () => {
  const renters = await atOnce(200, () => addRenter(world));
  const { accepted, refused } = await race(
    renters.map((renter, index) => {
      const startAt = new Date(Date.parse(at('09:00')) + ((index * 7) % 40) * 15 * MINUTE);
      return order({ startAt: startAt.toISOString(), hours: 1 + (index % 3) }, renter);
    }),
  );

  expect(new Set(refused)).toEqual(new Set(['slot_taken']));
  const won = accepted.sort((one, other) => one.startAt.localeCompare(other.startAt));
  const gaps = won.slice(1).map((next, i) => Date.parse(next.startAt) - Date.parse(won[i].endAt));
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(15 * MINUTE);
  const idsOf = (paid) => paid.map((each) => each.paymentId).sort();
  expect(idsOf(world.gateway.charged)).toEqual(idsOf(won));
});

test.each([
  [{ adults: 1, children: 1 }, 'child_needs_two_adults'],
  [{ adults: 3 }, 'party_size'],
  [{ weightConfirmed: false }, 'weight_unconfirmed'],
  [{ startAt: at('10:05') }, 'slot_not_offered'],
  [{ startAt: at('07:15') }, 'slot_not_offered'],
  [{ startAt: '2027-07-17T10:00:00+02:00' }, 'slot_not_offered'],
  [{ currency: 'GBP' }, 'price_changed'],
  [{ card: { ...CARD, number: '4242424242424241' } }, 'card_number_invalid'],
  [{ card: { ...CARD, expMonth: 6, expYear: 27 } }, 'card_expired'],
  [{ card: { ...CARD, cvc: '1234' } }, 'card_cvc_invalid'],
])('%j is refused as %s before the gateway hears of it', async (changes, code) => {
  expect(await refusalOf(order(changes))).toBe(code);
  expect(world.gateway.payments.size).toBe(0);
});

test('a price that has changed is refused with the new one', async () => {
  await world.beach.edit({ hourlyRateCents: 1450 });
  await expect(order()).rejects.toThrow('The price is now €14.50. Nothing was charged.');
});

test('a red flag stops “Start now” but not a later slot', async () => {
  await world.beach.setFlag('red');
  expect(await refusalOf(order())).toBe('flag_not_green');
  expect(await order({ startAt: at('12:00') })).toMatchObject({ state: 'reserved' });
});

test('“Start now” needs the locker online', async () => {
  await world.locker.unplug();
  expect(await refusalOf(order())).toBe('locker_offline');
});

test('“Start now” needs the board to be back', async () => {
  await goOut(world, { renter: await addRenter(world) });
  await world.advanceTimeAndRunJobs(80 * MINUTE);
  expect(await refusalOf(order())).toBe('board_still_out');
});

test('a locker that is out of service cannot be booked', async () => {
  await world.locker.setOutOfService(true);
  expect(await refusalOf(order({ startAt: at('12:00') }))).toBe('locker_out_of_service');
});

test('new Terms must be accepted before booking', async () => {
  await addTerms(world, { version: '2' });
  expect(await refusalOf(order())).toBe('terms_outdated');
  await world.renter.put('/me/terms', { termsVersion: '2' });
  expect(await order()).toMatchObject({ state: 'reserved' });
});

describe('a declined card', () => {
  const declined = { card: { ...CARD, number: TEST_CARDS.declined } };

  test('leaves no booking', async () => {
    expect(await refusalOf(order(declined))).toBe('card_declined');
    expect(await world.db.rows('SELECT id FROM bookings')).toEqual([]);
  });

  test('can be tried ten times an hour', async () => {
    for (let tries = 0; tries < 10; tries += 1) await refusalOf(order(declined));
    expect(await refusalOf(order(declined))).toBe('too_many_requests');
  });
});

test('the receipt names the slot, the price and the card’s last digits', async () => {
  await book(world, { startAt: at('10:00'), hours: 2 });
  await world.runJobs();
  expect(world.inbox.mails[0].text).toMatch(/10:00–12:00\nPaid: €24\nCard: Visa •••• 4242/);
});

test('the card number reaches neither the database nor the log', async () => {
  await book(world);
  expect((await everythingStored(world.db)) + world.logLines).not.toContain(CARD.number);
});

test.each(['ISK', 'IRR', 'MGA'])('a beach cannot charge in %s', async (currency) => {
  expect(await refusalOf(world.beach.edit({ currency }))).toBe('currency_unsupported');
});
