import { rangeZone } from '@paddlehatch/rules';

export function zoneOf({ booking, range }) {
  return booking ? rangeZone(range, booking.beach.maxDistanceM) : 'inside';
}

/** Why the renter must turn back now: 'recalled', 'beyond' or null. */
export function emergencyOf(rental) {
  if (rental.booking?.beach.flag === 'red') return 'recalled';
  return zoneOf(rental) === 'beyond' ? 'beyond' : null;
}
