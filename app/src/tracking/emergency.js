import { isWatched, OPENING_RADIUS_M, rangeZone } from '@paddlehatch/rules';

/** Once the door was asked to open, the break counts as over until the server says otherwise. */
export function isOnBreak({ booking, reopenSentAt }) {
  return booking?.phase === 'break' && reopenSentAt === null;
}

export function zoneOf({ booking, range }) {
  return booking ? rangeZone(range, booking.maxDistanceM) : 'inside';
}

/** Why the renter must turn back now: 'recalled', 'beyond' or null. */
export function emergencyOf(rental) {
  const { booking } = rental;
  if (booking && isWatched(booking) && booking.beach.flag === 'red') return 'recalled';
  return zoneOf(rental) === 'beyond' ? 'beyond' : null;
}

export function hasUnansweredEmergency(rental) {
  const emergency = emergencyOf(rental);
  if (emergency === 'recalled') return rental.recall !== 'acknowledged';
  return emergency === 'beyond' && !rental.isHeadingBack;
}

export function isAwayFromLocker({ range }) {
  return range.fix !== null && range.fix.distanceM - range.fix.accuracyM > OPENING_RADIUS_M;
}
