-- Up Migration

CREATE TABLE breaks (
  booking_id uuid NOT NULL REFERENCES bookings,
  started_at timestamptz NOT NULL,
  ended_at timestamptz
);
CREATE INDEX ON breaks (booking_id);

-- A booking has one payment for its slot, and one more each time that time is added.
ALTER TABLE payments
  DROP CONSTRAINT payments_booking_id_key,
  ADD COLUMN added_minutes int CHECK (added_minutes > 0);
CREATE INDEX ON payments (booking_id);

-- A refund that spans payments is a row for each. They share the id of the first.
ALTER TABLE refunds ADD COLUMN group_id uuid;
UPDATE refunds SET group_id = id;
ALTER TABLE refunds ALTER COLUMN group_id SET NOT NULL;
CREATE INDEX ON refunds (group_id);

-- A rental can be overdue again after time was added, so this key now names the end.
UPDATE alerts
SET dedupe_key = dedupe_key || ' ' || floor(extract(epoch FROM booking.end_at) * 1000)
FROM bookings booking WHERE kind = 'overdue' AND booking.id = booking_id;
