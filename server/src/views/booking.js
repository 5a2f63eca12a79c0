import { isAtOrAfter } from '@paddlehatch/rules';
import { isAfter } from 'date-fns/isAfter';

import { beachTime } from '../utils/beachTime.js';
import { beachView } from './beach.js';
import { lockerView } from './locker.js';
import { cardView, refundView } from './payment.js';
import { positionView } from './position.js';
import { renterView } from './user.js';

/**
 * The one place that decides what a booking shows. The rules take this shape too.
 *
 * @returns {import('@paddlehatch/rules/src/types.js').Booking}
 */
export function bookingView(row) {
  const local = (time) => beachTime(time, row.beach.timeZone);
  return {
    id: row.id,
    userId: row.userId,
    lockerId: row.lockerId,
    state: row.state,
    startAt: local(row.startAt),
    endAt: local(row.endAt),
    adults: row.adults,
    children: row.children,
    weightConfirmed: row.weightConfirmed,

    priceCents: row.priceCents,
    currency: row.currency,
    paymentId: row.payment.id,
    card: cardView(row.payment),
    refunds: row.refunds.map(refundView),
    refundId: row.refunds.findLast((refund) => refund.status !== 'rejected')?.id ?? null,

    checkedInAt: local(row.checkedInAt),
    lastUnlockAt: local(row.lastUnlockAt),
    doorOpenedAt: local(row.doorOpenedAt),
    closedAt: local(row.closedAt),
    endReason: row.endReason,
    turnedAway: row.turnedAway,
    lockerFailed: row.lockerFailed,
    mayHaveReachedKit: mayHaveReachedKit(row),
    kitChecked: row.kitChecked,
    reportedItems: row.reportedItems,
    returning: returnProgress(row),
    recall: recallStatus(row),
    firstRental: !row.hasRentedBefore,
    anotherBoardOut: row.anotherBoardOut,

    locker: lockerView({ ...row.locker, boardOut: row.boardOut }),
    beach: beachView(row.beach),
  };
}

export function operatorBookingView(row) {
  return {
    ...bookingView(row),
    renter: renterView(row.renter),
    lastPosition: positionView(row.lastPosition, row.beach.timeZone),
  };
}

function mayHaveReachedKit({ doorOpenedAt, leftDoorUnwatched, kitChecked, firstUnlockAt, locker }) {
  if (doorOpenedAt || leftDoorUnwatched || kitChecked) return true;
  if (!firstUnlockAt) return false;
  // The door is known to have stayed shut only if the relay has watched it since the first unlock.
  const wasWatched = locker.onlineSince && !isAfter(locker.onlineSince, firstUnlockAt);
  return !(wasWatched && locker.doorClosed);
}

function returnProgress({ state, returnStartedAt, returnAttempts, beach }) {
  if (state !== 'active' || !returnStartedAt) return null;
  const running = returnAttempts.find((attempt) => !attempt.failed);
  return {
    failures: returnAttempts.filter((attempt) => attempt.failed).length,
    deadlineAt: beachTime(running?.deadlineAt, beach.timeZone),
  };
}

function recallStatus({ state, beach, recallAcknowledgedAt, recallDeliveredAt }) {
  if (state !== 'active' || beach.flag !== 'red') return null;
  if (isAtOrAfter(recallAcknowledgedAt, beach.flagSince)) return 'acknowledged';
  if (isAtOrAfter(recallDeliveredAt, beach.flagSince)) return 'delivered';
  return 'not_reached';
}
