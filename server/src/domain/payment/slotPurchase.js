import { rentalPrice } from '@paddlehatch/rules';

import { lockLockerUnread } from '../../models/lockerLocks.js';
import { queueMail } from '../../models/mails.js';
import { Refusal, throwIfRefused } from '../../utils/Refusal.js';
import { canReserveHold, createHold, releaseHold, reserveHold } from '../booking/lifecycle.js';
import { recordAndPublish } from '../events.js';
import { loadOffer, slotRefusal } from '../slots.js';
import { slotStartingNow, timetable } from '../timetable.js';

async function holdSlot(tx, { order, renter, now }) {
  if (!renter.termsCurrent) throw new Refusal('terms_outdated');

  await lockLockerUnread(tx, order.lockerId);
  const offer = await loadOffer(tx, { lockerId: order.lockerId, userId: renter.id });
  const { beach } = offer;
  const slot = findOrderedSlot({ order, beach, now });
  throwIfRefused(slotRefusal(slot, offer));

  const price = rentalPrice(beach, order.hours);
  const bookingId = await createHold(tx, {
    ...order,
    userId: renter.id,
    slot,
    termsVersion: renter.termsVersion,
    priceCents: price.amountCents,
    currency: price.currency,
  });
  return { price, bookingId, beachId: beach.id };
}

function findOrderedSlot({ order, beach, now }) {
  const { startAt, hours } = order;
  if (startAt === null) return slotStartingNow({ beach, hours, now });

  const start = Date.parse(startAt);
  for (const day of timetable({ beach, hours, now })) {
    const slot = day.slots.find((offered) => offered.start === start);
    if (slot) return slot;
  }
  throw new Refusal('slot_not_offered');
}

async function confirmSlot(tx, { payment, locker, now }) {
  const { bookingId, userId, amountCents, currency } = payment;
  if (!(await reserveHold(tx, { bookingId, now }))) return false;

  const details = { amount: { amountCents, currency } };
  await recordAndPublish(tx, {
    kind: 'booked',
    details,
    bookingId,
    lockerId: locker.id,
    userId,
    actorId: userId,
    now,
  });
  await queueMail(tx, { kind: 'receipt', userId, aboutId: bookingId, now });
  if (!locker.inService) {
    await queueMail(tx, { kind: 'locker_closed', userId, aboutId: bookingId, now });
  }
  return true;
}

/** @type {import('./settling.js').Purchase} */
export const slotPurchase = {
  hold: holdSlot,
  isStillHeld: (db, { payment, now }) => canReserveHold(db, { bookingId: payment.bookingId, now }),
  confirm: confirmSlot,
  release: (tx, { payment, locker }) =>
    releaseHold(tx, { bookingId: payment.bookingId, lockerId: locker.id }),
};
