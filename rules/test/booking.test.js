import fc from 'fast-check';

import {
  cancelGround,
  checkInRefusal,
  FLAGS,
  MINUTE,
  partyRefusal,
  proratedRefund,
} from '../src/index.js';

const slot = { startAt: '2027-07-10T11:00:00+02:00', endAt: '2027-07-10T13:00:00+02:00' };
const minutesIn = (minutes) => Date.parse(slot.startAt) + minutes * MINUTE;
const reserved = (flag = 'green', state = 'available') => ({
  ...slot,
  state: 'reserved',
  beach: { flag },
  locker: { state, online: true },
});

const minutes = fc.oneof(
  fc.constantFrom(-121, -120, -119, -11, -10, 30, 31),
  fc.integer({ min: -300, max: 60 }),
);
const flags = fc.constantFrom(...FLAGS);
const lockerStates = fc.constantFrom('available', 'in_use', 'out_of_service');

test('a locker opens only inside the window, under a green flag, with its board in', () => {
  fc.assert(
    fc.property(minutes, flags, lockerStates, (minute, flag, state) => {
      const opens = minute >= -10 && minute <= 30 && flag === 'green' && state === 'available';
      expect(checkInRefusal(reserved(flag, state), minutesIn(minute)) === null).toBe(opens);
    }),
    { numRuns: 500 },
  );
});

test('inside the window a renter can always either open or cancel for a refund', () => {
  fc.assert(
    fc.property(fc.integer({ min: -10, max: 30 }), flags, lockerStates, (minute, flag, state) => {
      const [booking, now] = [reserved(flag, state), minutesIn(minute)];
      expect(Boolean(cancelGround(booking, now))).toBe(Boolean(checkInRefusal(booking, now)));
    }),
  );
});

test('with nothing wrong, cancelling ends two hours before the start', () => {
  fc.assert(
    fc.property(minutes, (minute) => {
      expect(cancelGround(reserved(), minutesIn(minute))).toBe(minute <= -120 ? 'early' : null);
    }),
  );
});

test('a party is one adult, two adults, or two adults and a child', () => {
  const count = fc.integer({ min: -1, max: 3 });
  fc.assert(
    fc.property(count, count, (adults, children) => {
      const isAllowed = ['1+0', '2+0', '2+1'].includes(`${adults}+${children}`);
      expect(partyRefusal({ adults, children }) === null).toBe(isAllowed);
    }),
  );
});

test('stopping after a quarter of the time suggests three quarters of the price', () => {
  expect(proratedRefund({ ...slot, payments: [{ amountCents: 2400 }] }, minutesIn(30))).toBe(1800);
});

test('a prorated refund is never negative and never more than the price', () => {
  fc.assert(
    fc.property(fc.nat(100_000), fc.integer({ min: -600, max: 600 }), (priceCents, minute) => {
      const refund = proratedRefund(
        { ...slot, payments: [{ amountCents: priceCents }] },
        minutesIn(minute),
      );
      expect(refund >= 0 && refund <= priceCents).toBe(true);
    }),
  );
});
