import { activeRefusal, DOOR_WAIT, MAX_DOOR_FAILURES, missingItems } from '@paddlehatch/rules';

import { markReturnCalledOff, markReturnStarted } from '../models/bookings.js';
import { saveItemCheck } from '../models/itemChecks.js';
import {
  deleteReturnAttempts,
  expiredReturnAttempts,
  failReturnAttempt,
  insertReturnAttempt,
} from '../models/returnAttempts.js';
import { enforce, Refusal } from '../utils/Refusal.js';
import { logStep, showBooking, withBooking, withOwnBooking } from './bookings.js';
import { refundTheRest } from './refunds.js';
import { fileDoorFault, fileStepReport } from './reports.js';
import { endBooking } from './transitions.js';
import { clearUnlock, letRenterIn } from './unlocking.js';

/** Opens the door for the kit. It is the door closing that ends the booking. */
export async function startReturn(context, { id, ...request }, caller) {
  const change = (work) => withOwnBooking(context, id, caller, work);

  await change(failAttemptIfExpired);
  const cleared = await change((step) => clearReturn(step, request));
  if (cleared) {
    try {
      await letRenterIn(context, cleared);
    } catch (error) {
      // A relay that comes back and reports its door shut must not end a return that never began.
      if (!cleared.booking.returning) await change(callReturnOff);
      throw error;
    }
    await change(startWaitingForDoor);
  }
  return showBooking(context, { id }, caller);
}

async function clearReturn(step, { items, report, ...proof }) {
  const { tx, booking, locker, now } = step;
  if (booking.state === 'returned') return null;

  enforce(activeRefusal(booking));
  const presence = await clearUnlock(step, proof);
  await accountForKit(step, items, report);
  await markReturnStarted(tx, booking.id, now);
  await logStep(step, 'return_started', presence);
  return { booking, locker };
}

async function accountForKit(step, items, report) {
  const { tx, booking, now } = step;
  await saveItemCheck(tx, { bookingId: booking.id, stage: 'return', items, now });

  const missing = missingItems(items);
  if (missing.length === 0) return;
  if (!report) throw new Refusal('items_unaccounted');

  const { text } = report;
  await fileStepReport(step, { cause: 'return', category: 'missing_item', items: missing, text });
}

async function startWaitingForDoor(step) {
  const { tx, booking, now } = step;
  if (!booking.returning || booking.returning.deadlineAt) return;
  await insertReturnAttempt(tx, booking.id, new Date(+now + DOOR_WAIT));
  await logStep(step, 'waiting_for_door');
}

async function failAttemptIfExpired(step) {
  const { tx, booking, now } = step;
  const deadlineAt = booking.returning?.deadlineAt;
  if (!deadlineAt || now < Date.parse(deadlineAt)) return;

  await failReturnAttempt(tx, booking.id);
  await logStep(step, 'door_not_closed');
  if (booking.returning.failures + 1 >= MAX_DOOR_FAILURES) {
    await endBooking(step, { state: 'returned', reason: 'door_not_closed' });
    await fileDoorFault(step, 'door_not_closed');
    // Either they never got the board or the sensor is dead. An operator can tell which.
    if (!booking.doorOpenedAt)
      await refundTheRest(step, { reason: 'door_stuck', needsApproval: true });
  }
}

export async function failExpiredReturns(context) {
  for (const { bookingId } of await expiredReturnAttempts(context.db, context.clock.now())) {
    await withBooking(context, { id: bookingId }, failAttemptIfExpired);
  }
}

export async function callReturnOff(step) {
  const { tx, booking } = step;
  if (!booking.returning) return;
  await markReturnCalledOff(tx, booking.id);
  await deleteReturnAttempts(tx, booking.id);
  await logStep(step, 'return_called_off');
}

export async function keepPaddling(context, { id }, caller) {
  await withOwnBooking(context, id, caller, callReturnOff);
  return showBooking(context, { id }, caller);
}
