import { CHECK_IN_GRACE_MINUTES } from '@paddlehatch/rules';
import { subMinutes } from 'date-fns/subMinutes';

import { closeIfMissed } from '../domain/booking/ending.js';
import { listReservationIdsStartedBefore } from '../models/bookingLists.js';
import { findLastHeartbeat } from '../models/outages.js';
import { forEachBooking } from './forEachRow.js';

export async function closeMissedBookings(context) {
  // By the heartbeat and not the clock, so that an outage is on record before it is judged.
  const windowStart = subMinutes(await findLastHeartbeat(context.db), CHECK_IN_GRACE_MINUTES);
  const bookingIds = await listReservationIdsStartedBefore(context.db, windowStart);
  await forEachBooking(context, bookingIds, closeIfMissed);
}
