import { activeRefusal, DOOR_WAIT_MS, MAX_DOOR_FAILURES, missingItems } from '@paddlehatch/rules';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { isBefore } from 'date-fns/isBefore';

import { markReturnCalledOff, markReturnStarted } from '../../models/bookingMarks.js';
import { saveItemCheck } from '../../models/itemChecks.js';
import {
  deleteReturnAttempts,
  failReturnAttempt,
  insertReturnAttempt,
} from '../../models/returnAttempts.js';
import { Refusal, throwIfRefused } from '../../utils/Refusal.js';
import { recordBookingEvent } from '../events.js';
import { fileReportForRenter } from '../reports.js';
import { endBooking } from './ending.js';
import { authorizeUnlock } from './opening.js';

/** Returns the scope whose locker is to be opened, or null if the booking is already returned. */
export async function beginReturn(scope, { items, report, ...proof }) {
  const { tx, booking, now } = scope;
  if (booking.state === 'returned') return null;

  throwIfRefused(activeRefusal(booking));
  const presence = await authorizeUnlock(scope, proof);
  await accountForKit(scope, { items, report });
  await markReturnStarted(tx, { bookingId: booking.id, now });
  await recordBookingEvent(scope, 'return_started', presence);
  return scope;
}

async function accountForKit(scope, { items, report }) {
  const { tx, booking, now } = scope;
  await saveItemCheck(tx, { bookingId: booking.id, stage: 'return', items, now });

  const missing = missingItems(items);
  if (missing.length === 0) return;
  if (!report) throw new Refusal('items_unaccounted');
  await fileReportForRenter(scope, {
    cause: 'return',
    category: 'missing_item',
    items: missing,
    text: report.text,
  });
}

export async function startWaitingForDoor(scope) {
  const { tx, booking, now } = scope;
  if (!booking.returning || booking.returning.deadlineAt) return;
  await insertReturnAttempt(tx, {
    bookingId: booking.id,
    deadlineAt: addMilliseconds(now, DOOR_WAIT_MS),
  });
  await recordBookingEvent(scope, 'waiting_for_door');
}

export async function failAttemptIfExpired(scope) {
  const { tx, booking, now } = scope;
  const deadlineAt = booking.returning?.deadlineAt;
  if (!deadlineAt || isBefore(now, deadlineAt)) return;

  await failReturnAttempt(tx, booking.id);
  await recordBookingEvent(scope, 'door_not_closed');
  const failures = booking.returning.failures + 1;
  if (failures >= MAX_DOOR_FAILURES) await endBooking(scope, 'door_not_closed');
}

export async function callReturnOff(scope) {
  const { tx, booking } = scope;
  if (!booking.returning) return;
  await markReturnCalledOff(tx, booking.id);
  await deleteReturnAttempts(tx, booking.id);
  await recordBookingEvent(scope, 'return_called_off');
}
