import { subDays } from 'date-fns/subDays';

import { countEndingsSince } from '../models/bookings.js';
import { updateBlocked } from '../models/users.js';
import { raiseUnlessOpen } from './alerts/raising.js';
import { recordBookingEvent } from './events.js';

const FAULT_REASONS = ['door_stuck', 'kit'];
const FAULTS_BEFORE_BLOCK = 3;

/** The scope must come from `withBooking`'s `locksRenter`. */
export async function setRenterBlocked(scope, blocked) {
  await updateBlocked(scope.tx, { userId: scope.booking.userId, blocked });
  await recordBookingEvent(scope, blocked ? 'blocked' : 'unblocked');
}

/** Each such cancellation takes a locker out of service, and can cost the renter nothing. */
export async function blockIfFaultsRepeat(scope, reason) {
  const { tx, booking, now } = scope;
  if (!FAULT_REASONS.includes(reason)) return;
  const count = await countEndingsSince(tx, {
    userId: booking.userId,
    reasons: FAULT_REASONS,
    since: subDays(now, 1),
  });
  if (count < FAULTS_BEFORE_BLOCK) return;

  await setRenterBlocked({ ...scope, actorId: undefined }, true);
  await raiseUnlessOpen(scope, { kind: 'renter_blocked' });
}
