// When time alone raises an alert, and when an alert has stopped being true.

const occasion = (id, since) => `${id} || ' ' || extract(epoch FROM ${since})`;

const AFLOAT = `bookings b JOIN lockers l ON l.id = b.locker_id AND b.state = 'active'
  JOIN beaches h ON h.id = l.beach_id`;

/** `since` gives, for each state, the time by which it must have begun. */
export function alertsDue(db, since) {
  return db.rows(
    `SELECT * FROM (
       SELECT 'overdue' AS kind, b.id::text AS occasion, h.id AS beach_id, l.id AS locker_id,
         b.id AS booking_id
       FROM ${AFLOAT} WHERE b.end_at <= $1
       UNION ALL
       SELECT 'recall_silent', ${occasion('b.id', 'h.flag_since')}, h.id, l.id, b.id
       FROM ${AFLOAT} WHERE h.flag = 'red' AND h.flag_since <= $2
         AND (b.recall_acknowledged_at >= h.flag_since) IS NOT TRUE
       UNION ALL
       SELECT 'door_open', ${occasion('l.id', 'l.door_moved_at')}, l.beach_id, l.id, b.id
       FROM lockers l LEFT JOIN bookings b ON b.locker_id = l.id AND b.state = 'active'
       WHERE NOT l.door_closed
         AND l.door_moved_at <= CASE WHEN b.id IS NULL THEN $3::timestamptz ELSE $4 END
       UNION ALL
       SELECT 'locker_offline', ${occasion('l.id', 'l.last_seen_at')}, l.beach_id, l.id, NULL
       FROM lockers l WHERE l.online_since IS NULL AND NOT l.withdrawn AND l.last_seen_at <= $5
       UNION ALL
       SELECT 'stale_flag', ${occasion('h.id', 'h.flag_updated_at')}, h.id, NULL, NULL
       FROM beaches h WHERE h.flag = 'green' AND h.flag_updated_at < $6
       UNION ALL
       SELECT 'refund_failing', r.id::text, p.beach_id, NULL, p.booking_id
       FROM refunds r JOIN payments p ON p.id = r.payment_id
       WHERE r.status = 'pending' AND (r.failures >= 3 OR r.created_at <= $7)
     ) due
     WHERE NOT EXISTS (SELECT FROM alerts WHERE kind = due.kind AND occasion = due.occasion)`,
    [
      since.overdue,
      since.recalled,
      since.doorOpenUnattended,
      since.doorOpenInRental,
      since.offline,
      since.flagSet,
      since.refundOwed,
    ],
  );
}

export function clearSettledAlerts(db, now) {
  const booking = (condition) => `(SELECT ${condition} FROM bookings b WHERE b.id = a.booking_id)`;
  const locker = (condition) => `(SELECT ${condition} FROM lockers l WHERE l.id = a.locker_id)`;
  const statusIn = (table) => `(SELECT status FROM ${table} WHERE id = a.occasion::uuid)`;
  return db.rows(
    `UPDATE alerts a SET cleared_at = $1 FROM beaches h
     WHERE h.id = a.beach_id AND a.cleared_at IS NULL AND CASE
       WHEN a.kind IN ('overdue', 'out_of_range', 'renter_locked_out')
         THEN ${booking('b.closed_at >= a.created_at')}
       WHEN a.kind = 'unlock_unconfirmed'
         THEN ${booking('b.checked_in_at IS NOT NULL AND b.locker_id = a.locker_id')}
       WHEN a.kind = 'recall_silent' THEN h.flag <> 'red'
         OR ${booking(`b.state <> 'active' OR b.recall_acknowledged_at >= h.flag_since`)}
       WHEN a.kind IN ('safety_report', 'missing_item_report', 'door_fault')
         THEN ${statusIn('reports')} = 'resolved'
       WHEN a.kind = 'refund_to_approve' THEN ${statusIn('refunds')} <> 'awaiting_approval'
       WHEN a.kind = 'refund_failing' THEN ${statusIn('refunds')} = 'succeeded'
       WHEN a.kind = 'door_open' THEN ${locker('l.door_closed')}
       WHEN a.kind = 'locker_offline' THEN ${locker('l.online_since IS NOT NULL')}
       WHEN a.kind = 'unsafe_relay' THEN ${locker(`l.unsafe_settings = '{}'`)}
       WHEN a.kind = 'stale_flag' THEN h.flag_updated_at >= a.created_at
     END
     RETURNING a.id`,
    [now],
  );
}
