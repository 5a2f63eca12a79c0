-- Up Migration

CREATE EXTENSION IF NOT EXISTS unaccent;

-- For searching and sorting without case, accents or joiners. An index can use it, unlike unaccent.
CREATE FUNCTION fold(text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN lower(unaccent('unaccent', normalize(translate($1, U&'\00AD\200B\200C\200D\FE0F', ''), NFKC)));

ALTER TABLE beaches
  ADD COLUMN request_id uuid UNIQUE,
  -- Rises with each edit.
  ADD COLUMN version int NOT NULL DEFAULT 1,
  ADD COLUMN wind_updated_at timestamptz,
  -- {from, until, reason}. Both dates are the beach's own, and both are closed.
  ADD COLUMN closure jsonb;
UPDATE beaches SET wind_updated_at = flag_updated_at WHERE wind_kn IS NOT NULL OR gusts_kn IS NOT NULL;
DROP INDEX beaches_name_idx;
CREATE INDEX ON beaches (fold(name), id);

ALTER TABLE lockers
  ADD COLUMN request_id uuid UNIQUE,
  ADD COLUMN version int NOT NULL DEFAULT 1,
  ADD COLUMN retired boolean NOT NULL DEFAULT false CHECK (withdrawn OR NOT retired);

ALTER TABLE users ADD COLUMN blocked boolean NOT NULL DEFAULT false;
CREATE INDEX ON users (email);
CREATE INDEX ON users USING gin (fold(name) gin_trgm_ops);

ALTER TABLE bookings
  ADD COLUMN terms_version text,
  -- The operator's reason for cancelling it.
  ADD COLUMN end_note text;
-- Nobody could book without having accepted the newest Terms.
UPDATE bookings booking SET terms_version = (
  SELECT version FROM terms_versions JOIN payments payment ON published_at <= payment.created_at
  WHERE payment.booking_id = booking.id ORDER BY sequence DESC LIMIT 1
);
CREATE INDEX ON bookings (locker_id, start_at);

-- When the money moved.
ALTER TABLE payments ADD COLUMN paid_at timestamptz;
ALTER TABLE refunds ADD COLUMN paid_at timestamptz;
UPDATE payments SET paid_at = created_at WHERE status = 'paid';
UPDATE refunds SET paid_at = approved_at WHERE status = 'succeeded';
CREATE INDEX ON payments (paid_at);
CREATE INDEX ON payments (card_last4);
CREATE INDEX ON refunds (paid_at);

ALTER TABLE reports ADD COLUMN note text NOT NULL DEFAULT '';
CREATE INDEX ON reports (created_at DESC, id) WHERE status = 'resolved';
