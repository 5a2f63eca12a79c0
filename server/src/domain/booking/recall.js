import { markRecallAcknowledged, markRecallDelivered } from '../../models/bookingMarks.js';
import { recordBookingEvent } from '../events.js';

/** A recall goes from not reached to delivered to acknowledged, and never back. */
export async function recordRecallStatus(scope, status) {
  const { tx, booking, now } = scope;
  if (!booking.recall || booking.recall === status || booking.recall === 'acknowledged') return;

  if (status === 'acknowledged') await markRecallAcknowledged(tx, { bookingId: booking.id, now });
  else await markRecallDelivered(tx, { bookingId: booking.id, now });
  await recordBookingEvent(scope, `recall_${status}`);
}
