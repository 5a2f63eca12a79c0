// What has lasted long enough to raise an alert. Each row names its subjects as an alert does.
import { IS_WATCHED } from './bookings.js';
import { BOARD_OUT } from './lockers.js';

export function listRentalsDueBackBy(db, time) {
  return db.rows(
    `SELECT booking.id AS booking_id, booking.locker_id, locker.beach_id, booking.end_at AS since
     FROM bookings booking JOIN lockers locker ON locker.id = booking.locker_id
     WHERE ${IS_WATCHED} AND booking.end_at <= $1`,
    [time],
  );
}

/** Those with distance control on. */
export function listPhonesSilentSince(db, time) {
  return db.rows(
    `SELECT booking.id AS booking_id, booking.locker_id, locker.beach_id,
       watch.fix_heard_at AS since, watch.range -> 'fix' AS fix
     FROM bookings booking
     JOIN lockers locker ON locker.id = booking.locker_id
     JOIN watches watch ON watch.booking_id = booking.id
     WHERE ${IS_WATCHED} AND watch.distance_control AND watch.fix_heard_at <= $1`,
    [time],
  );
}

export function listUnansweredRecallsSince(db, time) {
  return db.rows(
    `SELECT booking.id AS booking_id, booking.locker_id, locker.beach_id, beach.flag_since AS since
     FROM bookings booking
     JOIN lockers locker ON locker.id = booking.locker_id
     JOIN beaches beach ON beach.id = locker.beach_id
     WHERE ${IS_WATCHED} AND beach.flag = 'red' AND beach.flag_since <= $1
       AND (booking.recall_acknowledged_at IS NULL
         OR booking.recall_acknowledged_at < beach.flag_since)`,
    [time],
  );
}

export function listDoorsOpenSince(db, { withoutRental, duringRental }) {
  return db.rows(
    `SELECT booking.id AS booking_id, locker.id AS locker_id, locker.beach_id,
       locker.door_moved_at AS since
     FROM lockers locker
     LEFT JOIN bookings booking ON booking.locker_id = locker.id AND booking.state = 'active'
     WHERE NOT locker.door_closed
       AND (booking.id IS NULL AND locker.door_moved_at <= $1 OR locker.door_moved_at <= $2)`,
    [withoutRental, duringRental],
  );
}

export function listDoorsStillShutSince(db, time) {
  return db.rows(
    `SELECT booking.id AS booking_id, booking.locker_id, locker.beach_id,
       booking.checked_in_at AS since
     FROM bookings booking JOIN lockers locker ON locker.id = booking.locker_id
     WHERE booking.state = 'active' AND booking.phase = 'opening' AND booking.checked_in_at <= $1`,
    [time],
  );
}

export function listLockersOfflineSince(db, time) {
  return db.rows(
    `SELECT id AS locker_id, beach_id, last_seen_at AS since FROM lockers locker
     WHERE online_since IS NULL AND last_seen_at <= $1 AND (NOT withdrawn OR ${BOARD_OUT})`,
    [time],
  );
}

export function listGreenFlagsSetBefore(db, time) {
  return db.rows(
    `SELECT id AS beach_id, flag_updated_at AS since, to_json(beach) AS beach FROM beaches beach
     WHERE flag = 'green' AND flag_updated_at < $1`,
    [time],
  );
}

export function listLapsedFlags(db) {
  return db.rows(
    `SELECT id AS beach_id, flag_updated_at AS since, to_json(beach) AS beach FROM beaches beach
     WHERE flag_lapsed`,
  );
}

/** Those that wait for an operator, and those that have been owed for too long. */
export function listStuckRefunds(db, { unreachableSince, waitingSince }) {
  return db.rows(
    `SELECT refund.id AS refund_id, payment.booking_id, payment.beach_id,
       jsonb_build_object('cause', problem, 'code', problem_code, 'failures', failures, 'amount',
         jsonb_build_object('amount_cents', refund.amount_cents, 'currency', currency)) AS details
     FROM refunds refund JOIN payments payment ON payment.id = refund.payment_id
     WHERE refund.status = 'pending'
       AND (refund.due_at IS NULL
         OR problem = 'unreachable' AND approved_at <= $1
         OR problem = 'waiting' AND approved_at <= $2)`,
    [unreachableSince, waitingSince],
  );
}
