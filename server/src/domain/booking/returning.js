import { randomUUID } from 'node:crypto';

import {
  activeRefusal,
  DOOR_WAIT_MS,
  isDoorOpenFor,
  MAX_DOOR_FAILURES,
  missingItems,
} from '@paddlehatch/rules';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { isBefore } from 'date-fns/isBefore';

import { saveItemCheck } from '../../models/itemChecks.js';
import { findReportByCause, markReportRetracted } from '../../models/reports.js';
import {
  deleteReturnAttempts,
  failReturnAttempt,
  insertReturnAttempt,
} from '../../models/returnAttempts.js';
import { markUnlockOpened } from '../../models/unlocks.js';
import { Refusal, throwIfRefused } from '../../utils/Refusal.js';
import { raiseUnlessOpen } from '../alerts/raising.js';
import { recordBookingEvent } from '../events.js';
import { fileReport } from '../reports.js';
import { endBreakForUnlock } from './breaks.js';
import { endBooking } from './ending.js';
import { moveToPhase } from './lifecycle.js';
import { authorizeUnlock, prepareUnlock } from './unlocks.js';

/** Returns the command to send, or null if the booking is already returned. */
export async function beginReturn(scope, { items, report, ...proof }) {
  const { tx, booking, now } = scope;
  if (booking.state === 'returned') return null;

  throwIfRefused(activeRefusal(booking));
  const presence = authorizeUnlock(scope, proof);
  await accountForKit(scope, { items, report });
  await recordBookingEvent(scope, 'return_started', presence);
  const command = await prepareUnlock(scope, 'return');
  await endBreakForUnlock(scope, command);

  // Once the door is open for the return, a try counts whether or not the locker answers.
  const isDoorOpen = booking.phase === 'returning' && isDoorOpenFor(booking);
  if (isDoorOpen) {
    if (command.unlockId) await markUnlockOpened(tx, { unlockId: command.unlockId, now });
    await waitForDoor(scope);
  }
  return { ...command, isDoorOpen };
}

/** A return has one report at most, which each try replaces. */
async function accountForKit(scope, { items, report }) {
  const { tx, booking, locker, now } = scope;
  await saveItemCheck(tx, { bookingId: booking.id, stage: 'return', items, now });

  const earlier = await findReportByCause(tx, {
    bookingId: booking.id,
    lockerId: locker.id,
    cause: 'return',
  });
  const otherReports = booking.kitReports.filter(({ id }) => id !== earlier?.id);
  const missing = missingItems(items).filter(
    (item) => !otherReports.some((other) => other.items.includes(item)),
  );

  if (missing.length === 0) {
    if (earlier) await markReportRetracted(tx, earlier.id);
    return;
  }
  if (!report && !missing.every((item) => earlier?.items.includes(item))) {
    throw new Refusal('items_unaccounted');
  }
  await fileReport(scope, {
    id: earlier?.id ?? randomUUID(),
    userId: booking.userId,
    cause: 'return',
    category: 'missing_item',
    items: missing,
    text: (report ?? earlier).text,
  });
}

/** Starts a try, unless one is running. */
export async function waitForDoor(scope) {
  const { tx, booking, now } = scope;
  if (booking.returning?.deadlineAt) return;
  await moveToPhase(scope, 'beginReturn');
  await insertReturnAttempt(tx, {
    bookingId: booking.id,
    deadlineAt: addMilliseconds(now, DOOR_WAIT_MS),
  });
  await recordBookingEvent(scope, 'waiting_for_door');
}

/** Returns whether a try had run out. */
export async function failAttemptIfExpired(scope) {
  const { tx, booking, now } = scope;
  const deadlineAt = booking.returning?.deadlineAt;
  if (!deadlineAt || isBefore(now, deadlineAt)) return false;

  await failReturnAttempt(tx, booking.id);
  await recordBookingEvent(scope, 'door_not_closed');
  const failures = booking.returning.failures + 1;
  if (failures >= MAX_DOOR_FAILURES) await endBooking(scope, 'door_not_closed');
  return true;
}

/** Calls off a return, or the stowing for a break. */
export async function callOff(scope, { neverOpened = false } = {}) {
  const { tx, booking } = scope;
  if (!['stowing', 'returning'].includes(booking.phase)) return;

  await moveToPhase(scope, booking.doorOpenedAt ? 'callOff' : 'callOffUnopened');
  if (booking.returning) {
    await deleteReturnAttempts(tx, booking.id);
    await recordBookingEvent(scope, 'return_called_off', { neverOpened });
  } else {
    await recordBookingEvent(scope, 'break_called_off', { neverOpened });
  }
  if (neverOpened) await raiseUnlessOpen(scope, { kind: 'renter_locked_out' });
}
