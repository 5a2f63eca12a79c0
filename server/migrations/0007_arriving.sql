-- Up Migration

ALTER TABLE beaches ADD COLUMN notes text NOT NULL DEFAULT '';
-- A line on where the locker stands.
ALTER TABLE lockers ADD COLUMN spot text NOT NULL DEFAULT '';
ALTER TABLE bookings ADD COLUMN jackets_confirmed boolean NOT NULL DEFAULT false;

ALTER TABLE users
  ADD COLUMN lesson_seen_at timestamptz,
  ADD COLUMN signed_in_at timestamptz;
UPDATE users SET signed_in_at =
  coalesce((SELECT max(expires_at) - interval '30 days' FROM sessions WHERE user_id = users.id), now());
CREATE INDEX ON users (signed_in_at) WHERE name IS NULL AND email IS NOT NULL;
