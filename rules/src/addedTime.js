import { addMinutes } from 'date-fns/addMinutes';
import { isAfter } from 'date-fns/isAfter';

import { lockerClosedRefusal } from './availability.js';
import { activeRefusal, flagRefusal } from './opening.js';

export const ADDED_MINUTES = [30, 60];
const ON_SALE_AFTER_END_MINUTES = 15;

export function addedTimePrice(beach, minutes) {
  return {
    amountCents: Math.round((beach.hourlyRateCents * minutes) / 60),
    currency: beach.currency,
  };
}

/** What stands in the way of adding any time, apart from other bookings and the opening hours. */
export function addTimeRefusal(booking, now) {
  const refusal =
    activeRefusal(booking) ?? flagRefusal(booking.beach) ?? lockerClosedRefusal(booking.locker);
  if (refusal) return refusal;
  // A refund could not span payments in two currencies.
  const hasOtherCurrency = booking.beach.currency !== booking.currency;
  const isTooLate = isAfter(now, addMinutes(booking.endAt, ON_SALE_AFTER_END_MINUTES));
  return isTooLate || hasOtherCurrency ? { code: 'cannot_add_time' } : null;
}
