/** Reads the first parameter, which is the JSON of `dateSpans`, as a table. */
export const SPANS =
  'json_to_recordset($1) AS span (date text, zone text, start timestamptz, finish timestamptz)';

const PAYMENT_COLUMNS =
  'beach_id, currency, booking_id, user_id, added_minutes, card_brand, card_last4';

/**
 * Each payment and each refund that moved money within the spans. A refund is negative. OFFSET 0
 * keeps PostgreSQL to the index on `paid_at`, where it would otherwise read every payment.
 */
const MOVEMENTS = `
  SELECT movement.*, span.date, span.zone, beach.name AS beach_name
  FROM ${SPANS}, LATERAL (
    SELECT id, 'payment' AS kind, amount_cents, paid_at, id AS payment_id, ${PAYMENT_COLUMNS}
    FROM payments WHERE paid_at >= span.start AND paid_at < span.finish
    UNION ALL
    SELECT refund.id, 'refund', -refund.amount_cents, refund.paid_at, payment_id, ${PAYMENT_COLUMNS}
    FROM refunds refund JOIN payments payment ON payment.id = payment_id
    WHERE refund.paid_at >= span.start AND refund.paid_at < span.finish
    OFFSET 0
  ) movement
  JOIN beaches beach ON beach.id = movement.beach_id
  WHERE beach.time_zone = span.zone`;

export function sumMovementsByDayAndBeach(db, spans) {
  return db.rows(
    `SELECT currency, date, beach_id, beach_name, sum(amount_cents)::float8 AS amount_cents,
       sum(greatest(amount_cents, 0))::float8 AS paid_cents,
       count(booking_id) FILTER (WHERE kind = 'payment' AND added_minutes IS NULL)::int AS rentals
     FROM (${MOVEMENTS}) movement GROUP BY currency, date, beach_id, beach_name ORDER BY currency`,
    [JSON.stringify(spans)],
  );
}

export function listMovements(db, spans) {
  return db.rows(
    `SELECT movement.*, locker.name AS locker_name, renter.name AS renter_name
     FROM (${MOVEMENTS}) movement
     JOIN users renter ON renter.id = movement.user_id
     LEFT JOIN bookings booking ON booking.id = movement.booking_id
     LEFT JOIN lockers locker ON locker.id = booking.locker_id
     ORDER BY paid_at, kind, movement.id`,
    [JSON.stringify(spans)],
  );
}
