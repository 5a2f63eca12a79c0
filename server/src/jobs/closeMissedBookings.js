import { CHECK_IN_GRACE_MINUTES } from '@paddlehatch/rules';
import { subMinutes } from 'date-fns/subMinutes';

import { closeAsMissed } from '../domain/booking/ending.js';
import { withBooking } from '../domain/booking/withBooking.js';
import { listReservationIdsStartedBefore } from '../models/bookingLists.js';
import { unlockTimeLeft } from '../workflows/unlocking.js';
import { forEachRow } from './forEachRow.js';

export async function closeMissedBookings(context) {
  const { db, clock } = context;
  const bookingIds = await listReservationIdsStartedBefore(
    db,
    subMinutes(clock.now(), CHECK_IN_GRACE_MINUTES),
  );

  await forEachRow(context, bookingIds, (bookingId) =>
    withBooking(context, { bookingId }, async (scope) => {
      if (scope.booking.state !== 'reserved' || unlockTimeLeft(context, scope.booking) > 0) return;
      await closeAsMissed(scope);
    }),
  );
}
