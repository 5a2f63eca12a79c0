import { closeIfBreakRanOut, giveUpStowingIfExpired } from '../domain/booking/breaks.js';
import { listBreakIdsEndingBy, listStowingBookingIds } from '../models/bookingLists.js';
import { forEachBooking } from './forEachRow.js';

export async function endExpiredBreaks(context) {
  const { db, clock } = context;
  await forEachBooking(context, await listStowingBookingIds(db), giveUpStowingIfExpired);
  await forEachBooking(context, await listBreakIdsEndingBy(db, clock.now()), closeIfBreakRanOut);
}
