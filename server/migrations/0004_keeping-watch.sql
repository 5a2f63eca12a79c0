-- Up Migration

-- The limit that a rental started with.
ALTER TABLE bookings ADD COLUMN max_distance_m int;
UPDATE bookings booking SET max_distance_m = beach.max_distance_m
FROM lockers locker JOIN beaches beach ON beach.id = locker.beach_id
WHERE locker.id = booking.locker_id AND booking.state = 'active';

-- What a rental's phone has told us. It has a row of its own, so that an upload needs no locker's lock.
CREATE TABLE watches (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  -- The state of the range rule, with the newest fix.
  range jsonb NOT NULL,
  trend jsonb,
  exit_count int NOT NULL DEFAULT 0,
  heard_at timestamptz NOT NULL,
  -- Silence is counted from here.
  fix_heard_at timestamptz NOT NULL,
  battery float8,
  distance_control boolean NOT NULL DEFAULT true
);
CREATE INDEX ON watches (heard_at);

INSERT INTO watches (booking_id, range, exit_count, heard_at, fix_heard_at)
SELECT DISTINCT ON (sample.booking_id) sample.booking_id,
  jsonb_build_object(
    'level', CASE WHEN sample.distance_m > booking.max_distance_m THEN 'beyond' ELSE 'inside' END,
    'fix', jsonb_build_object('lat', lat, 'lon', lon, 'accuracyM', accuracy_m,
      'distanceM', distance_m, 'at', floor(extract(epoch FROM at) * 1000)),
    'unconfirmed', NULL,
    'alarmedAt', NULL),
  (SELECT coalesce(max(split_part(dedupe_key, ' ', 2)::int), 0) FROM alerts
   WHERE booking_id = booking.id AND kind = 'out_of_range'),
  at, at
FROM position_samples sample JOIN bookings booking ON booking.id = sample.booking_id
ORDER BY sample.booking_id, at DESC;

CREATE TABLE help_calls (
  booking_id uuid NOT NULL REFERENCES bookings,
  request_id uuid NOT NULL,
  asked_at timestamptz NOT NULL,
  seen_at timestamptz,
  ended_at timestamptz,
  PRIMARY KEY (booking_id, request_id)
);

ALTER TABLE alerts
  -- When an operator said "I'm on it".
  ADD COLUMN acknowledged_at timestamptz,
  ADD COLUMN repeated_at timestamptz;

-- An alert now shows its rental's newest position. The old ones are still in position_samples.
UPDATE alerts SET details = details - 'position';

ALTER TABLE mails ADD COLUMN is_urgent boolean NOT NULL DEFAULT false;
UPDATE mails SET is_urgent = true FROM alerts
WHERE alerts.id = mails.about_id
  AND alerts.kind IN ('recall_silent', 'out_of_range', 'overdue', 'safety_report');

-- The flag turned yellow because nobody had confirmed it.
ALTER TABLE beaches ADD COLUMN flag_lapsed boolean NOT NULL DEFAULT false;

CREATE INDEX ON alerts (locker_id, kind);
