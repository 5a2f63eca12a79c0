-- Up Migration

ALTER TABLE bookings
  ADD CONSTRAINT slot_in_order CHECK (start_at < end_at AND end_at <= free_at),
  ADD CONSTRAINT closed_when_ended
    CHECK ((closed_at IS NULL) = (state IN ('held', 'reserved', 'active'))),
  ADD CONSTRAINT reason_when_closed CHECK ((closed_at IS NULL) = (end_reason IS NULL)),
  ADD CONSTRAINT checked_in_when_rented
    CHECK (checked_in_at IS NOT NULL OR state NOT IN ('active', 'returned')),
  ADD CONSTRAINT not_checked_in_before
    CHECK (checked_in_at IS NULL OR state IN ('active', 'returned', 'refunded_cancel'));

ALTER TABLE alerts RENAME COLUMN occasion TO dedupe_key;
ALTER TABLE alerts
  ADD COLUMN report_id uuid REFERENCES reports,
  ADD COLUMN refund_id uuid REFERENCES refunds;

UPDATE alerts SET report_id = dedupe_key::uuid
WHERE kind IN ('safety_report', 'missing_item_report', 'door_fault');
UPDATE alerts SET refund_id = dedupe_key::uuid
WHERE kind IN ('refund_to_approve', 'refund_failing');

-- These keys are an id and a time. The time goes from seconds to milliseconds.
UPDATE alerts
SET dedupe_key = split_part(dedupe_key, ' ', 1) || ' '
  || floor(split_part(dedupe_key, ' ', 2)::numeric * 1000)
WHERE kind IN ('recall_silent', 'door_open', 'locker_offline', 'stale_flag');
