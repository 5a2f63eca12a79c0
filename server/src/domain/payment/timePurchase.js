import { ADDED_MINUTES, addedTimePrice, addTimeRefusal, isAtOrAfter } from '@paddlehatch/rules';
import { addMinutes } from 'date-fns/addMinutes';

import { updateEnd } from '../../models/bookingMarks.js';
import { findSlot, listTakenSlots } from '../../models/bookings.js';
import { queueMail } from '../../models/mails.js';
import { publishMessage } from '../../models/messages.js';
import { detachPayment } from '../../models/payments.js';
import { beachTime } from '../../utils/beachTime.js';
import { throwIfRefused } from '../../utils/Refusal.js';
import { loadOwnBooking, lockHold } from '../booking/withBooking.js';
import { recordAndPublish } from '../events.js';
import { freeUntil, isLockerTaken, isRenterBusy, lockerFreeAt } from '../slots.js';

/** Each length that can be added to the booking, with its price or with why it cannot be had. */
export async function loadAddedTimeOffer(db, { booking, now }) {
  const { beach, locker, userId } = booking;
  const open = await listTakenSlots(db, { lockerIds: [locker.id], userId });
  const place = { beach, locker, userId, taken: open.filter(({ id }) => id !== booking.id) };

  const start = Date.parse(booking.endAt);
  const latestEnd = Math.max(start, freeUntil(Date.parse(booking.startAt), place));
  const until = latestEnd === Infinity ? null : beachTime(latestEnd, beach.timeZone);

  const options = ADDED_MINUTES.map((minutes) => {
    const end = addMinutes(start, minutes).getTime();
    const refusal =
      end > latestEnd
        ? { code: whatIsInTheWay({ start, end }, place), values: { cause: 'adding', until } }
        : null;
    return {
      minutes,
      price: addedTimePrice(beach, minutes),
      endAt: beachTime(end, beach.timeZone),
      refusal: addTimeRefusal(booking, now) ?? refusal,
    };
  });
  return { freeUntil: until, options };
}

function whatIsInTheWay(slot, place) {
  if (isLockerTaken(slot, place)) return 'slot_taken';
  return isRenterBusy(slot, place) ? 'own_overlap' : 'outside_hours';
}

async function holdTime(tx, { order, renter, now }) {
  const { id: bookingId, minutes } = order;
  await lockHold(tx, bookingId);
  const booking = await loadOwnBooking(tx, { bookingId, userId: renter.id });

  const { options } = await loadAddedTimeOffer(tx, { booking, now });
  const { price, endAt, refusal } = options.find((option) => option.minutes === minutes);
  throwIfRefused(refusal);

  await updateEnd(tx, { bookingId, endAt: booking.endAt, freeAt: lockerFreeAt(endAt) });
  return { price, bookingId, beachId: booking.beach.id, addedMinutes: minutes };
}

/** Returns the end that the payment would buy, or null if the rental has ended or moved. */
async function findHeldEnd(db, payment) {
  const booking = await findSlot(db, payment.bookingId);
  if (booking?.state !== 'active') return null;
  const endAt = addMinutes(booking.endAt, payment.addedMinutes);
  return isAtOrAfter(booking.freeAt, lockerFreeAt(endAt)) ? endAt : null;
}

async function confirmTime(tx, { payment, locker, now }) {
  const { bookingId, userId, amountCents, currency, addedMinutes: minutes } = payment;
  const endAt = await findHeldEnd(tx, payment);
  if (!endAt) return false;

  await updateEnd(tx, { bookingId, endAt, freeAt: lockerFreeAt(endAt) });
  const details = { minutes, amount: { amountCents, currency } };
  await recordAndPublish(tx, {
    kind: 'time_added',
    details,
    bookingId,
    lockerId: locker.id,
    userId,
    actorId: userId,
    now,
  });
  await queueMail(tx, { kind: 'time_added', userId, aboutId: payment.id, now });
  return true;
}

async function releaseTime(tx, { payment, locker }) {
  const { bookingId } = payment;
  const { endAt } = await findSlot(tx, bookingId);
  await updateEnd(tx, { bookingId, endAt, freeAt: lockerFreeAt(endAt) });
  await detachPayment(tx, payment.id);
  await publishMessage(tx, 'changed', { lockerId: locker.id });
}

/** @type {import('./settling.js').Purchase} */
export const timePurchase = {
  hold: holdTime,
  isStillHeld: async (db, { payment }) => (await findHeldEnd(db, payment)) !== null,
  confirm: confirmTime,
  release: releaseTime,
};
