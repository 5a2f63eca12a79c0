import { failAttemptIfExpired } from '../domain/booking/returning.js';
import { withBooking } from '../domain/booking/withBooking.js';
import { listBookingIdsWithExpiredAttempt } from '../models/returnAttempts.js';
import { forEachRow } from './forEachRow.js';

export async function failExpiredReturns(context) {
  const bookingIds = await listBookingIdsWithExpiredAttempt(context.db, context.clock.now());
  await forEachRow(context, bookingIds, (bookingId) =>
    withBooking(context, { bookingId }, failAttemptIfExpired),
  );
}
