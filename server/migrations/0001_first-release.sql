-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE terms_versions (
  version text PRIMARY KEY,
  sequence int GENERATED ALWAYS AS IDENTITY UNIQUE,
  text text NOT NULL,
  url text,
  published_at timestamptz NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text,
  name text,
  phone text,
  role text NOT NULL DEFAULT 'renter' CHECK (role IN ('renter', 'operator')),
  language text NOT NULL,
  adults int,
  children int,
  terms_version text REFERENCES terms_versions,
  terms_accepted_at timestamptz,
  deletion_requested_at timestamptz
);
CREATE UNIQUE INDEX ON users (email) WHERE deletion_requested_at IS NULL;
CREATE INDEX ON users (deletion_requested_at)
  WHERE deletion_requested_at IS NOT NULL AND email IS NOT NULL;
CREATE INDEX ON users USING gin (email gin_trgm_ops, phone gin_trgm_ops);
CREATE INDEX ON users (role) WHERE role = 'operator';

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  tries_left int NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points int NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE beaches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  time_zone text NOT NULL,
  currency text NOT NULL,
  hourly_rate_cents int NOT NULL,
  opens_at text NOT NULL,
  closes_at text NOT NULL,
  max_distance_m int NOT NULL,
  operator_phone text NOT NULL,
  emergency_phone text NOT NULL,
  flag text NOT NULL DEFAULT 'red' CHECK (flag IN ('green', 'yellow', 'red')),
  flag_updated_at timestamptz NOT NULL,
  -- When the colour last changed. Setting the same colour again only moves flag_updated_at.
  flag_since timestamptz NOT NULL,
  wind_kn int,
  gusts_kn int,
  offshore boolean NOT NULL DEFAULT false
);
CREATE INDEX ON beaches (name);

-- A locker's state is not stored: it follows from these columns and from its active booking.
CREATE TABLE lockers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  beach_id uuid NOT NULL REFERENCES beaches,
  name text NOT NULL,
  code text NOT NULL UNIQUE,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  withdrawn boolean NOT NULL DEFAULT false,
  unsafe_settings text[] NOT NULL DEFAULT '{}',
  in_service boolean GENERATED ALWAYS AS (NOT withdrawn AND unsafe_settings = '{}') STORED,
  relay_secret_hash text NOT NULL UNIQUE,
  -- The one socket that speaks for this locker, on whichever server process holds it.
  connection_id uuid,
  online_since timestamptz,
  last_seen_at timestamptz,
  door_closed boolean,
  door_moved_at timestamptz
);
CREATE INDEX ON lockers (beach_id);
CREATE INDEX ON lockers (beach_id) WHERE NOT in_service OR online_since IS NULL;

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  locker_id uuid NOT NULL REFERENCES lockers,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  -- end_at plus the gap that is kept before the next renter.
  free_at timestamptz NOT NULL,
  adults int NOT NULL,
  children int NOT NULL,
  weight_confirmed boolean NOT NULL CHECK (weight_confirmed),
  price_cents int NOT NULL,
  currency text NOT NULL,
  -- 'held' keeps the slot while the card is charged, and is never shown.
  state text NOT NULL CHECK (
    state IN ('held', 'reserved', 'active', 'returned', 'cancelled', 'no_show', 'refunded_cancel')
  ),
  turned_away boolean NOT NULL DEFAULT false,
  locker_failed boolean NOT NULL DEFAULT false,
  -- Switched away from a locker whose door may have opened unseen.
  left_door_unwatched boolean NOT NULL DEFAULT false,
  first_unlock_at timestamptz,
  last_unlock_at timestamptz,
  door_opened_at timestamptz,
  checked_in_at timestamptz,
  recall_delivered_at timestamptz,
  recall_acknowledged_at timestamptz,
  return_started_at timestamptz,
  closed_at timestamptz,
  end_reason text,
  CONSTRAINT one_renter_at_a_time
    EXCLUDE USING gist (locker_id WITH =, tstzrange(start_at, free_at) WITH &&)
    WHERE (state IN ('held', 'reserved', 'active'))
);
CREATE UNIQUE INDEX one_board_out ON bookings (locker_id) WHERE state = 'active';
CREATE INDEX ON bookings (start_at) WHERE closed_at IS NULL;
CREATE INDEX ON bookings (user_id, closed_at);
CREATE INDEX ON bookings (locker_id, closed_at);

CREATE TABLE payments (
  -- The phone's request id, which is the payment's id at the gateway too.
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  booking_id uuid UNIQUE REFERENCES bookings ON DELETE SET NULL,
  beach_id uuid NOT NULL REFERENCES beaches,
  amount_cents int NOT NULL,
  currency text NOT NULL,
  card_brand text NOT NULL,
  card_last4 text NOT NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'paid', 'declined', 'closed')),
  action_url text,
  created_at timestamptz NOT NULL,
  -- When the hold expires and recovery takes over.
  due_at timestamptz NOT NULL
);
CREATE INDEX ON payments (user_id, created_at);
CREATE INDEX ON payments (created_at);
CREATE INDEX ON payments (due_at) WHERE status = 'pending';

CREATE TABLE refunds (
  id uuid PRIMARY KEY,
  payment_id uuid NOT NULL REFERENCES payments,
  amount_cents int NOT NULL CHECK (amount_cents > 0),
  reason text NOT NULL,
  status text NOT NULL CHECK (status IN ('awaiting_approval', 'pending', 'succeeded', 'rejected')),
  -- The id of the current try. The gateway wants a new one after a failure.
  gateway_id uuid NOT NULL,
  failures int NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  due_at timestamptz NOT NULL
);
CREATE INDEX ON refunds (payment_id);
CREATE INDEX ON refunds (due_at) WHERE status = 'pending';

CREATE TABLE item_checks (
  booking_id uuid NOT NULL REFERENCES bookings,
  stage text NOT NULL CHECK (stage IN ('collect', 'return')),
  board boolean NOT NULL,
  paddle boolean NOT NULL,
  life_jacket boolean NOT NULL,
  dry_bag boolean NOT NULL,
  leash boolean NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (booking_id, stage)
);

CREATE TABLE return_attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  deadline_at timestamptz NOT NULL,
  failed boolean NOT NULL DEFAULT false
);
CREATE INDEX ON return_attempts (booking_id);

CREATE TABLE position_samples (
  booking_id uuid NOT NULL REFERENCES bookings,
  at timestamptz NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  accuracy_m float8 NOT NULL,
  distance_m int NOT NULL,
  PRIMARY KEY (booking_id, at)
);
CREATE INDEX ON position_samples (at);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  booking_id uuid REFERENCES bookings,
  locker_id uuid NOT NULL REFERENCES lockers,
  user_id uuid NOT NULL REFERENCES users,
  category text NOT NULL
    CHECK (category IN ('damage', 'missing_item', 'locker_fault', 'safety', 'other')),
  items text[] NOT NULL,
  text text NOT NULL CHECK (char_length(text) <= 500),
  -- Set when a step of the rental filed the report, which each step does once.
  cause text CHECK (cause IN ('return', 'door_stuck', 'door_not_closed')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved')),
  created_at timestamptz NOT NULL,
  UNIQUE (booking_id, cause, items)
);
CREATE INDEX ON reports ((category <> 'safety'), created_at DESC, id) WHERE status = 'open';
CREATE INDEX ON reports (user_id);

CREATE TABLE report_photos (
  report_id uuid PRIMARY KEY REFERENCES reports,
  jpeg bytea NOT NULL
);

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL,
  -- Names the occasion, so that each is raised once.
  occasion text NOT NULL,
  beach_id uuid NOT NULL REFERENCES beaches,
  locker_id uuid REFERENCES lockers,
  booking_id uuid REFERENCES bookings,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  cleared_at timestamptz,
  UNIQUE (kind, occasion)
);
CREATE INDEX ON alerts (created_at) WHERE cleared_at IS NULL;
CREATE INDEX ON alerts (booking_id);

CREATE TABLE events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL,
  at timestamptz NOT NULL,
  actor_id uuid,
  beach_id uuid,
  locker_id uuid,
  booking_id uuid,
  details jsonb NOT NULL
);
CREATE INDEX ON events (booking_id);
CREATE INDEX ON events (locker_id, id);
CREATE INDEX ON events (beach_id, id) WHERE beach_id IS NOT NULL;

-- The outbox. A row names what to write about, and is deleted once the mail is sent.
CREATE TABLE mails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  about_id uuid NOT NULL,
  tries int NOT NULL DEFAULT 0,
  due_at timestamptz NOT NULL
);
CREATE INDEX ON mails (due_at);
