import { fileDoorFault } from '../domain/reports.js';
import { listUnreportedStuckBookingIds } from '../models/bookingLists.js';
import { forEachBooking } from './forEachRow.js';

/** The rental itself stays active and tracked, because the contact may be what is at fault. */
export async function withdrawUnopenedLockers(context) {
  const bookingIds = await listUnreportedStuckBookingIds(context.db, context.clock.now());
  await forEachBooking(context, bookingIds, async (scope) => {
    if (scope.booking.phase === 'opening') await fileDoorFault(scope, 'door_stuck');
  });
}
