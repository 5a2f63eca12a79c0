import { failAttemptIfExpired } from '../domain/booking/returning.js';
import { listBookingIdsWithExpiredAttempt } from '../models/returnAttempts.js';
import { forEachBooking } from './forEachRow.js';

export async function failExpiredReturns(context) {
  const bookingIds = await listBookingIdsWithExpiredAttempt(context.db, context.clock.now());
  await forEachBooking(context, bookingIds, failAttemptIfExpired);
}
