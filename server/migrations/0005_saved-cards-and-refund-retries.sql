-- Up Migration

CREATE TABLE saved_cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  gateway_id text NOT NULL,
  brand text NOT NULL,
  last4 text NOT NULL,
  exp_month int NOT NULL,
  exp_year int NOT NULL,
  saved_at timestamptz NOT NULL,
  UNIQUE (user_id, gateway_id)
);

-- What the gateway still has to forget: one card or, with no gateway_id, the whole customer.
CREATE TABLE card_removals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  gateway_id text,
  due_at timestamptz NOT NULL
);

-- Set only if the renter asked us to remember the card.
ALTER TABLE payments ADD COLUMN card_expiry jsonb;

-- Request ids that were given up before they reached us. They may still arrive.
CREATE TABLE abandoned_requests (
  user_id uuid NOT NULL REFERENCES users,
  request_id uuid NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (user_id, request_id)
);

ALTER TABLE refunds
  ADD COLUMN approved_at timestamptz,
  -- Why the last try did not pay it, and the gateway's own code for that.
  ADD COLUMN problem text CHECK (problem IN ('unreachable', 'refused', 'waiting')),
  ADD COLUMN problem_code text,
  -- Null while only an operator can have it tried again.
  ALTER COLUMN due_at DROP NOT NULL;

UPDATE refunds SET approved_at = created_at WHERE status IN ('pending', 'succeeded');
UPDATE refunds SET due_at = NULL, problem = 'refused' WHERE status = 'pending' AND failures >= 3;
