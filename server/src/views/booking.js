import { isAtOrAfter, isDoorOpenFor, isWatched } from '@paddlehatch/rules';

import { beachTime } from '../utils/beachTime.js';
import { beachView } from './beach.js';
import { lockerView } from './locker.js';
import { cardView, paidView, refundView } from './payment.js';
import { positionView, watchView } from './position.js';
import { renterView } from './user.js';

/**
 * The one place that decides what a booking shows. The rules take this shape too.
 *
 * @returns {import('@paddlehatch/rules/src/types.js').Booking}
 */
export function bookingView(row) {
  const local = (time) => beachTime(time, row.beach.timeZone);
  const unlocksHere = row.unlocks.filter((unlock) => unlock.lockerId === row.lockerId);
  const firstOpened = unlocksHere.find(wasOpen);
  const firstUnusable = row.kitReports.find((report) => report.unusableSince);

  return {
    id: row.id,
    revision: row.revision,
    userId: row.userId,
    lockerId: row.lockerId,
    state: row.state,
    phase: row.phase,
    startAt: local(row.startAt),
    endAt: local(row.endAt),
    adults: row.adults,
    children: row.children,
    weightConfirmed: row.weightConfirmed,
    jacketsConfirmed: row.jacketsConfirmed,

    priceCents: row.priceCents,
    currency: row.currency,
    paymentId: row.payments[0].id,
    card: cardView(row.payments[0]),
    payments: row.payments.map(paidView),
    refunds: row.refunds.map(refundView),
    refundId: row.refunds.findLast((refund) => refund.status !== 'rejected')?.id ?? null,

    checkedInAt: local(row.checkedInAt),
    unlock: unlockView(unlocksHere.at(-1), row.beach.timeZone),
    doorOpenedAt: local(firstOpened?.saidOpenAt ?? firstOpened?.openedAt),
    boardBackAt: local(row.boardBackAt),
    closedAt: local(row.closedAt),
    endReason: row.endReason,
    endNote: row.endNote,
    turnedAway: row.turnedAway,
    lockerFailed: row.lockerFailed,
    mayHaveReachedKit: row.unlocks.some((unlock) => wasOpen(unlock) || unlock.inDoubt),
    hasUsedSwitch: row.unlocks.some(
      (unlock) => unlock.lockerId !== row.lockerId && (unlock.answeredAt || wasOpen(unlock)),
    ),
    kitChecked: row.kitChecked,
    reportedItems: row.kitReports.flatMap((report) => report.items),
    kitReports: row.kitReports.map(({ id, items, missing, safeToUse, text }) => ({
      id,
      items,
      missing,
      safeToUse,
      text,
    })),
    kitUnusableSince: local(firstUnusable?.unusableSince),
    returning: returnProgress(row),
    recall: recallStatus(row),
    help: row.help && { askedAt: local(row.help.askedAt), seenAt: local(row.help.seenAt) },
    maxDistanceM: row.maxDistanceM ?? row.beach.maxDistanceM,
    firstRental: !row.hasRentedBefore,
    lessonSeen: row.renter.lessonSeenAt !== null,
    anotherBoardOut: row.anotherBoardOut,

    locker: {
      ...lockerView({ ...row.locker, boardOut: row.boardOut }),
      doorClosed: doorAsKnownToRenter(row, unlocksHere.at(-1)),
    },
    beach: beachView(row.beach),
  };
}

export function operatorBookingView(row) {
  return {
    ...bookingView(row),
    termsVersion: row.termsVersion,
    renter: renterView(row.renter),
    lastPosition: positionView(row.watch?.range.fix, row.beach.timeZone),
    watch: row.watch && watchView(row.watch, row.beach.timeZone),
  };
}

function wasOpen(unlock) {
  return Boolean(unlock.openedAt ?? unlock.saidOpenAt);
}

/** A renter sees the door from their first unlock to the end. After that, it is as they left it. */
function doorAsKnownToRenter({ closedAt, locker }, unlock) {
  if (!unlock) return null;
  if (!closedAt) return locker.doorClosed;
  return !isDoorOpenFor({ unlock });
}

function unlockView(unlock, timeZone) {
  if (!unlock) return null;
  return {
    id: String(unlock.id),
    purpose: unlock.purpose,
    sentAt: beachTime(unlock.sentAt, timeZone),
    answeredAt: beachTime(unlock.answeredAt, timeZone),
    openedAt: beachTime(unlock.openedAt, timeZone),
    shutAt: beachTime(unlock.shutAt, timeZone),
    waitedOut: unlock.waitedOut,
  };
}

function returnProgress({ phase, returnAttempts, beach }) {
  if (phase !== 'returning') return null;
  const running = returnAttempts.find((attempt) => !attempt.failed);
  return {
    failures: returnAttempts.filter((attempt) => attempt.failed).length,
    deadlineAt: beachTime(running?.deadlineAt, beach.timeZone),
  };
}

function recallStatus(row) {
  const { beach, recallAcknowledgedAt, recallDeliveredAt } = row;
  if (!isWatched(row) || beach.flag !== 'red') return null;
  if (isAtOrAfter(recallAcknowledgedAt, beach.flagSince)) return 'acknowledged';
  if (isAtOrAfter(recallDeliveredAt, beach.flagSince)) return 'delivered';
  return 'not_reached';
}
