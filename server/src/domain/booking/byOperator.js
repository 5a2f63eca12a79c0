import { activeRefusal, refundableCents } from '@paddlehatch/rules';

import { updateEndNote } from '../../models/bookingMarks.js';
import { Refusal, throwIfRefused } from '../../utils/Refusal.js';
import { setRenterBlocked } from '../blocking.js';
import { recordBookingEvent } from '../events.js';
import { grantRefundOnce } from '../refunds.js';
import { endBreakForUnlock } from './breaks.js';
import { endBooking } from './ending.js';
import { prepareUnlock } from './unlocks.js';
import { addBookingToScope } from './withBooking.js';

export async function closeByOperator(scope, { kitIsBack }) {
  const { booking } = scope;
  const isRepeat =
    booking.state === 'returned' && kitIsBack === (booking.endReason !== 'kit_not_returned');
  if (isRepeat) return;

  throwIfRefused(activeRefusal(booking));
  await endBooking(scope, kitIsBack ? 'operator' : 'kit_not_returned');
  if (!kitIsBack) await setRenterBlocked(scope, true);
}

export async function cancelByOperator(scope, note) {
  const { tx, booking } = scope;
  if (['cancelled', 'refunded_cancel'].includes(booking.state)) return;
  if (booking.state !== 'reserved') throw new Refusal('cannot_cancel');

  await updateEndNote(tx, { bookingId: booking.id, note });
  await endBooking(scope, 'operator_cancelled');
}

/** A reservation that has nothing left paid on it is cancelled. */
export async function refundByOperator(scope, refund) {
  await grantRefundOnce(scope, refund);
  const after = await addBookingToScope(scope, scope.booking.id);
  if (after.booking.state === 'reserved' && refundableCents(after.booking) === 0) {
    await cancelByOperator(after, null);
  }
}

/** For a renter whose phone is dead. Returns the command to send. */
export async function beginReturnByOperator(scope) {
  throwIfRefused(activeRefusal(scope.booking));
  const command = await prepareUnlock(scope, 'return');
  await endBreakForUnlock(scope, command);
  if (command.unlockId) await recordBookingEvent(scope, 'opened_for_return');
  return command;
}
