// Reads bookings in the form that the API shows and that the rules take.
import { beachTime } from '../utils/beachTime.js';
import { pageBounds } from '../utils/paging.js';
import { BEACH_JSON, localBeach } from './beaches.js';
import { LOCKER_JSON } from './lockers.js';
import { localPosition, NEWEST_POSITION_JSON } from './positionSamples.js';
import { REFUNDS_JSON } from './refunds.js';
import { RENTER_JSON } from './users.js';

const RECALL = `CASE
  WHEN b.state <> 'active' OR h.flag <> 'red' THEN NULL
  WHEN b.recall_acknowledged_at >= h.flag_since THEN 'acknowledged'
  WHEN b.recall_delivered_at >= h.flag_since THEN 'delivered'
  ELSE 'not_reached' END`;

const KIT_CHECKED = 'EXISTS (SELECT FROM item_checks WHERE booking_id = b.id)';

// The door is known to have stayed shut only if the relay has watched it since the first unlock.
const MAY_HAVE_REACHED_KIT = `b.door_opened_at IS NOT NULL OR b.left_door_unwatched
  OR ${KIT_CHECKED}
  OR (b.first_unlock_at IS NOT NULL
    AND (l.online_since <= b.first_unlock_at AND l.door_closed) IS NOT TRUE)`;

const RETURNING = `CASE WHEN b.state = 'active' AND b.return_started_at IS NOT NULL THEN (
  SELECT json_build_object(
    'failures', count(*) FILTER (WHERE failed),
    'deadlineAt', max(deadline_at) FILTER (WHERE NOT failed))
  FROM return_attempts WHERE booking_id = b.id) END`;

const renterHasAnother = (condition) =>
  `EXISTS (SELECT FROM bookings WHERE user_id = b.user_id AND id <> b.id AND ${condition})`;

const COLUMNS = `b.id, b.user_id, b.locker_id, b.state, b.start_at, b.end_at, b.adults, b.children,
  b.weight_confirmed, b.price_cents, b.currency, b.checked_in_at, b.door_opened_at, b.closed_at,
  b.end_reason, b.last_unlock_at, b.turned_away, b.locker_failed, p.id AS payment_id,
  ARRAY(SELECT unnest(items) FROM reports WHERE booking_id = b.id) AS reported_items,
  json_build_object('brand', p.card_brand, 'last4', p.card_last4) AS card,
  ${REFUNDS_JSON} AS refunds, ${RECALL} AS recall, ${RETURNING} AS returning,
  ${MAY_HAVE_REACHED_KIT} AS may_have_reached_kit, ${KIT_CHECKED} AS kit_checked,
  NOT ${renterHasAnother(`state = 'returned'`)} AS first_rental,
  ${renterHasAnother(`closed_at IS NULL AND state = 'active'`)} AS another_board_out,
  ${LOCKER_JSON} AS locker, ${BEACH_JSON} AS beach`;

const TABLES = `bookings b JOIN payments p ON p.booking_id = b.id
  JOIN lockers l ON l.id = b.locker_id JOIN beaches h ON h.id = l.beach_id`;

const BOOKINGS = `SELECT ${COLUMNS} FROM ${TABLES} WHERE b.state <> 'held'`;

// A rental is a booking as an operator sees it.
const RENTALS = `SELECT ${COLUMNS}, ${RENTER_JSON} AS renter,
  ${NEWEST_POSITION_JSON} AS last_position
  FROM ${TABLES} JOIN users u ON u.id = b.user_id WHERE b.state <> 'held'`;

const ACTIVE_THEN_UPCOMING_THEN_PAST = `b.state <> 'active', b.closed_at DESC NULLS FIRST,
  b.start_at, b.id`;

function toBooking(row) {
  const local = (time) => beachTime(time, row.beach.timeZone);
  return {
    ...row,
    startAt: local(row.startAt),
    endAt: local(row.endAt),
    checkedInAt: local(row.checkedInAt),
    lastUnlockAt: local(row.lastUnlockAt),
    doorOpenedAt: local(row.doorOpenedAt),
    closedAt: local(row.closedAt),
    refundId: row.refunds.findLast((refund) => refund.status !== 'rejected')?.id ?? null,
    returning: row.returning && { ...row.returning, deadlineAt: local(row.returning.deadlineAt) },
    beach: localBeach(row.beach),
  };
}

function toRental(row) {
  return { ...toBooking(row), lastPosition: localPosition(row.lastPosition, row.beach.timeZone) };
}

const bookingsWhere = (condition) => {
  const text = `${BOOKINGS} AND ${condition}`;
  return async (db, ...values) => (await db.rows(text, values)).map(toBooking);
};
const rentalsWhere = (condition) => {
  const text = `${RENTALS} AND ${condition}`;
  return async (db, ...values) => (await db.rows(text, values)).map(toRental);
};
const first =
  (list) =>
  async (...args) =>
    (await list(...args))[0];

export const bookingById = first(bookingsWhere('b.id = $1'));

/** The booking whose renter is at this door: the active one, or one whose unlock was sent. */
export const bookingAtDoor = first(
  bookingsWhere(`b.locker_id = $1 AND b.closed_at IS NULL AND b.last_unlock_at IS NOT NULL
    ORDER BY b.state = 'active' DESC, b.last_unlock_at DESC`),
);

export const openBookingsOf = bookingsWhere('b.user_id = $1 AND b.closed_at IS NULL');

const pageWhere = (condition) => `b.id = ANY (ARRAY(
    SELECT b.id FROM bookings b WHERE b.state <> 'held' AND ${condition}
    ORDER BY ${ACTIVE_THEN_UPCOMING_THEN_PAST} LIMIT $1 OFFSET $2))
  ORDER BY ${ACTIVE_THEN_UPCOMING_THEN_PAST}`;

const bookingsOfRenter = bookingsWhere(pageWhere('b.user_id = $3'));

export function pageOfBookings(db, userId, page) {
  return bookingsOfRenter(db, ...pageBounds(page), userId);
}

export const rentalById = first(rentalsWhere('b.id = $1'));

export const openRentalsAt = rentalsWhere(
  'b.locker_id = $1 AND b.closed_at IS NULL ORDER BY b.start_at',
);

const rentalsAfloat = rentalsWhere(
  pageWhere(`b.state = 'active'
    AND ($3::uuid IS NULL OR b.locker_id IN (SELECT id FROM lockers WHERE beach_id = $3))`),
);

export function pageOfRentalsAfloat(db, { beachId, page }) {
  return rentalsAfloat(db, ...pageBounds(page), beachId);
}

const rentalsOfPeople = rentalsWhere(
  pageWhere(`b.user_id = ANY (ARRAY(
    SELECT id FROM users WHERE email LIKE $3 OR phone LIKE $4
    ORDER BY length(email) LIMIT 50))`),
);

/** The rentals of the 50 people at most whose email or phone holds that part. */
export function pageOfRentalsFound(db, { emailPart, phonePart, page }) {
  const holding = (part) => part && `%${part.replace(/[\\%_]/g, '\\$&')}%`;
  return rentalsOfPeople(db, ...pageBounds(page), holding(emailPart), holding(phonePart));
}
