-- Up Migration

CREATE TABLE unlocks (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  locker_id uuid NOT NULL REFERENCES lockers,
  booking_id uuid REFERENCES bookings,
  asked_by uuid NOT NULL REFERENCES users,
  purpose text NOT NULL CHECK (purpose IN ('check_in', 'reopen', 'break', 'return', 'operator')),
  sent_at timestamptz NOT NULL,
  answered_at timestamptz,
  opened_at timestamptz,
  shut_at timestamptz CHECK (shut_at IS NULL OR opened_at IS NOT NULL),
  -- When the renter said that the door was open, though its contact did not.
  said_open_at timestamptz,
  -- Someone has waited for the door for as long as an unlock can be in flight.
  waited_out boolean NOT NULL DEFAULT false,
  -- The renter may have got in without the relay seeing it.
  in_doubt boolean NOT NULL DEFAULT false,
  CHECK ((booking_id IS NULL) = (purpose = 'operator'))
);
CREATE INDEX ON unlocks (locker_id, id);
CREATE INDEX ON unlocks (booking_id);

-- A booking kept the times of its first and last unlock. Each becomes a row.
WITH old AS (
  SELECT booking.*,
    booking.last_unlock_at > booking.first_unlock_at
      OR booking.return_started_at IS NOT NULL AS has_second,
    booking.state = 'active' AND locker.door_closed IS FALSE AS stands_open,
    booking.left_door_unwatched
      OR EXISTS (SELECT FROM item_checks WHERE booking_id = booking.id)
      OR (locker.online_since <= booking.first_unlock_at AND locker.door_closed) IS NOT TRUE
      AS in_doubt
  FROM bookings booking JOIN lockers locker ON locker.id = booking.locker_id
)
INSERT INTO unlocks (locker_id, booking_id, asked_by, purpose, sent_at, answered_at, opened_at,
  shut_at, in_doubt)
SELECT locker_id, id, user_id, 'check_in' AS purpose, first_unlock_at AS sent_at, checked_in_at,
  door_opened_at, CASE WHEN has_second OR NOT stands_open THEN door_opened_at END, in_doubt
FROM old WHERE first_unlock_at IS NOT NULL
UNION ALL
SELECT locker_id, id, user_id,
  CASE
    WHEN checked_in_at IS NULL THEN 'check_in'
    WHEN return_started_at IS NOT NULL THEN 'return'
    ELSE 'reopen'
  END,
  last_unlock_at, return_started_at, CASE WHEN stands_open THEN last_unlock_at END, NULL, in_doubt
FROM old WHERE has_second AND last_unlock_at IS NOT NULL
UNION ALL
SELECT event.locker_id, old.id, old.user_id, 'check_in', event.at, NULL, NULL, NULL, true
FROM old JOIN events event ON event.booking_id = old.id AND event.kind = 'switched'
WHERE old.left_door_unwatched
ORDER BY sent_at, purpose;

ALTER TABLE bookings
  ADD COLUMN phase text
    CHECK (phase IN ('opening', 'collecting', 'out', 'stowing', 'break', 'returning')),
  -- When the renter was told that the last renter's board is late, and when it came back.
  ADD COLUMN board_late_at timestamptz,
  ADD COLUMN board_back_at timestamptz;

UPDATE bookings SET phase = CASE
    WHEN return_started_at IS NOT NULL THEN 'returning'
    WHEN door_opened_at IS NOT NULL THEN 'out'
    ELSE 'opening'
  END
WHERE state = 'active';

ALTER TABLE bookings
  ADD CONSTRAINT phase_when_active CHECK ((phase IS NOT NULL) = (state = 'active')),
  DROP COLUMN left_door_unwatched,
  DROP COLUMN first_unlock_at,
  DROP COLUMN last_unlock_at,
  DROP COLUMN door_opened_at,
  DROP COLUMN return_started_at;

-- When an unlock last went unanswered. The door opening clears it.
ALTER TABLE lockers ADD COLUMN unanswered_at timestamptz;

ALTER TABLE reports
  -- Those of `items` that are missing. The others are damaged.
  ADD COLUMN missing text[] NOT NULL DEFAULT '{}',
  ADD COLUMN safe_to_use boolean,
  -- When the report first said that nobody can go out with this kit.
  ADD COLUMN unusable_since timestamptz,
  DROP CONSTRAINT reports_booking_id_cause_items_key,
  DROP CONSTRAINT reports_cause_check,
  ADD CHECK (cause IN ('return', 'door_stuck', 'door_not_closed', 'door_never_opened'));
CREATE INDEX ON reports (booking_id);

UPDATE reports SET missing = items WHERE category = 'missing_item';
UPDATE reports SET unusable_since = created_at WHERE items && '{board,paddle,lifeJacket,leash}';

-- One row: when any server process last reached the database.
CREATE TABLE heartbeat (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  at timestamptz NOT NULL
);
INSERT INTO heartbeat (at)
SELECT max(last_seen_at) FROM lockers HAVING max(last_seen_at) IS NOT NULL;

-- Times when a locker was offline or, with no locker, the whole service was down.
CREATE TABLE outages (
  locker_id uuid REFERENCES lockers,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL
);
CREATE INDEX ON outages (locker_id, ended_at);
