import { tellThatBoardIsLate } from '../domain/booking/lostTime.js';
import { listUntoldWaitingBookingIds } from '../models/bookingLists.js';
import { forEachBooking } from './forEachRow.js';

export async function tellOfLateBoards(context) {
  const bookingIds = await listUntoldWaitingBookingIds(context.db, context.clock.now());
  await forEachBooking(context, bookingIds, tellThatBoardIsLate);
}
