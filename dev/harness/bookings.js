import { randomUUID } from 'node:crypto';

import { addedTimePrice, kitWithout, SECOND } from '@paddlehatch/rules';

import { TEST_CARDS } from '../standIns/paymentGateway.js';

export const CARD = { number: TEST_CARDS.paid, expMonth: 12, expYear: 2040, cvc: '123' };
export const WHOLE_KIT = kitWithout([]);

/** The body of POST /bookings: by default one hour at the locker, starting now. */
export function orderFor(locker, { hours = 1, ...changes } = {}) {
  return {
    requestId: randomUUID(),
    lockerId: locker.id,
    startAt: null,
    hours,
    adults: 2,
    children: 0,
    weightConfirmed: true,
    priceCents: locker.beach.hourlyRateCents * hours,
    card: CARD,
    ...changes,
  };
}

/** Returns a paid booking. */
export async function book(
  world,
  { renter = world.renter, locker = world.locker, ...changes } = {},
) {
  const booking = await renter.post('/bookings', orderFor(locker, changes));
  return withBookingCalls(world, booking, { renter, locker });
}

/** Returns a booking whose renter has taken the kit and shut the door. */
export async function goOut(world, { locker = world.locker, ...changes } = {}) {
  const booking = await book(world, { locker, ...changes });
  await booking.checkIn();
  await locker.waitFor({ doorClosed: false });
  await locker.shutDoor();
  return booking;
}

/** Adds the calls that the renter can make on the booking from beside its locker. */
export function withBookingCalls(world, booking, { renter, locker }) {
  const path = `/bookings/${booking.id}`;
  const post = (action, body) => renter.post(`${path}/${action}`, body);
  const postAtLocker = (action, body) => post(action, { position: locker.positionAt(20), ...body });
  const startReturn = (body) => postAtLocker('return', { items: WHOLE_KIT, ...body });

  return {
    ...booking,
    post,
    startReturn,
    reload: () => renter.get(path),
    checkIn: (body) => postAtLocker('check-in', body),
    reopen: (body) => postAtLocker('reopen', body),
    upload: (...positions) => post('positions', { positions }),
    cancel: () => post('cancel'),
    switchTo: (other) => post('switch', { lockerId: other.id }),
    callReturnOff: (body) => renter.delete(`${path}/return`, body),
    report: (body) =>
      renter.post('/reports', { requestId: randomUUID(), bookingId: booking.id, ...body }),
    /** Uploads one position every 30 s, at each of these distances. */
    async paddleTo(...distances) {
      for (const metres of distances) {
        world.clock.advance(30 * SECOND);
        await post('positions', { positions: [locker.positionAt(metres)] });
      }
    },
    askForBreak: (body) => postAtLocker('break', { items: WHOLE_KIT, ...body }),
    async takeBreak() {
      await postAtLocker('break', { items: WHOLE_KIT });
      await locker.waitFor({ doorClosed: false });
      await locker.shutDoor();
    },
    addTime(minutes, changes) {
      const priceCents = addedTimePrice(booking.beach, minutes).amountCents;
      return post('extensions', {
        requestId: randomUUID(),
        minutes,
        priceCents,
        card: CARD,
        ...changes,
      });
    },
    trip: () => renter.get(`${path}/trip`),
    async bringBack() {
      await startReturn();
      await locker.waitFor({ doorClosed: false });
      await locker.shutDoor();
    },
  };
}
