import { DOOR_STILL_SHUT_MINUTES, FLAG_STALE_AFTER_HOURS, isAtOrAfter } from '@paddlehatch/rules';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';

import {
  listDoorsOpenSince,
  listDoorsStillShutSince,
  listGreenFlagsSetBefore,
  listLockersOfflineSince,
  listRentalsDueBackBy,
  listStuckRefunds,
  listUnansweredRecallsSince,
} from '../../models/alertCauses.js';

/** One key for each time that the cause begins, so that each is raised once. */
const episode = (id, since) => `${id} ${since.getTime()}`;

const hasBookingEndedSince = ({ alert, booking }) => isAtOrAfter(booking.closedAt, alert.createdAt);
const isReportResolved = ({ report }) => report.status === 'resolved';

/**
 * Every kind of alert, the most pressing first.
 *
 * - `urgent`: someone may be in danger.
 * - `findDue(db, now)` and `dedupeKey(due)`: for a kind that time alone raises. The others are
 *   raised where they happen.
 * - `isOver({alert, beach, locker, booking, report, refund})`: its cause has gone.
 */
export const ALERT_KINDS = {
  recall_silent: {
    urgent: true,
    findDue: (db, now) => listUnansweredRecallsSince(db, subMinutes(now, 3)),
    dedupeKey: ({ bookingId, since }) => episode(bookingId, since),
    isOver: ({ beach, booking }) =>
      beach.flag !== 'red' ||
      booking.state !== 'active' ||
      isAtOrAfter(booking.recallAcknowledgedAt, beach.flagSince),
  },
  out_of_range: { urgent: true, isOver: hasBookingEndedSince },
  overdue: {
    urgent: true,
    findDue: (db, now) => listRentalsDueBackBy(db, subMinutes(now, 30)),
    dedupeKey: ({ bookingId }) => bookingId,
    isOver: hasBookingEndedSince,
  },
  safety_report: { urgent: true, isOver: isReportResolved },
  renter_locked_out: { urgent: false, isOver: hasBookingEndedSince },
  unlock_unconfirmed: {
    urgent: false,
    isOver: ({ alert, booking }) =>
      booking.checkedInAt !== null && booking.lockerId === alert.lockerId,
  },
  door_still_shut: {
    urgent: false,
    findDue: (db, now) => listDoorsStillShutSince(db, subMinutes(now, DOOR_STILL_SHUT_MINUTES)),
    dedupeKey: ({ bookingId, since }) => episode(bookingId, since),
    isOver: ({ booking }) => booking.phase !== 'opening',
  },
  // The door shutting does not show that the kit is still inside, so only an operator clears it.
  door_opened_unasked: { urgent: false, isOver: () => false },
  door_fault: { urgent: false, isOver: isReportResolved },
  door_open: {
    urgent: false,
    findDue: (db, now) =>
      listDoorsOpenSince(db, {
        withoutRental: subMinutes(now, 2),
        duringRental: subMinutes(now, 5),
      }),
    dedupeKey: ({ lockerId, since }) => episode(lockerId, since),
    isOver: ({ locker }) => locker.doorClosed === true,
  },
  missing_item_report: { urgent: false, isOver: isReportResolved },
  refund_to_approve: {
    urgent: false,
    isOver: ({ refund }) => refund.status !== 'awaiting_approval',
  },
  unsafe_kit: { urgent: false, isOver: isReportResolved },
  refund_failing: {
    urgent: false,
    findDue: (db, now) => listStuckRefunds(db, { failures: 3, owedSince: subHours(now, 24) }),
    dedupeKey: ({ refundId }) => refundId,
    isOver: ({ refund }) => refund.status === 'succeeded',
  },
  unsafe_relay: { urgent: false, isOver: ({ locker }) => locker.unsafeSettings.length === 0 },
  locker_offline: {
    urgent: false,
    findDue: (db, now) => listLockersOfflineSince(db, subMinutes(now, 5)),
    dedupeKey: ({ lockerId, since }) => episode(lockerId, since),
    isOver: ({ locker }) => locker.onlineSince !== null,
  },
  stale_flag: {
    urgent: false,
    findDue: (db, now) => listGreenFlagsSetBefore(db, subHours(now, FLAG_STALE_AFTER_HOURS)),
    dedupeKey: ({ beachId, since }) => episode(beachId, since),
    isOver: ({ alert, beach }) => isAtOrAfter(beach.flagUpdatedAt, alert.createdAt),
  },
};
