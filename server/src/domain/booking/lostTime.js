// Time that a renter has paid for and lost through us.
import { checkInWindow, MINUTE } from '@paddlehatch/rules';
import { compareAsc } from 'date-fns/compareAsc';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isAfter } from 'date-fns/isAfter';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import { markBoardBack, markBoardLate } from '../../models/bookingMarks.js';
import { wasLockerUsedByAnother } from '../../models/bookings.js';
import { queueMail } from '../../models/mails.js';
import { listOutagesSince } from '../../models/outages.js';
import { recordAndPublish, recordBookingEvent } from '../events.js';

const OUTAGE_ALLOWED_MS = 2 * MINUTE;

/** Whether the flag, the locker or the service was in the way after the booking's start. */
export async function couldNotHaveStarted(scope) {
  const { id: bookingId, lockerId, beach, locker, startAt, turnedAway } = scope.booking;
  if (turnedAway) return true;
  if (beach.flag !== 'green' || isAfter(beach.flagSince, startAt)) return true;
  if (locker.state === 'out_of_service') return true;
  if ((await downtimeInWindow(scope)) > OUTAGE_ALLOWED_MS) return true;
  return await wasLockerUsedByAnother(scope.tx, { lockerId, bookingId, since: startAt });
}

/** For how many milliseconds after the start the server, the database or the locker was down. */
async function downtimeInWindow({ tx, booking, locker, now }) {
  const outages = await listOutagesSince(tx, { lockerId: locker.id, since: booking.startAt });
  if (!locker.onlineSince) {
    outages.push({ startedAt: locker.lastSeenAt ?? new Date(0), endedAt: now });
  }
  outages.sort((one, other) => compareAsc(one.startedAt, other.startedAt));

  // Outages can overlap, and each moment counts once.
  let countedUntil = booking.startAt;
  let downtimeMs = 0;
  for (const outage of outages) {
    const from = max([outage.startedAt, countedUntil]);
    const until = min([outage.endedAt, checkInWindow(booking).closesAt]);
    if (isAfter(until, from)) {
      downtimeMs += differenceInMilliseconds(until, from);
      countedUntil = until;
    }
  }
  return downtimeMs;
}

export async function tellThatBoardIsLate(scope) {
  const { tx, booking, now } = scope;
  if (booking.locker.state !== 'in_use') return;
  if (!(await markBoardLate(tx, { bookingId: booking.id, now }))) return;
  await recordBookingEvent(scope, 'board_late');
  await queueMail(tx, { kind: 'board_late', userId: booking.userId, aboutId: booking.id, now });
}

/** Tells whoever has been waiting at the scope's locker. */
export async function tellThatBoardIsBack({ tx, locker, now }) {
  for (const { id: bookingId, userId } of await markBoardBack(tx, { lockerId: locker.id, now })) {
    await recordAndPublish(tx, { kind: 'board_back', bookingId, userId, now });
    await queueMail(tx, { kind: 'board_back', userId, aboutId: bookingId, now });
  }
}
