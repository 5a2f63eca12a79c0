import { markAlertsOfKindCleared } from '../../models/alerts.js';
import { insertHelpCall, markHelpCallsEnded } from '../../models/helpCalls.js';
import { Refusal } from '../../utils/Refusal.js';
import { raiseUnlessOpen } from '../alerts/raising.js';
import { recordBookingEvent } from '../events.js';

/** It is taken after the rental's end too: an operator may have closed it on someone afloat. */
export async function recordHelpCall(scope, requestId) {
  const { tx, booking, now } = scope;
  if (!booking.checkedInAt) throw new Refusal('not_checked_in');
  if (!(await insertHelpCall(tx, { bookingId: booking.id, requestId, now }))) return;

  await recordBookingEvent(scope, 'help_asked');
  // A call that follows one which was seen or ended needs an operator's eyes again.
  const isWaiting = booking.help !== null && booking.help.seenAt === null;
  if (!isWaiting) {
    await markAlertsOfKindCleared(tx, { kind: 'help_asked', bookingId: booking.id, now });
  }
  await raiseUnlessOpen(scope, { kind: 'help_asked' });
}

export async function recordSafeNow(scope) {
  const { tx, booking, now } = scope;
  if (!booking.help) return;
  await markHelpCallsEnded(tx, { bookingId: booking.id, now });
  await recordBookingEvent(scope, 'said_safe');
}
