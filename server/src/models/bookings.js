// Reads bookings. views/booking.js decides what is shown of these rows.
import { ACCOUNTS_OF_SAME_EMAIL } from './users.js';

export const IS_WATCHED = `booking.state = 'active' AND booking.phase <> 'break'`;

// As one JSON value for each booking, which is far quicker to read than forty columns.
const selectBookings = (condition) => `
  SELECT to_json(found) AS booking FROM (
    SELECT booking.*, locker, beach,
      json_build_object('id', renter.id, 'name', renter.name, 'phone', phone, 'email', email,
        'blocked', blocked, 'lesson_seen_at', lesson_seen_at) AS renter,
      ARRAY(SELECT payment FROM payments payment WHERE booking_id = booking.id AND status = 'paid'
            ORDER BY added_minutes IS NOT NULL, created_at) AS payments,
      ARRAY(SELECT refund FROM refunds refund
            WHERE payment_id = ANY (ARRAY(SELECT id FROM payments WHERE booking_id = booking.id))
            ORDER BY created_at) AS refunds,
      ARRAY(SELECT attempt FROM return_attempts attempt
            WHERE booking_id = booking.id) AS return_attempts,
      ARRAY(SELECT unlock FROM unlocks unlock WHERE booking_id = booking.id ORDER BY id) AS unlocks,
      ARRAY(SELECT report FROM reports report
            WHERE booking_id = booking.id AND locker_id = locker.id AND items <> '{}'
            ORDER BY created_at) AS kit_reports,
      (SELECT count(*) FROM events WHERE booking_id = booking.id) AS revision,
      (SELECT watch FROM watches watch WHERE booking_id = booking.id) AS watch,
      (SELECT call FROM help_calls call
       WHERE booking_id = booking.id AND ended_at IS NULL ORDER BY asked_at DESC LIMIT 1) AS help,
      EXISTS (SELECT FROM item_checks WHERE booking_id = booking.id) AS kit_checked,
      EXISTS (SELECT FROM bookings WHERE locker_id = locker.id AND state = 'active') AS board_out,
      EXISTS (SELECT FROM bookings WHERE user_id = renter.id AND id <> booking.id
              AND closed_at IS NULL AND state = 'active') AS another_board_out,
      EXISTS (SELECT FROM bookings WHERE user_id = renter.id AND id <> booking.id
              AND state = 'returned') AS has_rented_before
    FROM bookings booking
    JOIN lockers locker ON locker.id = booking.locker_id
    JOIN beaches beach ON beach.id = locker.beach_id
    JOIN users renter ON renter.id = booking.user_id
    WHERE ${condition}
  ) found`;

const SELECT_ONE = selectBookings(`booking.id = $1 AND booking.state <> 'held'`);
const SELECT_IN_ORDER = `${selectBookings('booking.id = ANY ($1)')} ORDER BY array_position($1, id)`;

/** A hold is never found. */
export async function findBooking(db, bookingId) {
  const row = await db.row(SELECT_ONE, [bookingId]);
  return row?.booking;
}

/** Finds a hold too. */
export function findSlot(db, bookingId) {
  return db.row('SELECT state, start_at, end_at, free_at FROM bookings WHERE id = $1', [bookingId]);
}

/** In the order of the ids. */
export async function findBookings(db, bookingIds) {
  const rows = await db.rows(SELECT_IN_ORDER, [bookingIds]);
  return rows.map((row) => row.booking);
}

/** The slots that are held, reserved or in use at any of these lockers, or by this renter. */
export function listTakenSlots(db, { lockerIds, userId }) {
  return db.rows(
    `SELECT id, locker_id, user_id, start_at, free_at FROM bookings
     WHERE closed_at IS NULL AND (locker_id = ANY ($1) OR user_id = $2)`,
    [lockerIds, userId],
  );
}

/** Holds and reservations. */
export function listUnstartedSlots(db, lockerIds) {
  return db.rows(
    `SELECT id, locker_id, state, start_at, end_at FROM bookings
     WHERE locker_id = ANY ($1) AND closed_at IS NULL AND state <> 'active'`,
    [lockerIds],
  );
}

/** Counted over every account that has had this user's email. */
export async function countEndingsSince(db, { userId, reasons, since }) {
  const { count } = await db.row(
    `SELECT count(*)::int FROM bookings
     WHERE user_id IN (${ACCOUNTS_OF_SAME_EMAIL}) AND end_reason = ANY ($2) AND closed_at > $3`,
    [userId, reasons, since],
  );
  return count;
}

export function listTakenSlotsStartingBefore(db, { lockerIds, before }) {
  return db.rows(
    `SELECT locker_id, start_at, free_at FROM bookings
     WHERE closed_at IS NULL AND start_at < $2 AND locker_id IN (SELECT unnest($1::uuid[]))`,
    [lockerIds, before],
  );
}

/** Whether another renter has had, or is getting, this locker at any time since then. */
export async function wasLockerUsedByAnother(db, { lockerId, bookingId, since }) {
  const other = await db.row(
    `SELECT other.id FROM bookings other
     JOIN unlocks unlock ON unlock.booking_id = other.id AND unlock.locker_id = other.locker_id
     WHERE other.locker_id = $1 AND other.id <> $2
       AND (other.closed_at IS NULL OR other.closed_at > $3) LIMIT 1`,
    [lockerId, bookingId, since],
  );
  return Boolean(other);
}

export function countAfloat(db) {
  return db.row(
    `SELECT count(*)::int AS boards, coalesce(sum(adults + children), 0)::int AS people
     FROM bookings booking WHERE ${IS_WATCHED}`,
  );
}
