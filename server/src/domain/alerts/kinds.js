import { DOOR_STILL_SHUT_MINUTES, hasEnded, isAtOrAfter, isWatched } from '@paddlehatch/rules';
import { isAfter } from 'date-fns/isAfter';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';

import {
  listDoorsOpenSince,
  listDoorsStillShutSince,
  listRentalsDueBackBy,
  listStuckRefunds,
  listUnansweredRecallsSince,
} from '../../models/alertCauses.js';
import { findLapsedFlags, findOfflineLockers, findSilentPhones, findStaleFlags } from './causes.js';

/** One key for each time that the cause begins, so that each is raised once. */
const episode = (id, since) => `${id} ${new Date(since).getTime()}`;

const hasOpenedSince = ({ alert, unlock }) =>
  Boolean(unlock?.openedAt) && isAfter(unlock.openedAt, alert.createdAt);
const isReportResolved = ({ report }) => report.status === 'resolved';

/**
 * Every kind of alert, the most pressing first.
 *
 * - `urgent`: someone may be in danger.
 * - `repeats`: it is mailed again until an operator is on it.
 * - `restsWhileClosed`: a beach that is closed does not have it.
 * - `findDue(db, now)` and `dedupeKey(due)`: for a kind that time alone raises. The others are
 *   raised where they happen.
 * - `isOver(subjects)`: its cause has gone. `listOpenAlertsWithSubjects` says what it is given.
 */
export const ALERT_KINDS = {
  help_asked: {
    urgent: true,
    repeats: true,
    // An operator closing the rental does not show that the renter is safe.
    isOver: ({ needsHelp, booking }) => !needsHelp || booking.endReason === 'returned',
  },
  recall_silent: {
    urgent: true,
    findDue: (db, now) => listUnansweredRecallsSince(db, subMinutes(now, 3)),
    dedupeKey: ({ bookingId, since }) => episode(bookingId, since),
    isOver: ({ beach, booking }) =>
      beach.flag !== 'red' ||
      !isWatched(booking) ||
      isAtOrAfter(booking.recallAcknowledgedAt, beach.flagSince),
  },
  out_of_range: {
    urgent: true,
    repeats: true,
    isOver: ({ booking, watch }) => !isWatched(booking) || watch?.range.level !== 'beyond',
  },
  phone_silent: {
    urgent: true,
    repeats: true,
    findDue: findSilentPhones,
    dedupeKey: ({ bookingId, since }) => episode(bookingId, since),
    isOver: ({ alert, booking, watch }) =>
      !isWatched(booking) ||
      !watch?.distanceControl ||
      isAtOrAfter(watch.fixHeardAt, alert.createdAt),
  },
  overdue: {
    urgent: true,
    findDue: (db, now) => listRentalsDueBackBy(db, subMinutes(now, 30)),
    dedupeKey: ({ bookingId, since }) => episode(bookingId, since),
    isOver: ({ alert, booking }) =>
      !isWatched(booking) || alert.dedupeKey !== episode(booking.id, booking.endAt),
  },
  safety_report: { urgent: true, isOver: isReportResolved },
  renter_locked_out: {
    urgent: false,
    isOver: (subjects) =>
      hasOpenedSince(subjects) || isAtOrAfter(subjects.booking.closedAt, subjects.alert.createdAt),
  },
  unlock_unconfirmed: {
    urgent: false,
    isOver({ booking, locker }) {
      const isStillHere = booking.lockerId === locker.id;
      if (isStillHere && booking.checkedInAt) return true;
      // A locker that may have opened unseen is taken out of service when its renter leaves.
      return (!isStillHere || hasEnded(booking)) && locker.inService;
    },
  },
  door_still_shut: {
    urgent: false,
    findDue: (db, now) => listDoorsStillShutSince(db, subMinutes(now, DOOR_STILL_SHUT_MINUTES)),
    dedupeKey: ({ bookingId, since }) => episode(bookingId, since),
    isOver: ({ booking }) => booking.phase !== 'opening',
  },
  door_opened_unasked: {
    urgent: false,
    // The door shutting does not show that the kit is still inside. A later return does.
    isOver: (subjects) => hasOpenedSince(subjects) && subjects.unlock.purpose === 'return',
  },
  door_fault: { urgent: false, isOver: isReportResolved },
  door_open: {
    urgent: false,
    findDue: (db, now) =>
      listDoorsOpenSince(db, {
        withoutRental: subMinutes(now, 2),
        duringRental: subMinutes(now, 5),
      }),
    dedupeKey: ({ lockerId, since }) => episode(lockerId, since),
    isOver: ({ alert, locker }) =>
      locker.doorClosed === true || isAfter(locker.doorMovedAt, alert.createdAt),
  },
  missing_item_report: { urgent: false, isOver: isReportResolved },
  refund_to_approve: {
    urgent: false,
    isOver: ({ refund }) => refund.status !== 'awaiting_approval',
  },
  unsafe_kit: { urgent: false, isOver: isReportResolved },
  refund_failing: {
    urgent: false,
    findDue: (db, now) =>
      listStuckRefunds(db, {
        unreachableSince: subMinutes(now, 30),
        waitingSince: subHours(now, 24),
      }),
    dedupeKey: ({ refundId, details }) => `${refundId} ${details.cause} ${details.failures}`,
    isOver: ({ alert, refund }) =>
      refund.problem !== alert.details.cause || refund.failures !== alert.details.failures,
  },
  renter_blocked: { urgent: false, isOver: ({ isBlocked }) => !isBlocked },
  unsafe_relay: { urgent: false, isOver: ({ locker }) => locker.unsafeSettings.length === 0 },
  locker_offline: {
    urgent: false,
    restsWhileClosed: true,
    findDue: findOfflineLockers,
    dedupeKey: ({ lockerId, since }) => episode(lockerId, since),
    isOver: ({ locker }) => locker.onlineSince !== null,
  },
  flag_lapsed: {
    urgent: false,
    restsWhileClosed: true,
    findDue: findLapsedFlags,
    dedupeKey: ({ beachId, since }) => episode(beachId, since),
    isOver: ({ beach }) => !beach.flagLapsed,
  },
  stale_flag: {
    urgent: false,
    restsWhileClosed: true,
    findDue: findStaleFlags,
    dedupeKey: ({ beachId, since }) => episode(beachId, since),
    isOver: ({ alert, beach }) => isAtOrAfter(beach.flagUpdatedAt, alert.createdAt),
  },
};

export const KINDS_IN_ORDER = Object.keys(ALERT_KINDS);
export const URGENT_KINDS = KINDS_IN_ORDER.filter((kind) => ALERT_KINDS[kind].urgent);
