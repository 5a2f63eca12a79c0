import { withBooking } from '../domain/booking/withBooking.js';
import { isLockTimeout } from '../services/database.js';
import { afterUnlockSettles } from '../workflows/unlocking.js';

/** Does the work for each row in turn. One that fails is logged, and never stops the rest. */
export async function forEachRow({ logger }, rows, work) {
  for (const row of rows) {
    try {
      await work(row);
    } catch (err) {
      if (isLockTimeout(err)) logger.warn('job passed a locked row by');
      else logger.error({ err }, 'job failed for one row');
    }
  }
}

/** The same for all rows at once, where the work mostly waits for the outside. */
export async function forAllRows(context, rows, work) {
  await Promise.all(rows.map((row) => forEachRow(context, [row], work)));
}

/** Runs `work(scope)` on each of these bookings, in a transaction of its own. */
export function forEachBooking(context, bookingIds, work) {
  return forEachRow(context, bookingIds, (bookingId) =>
    afterUnlockSettles(context, () => withBooking(context, { bookingId }, work)),
  );
}
