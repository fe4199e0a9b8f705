-- Up Migration

-- A row exists while the user's consent stands.
CREATE TABLE quote_consents (
  user_id uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  consent_version text NOT NULL,
  granted_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE quote_consent_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  action text NOT NULL CHECK (action IN ('granted', 'withdrawn')),
  consent_version text NOT NULL,
  -- The insurers that a grant named; empty for a withdrawal.
  insurer_labels text[] NOT NULL DEFAULT '{}',
  recorded_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX quote_consent_events_user_id_idx ON quote_consent_events (user_id);

CREATE TABLE quote_requests (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  postcode text NOT NULL,
  vehicle_year smallint NOT NULL,
  vehicle_make text NOT NULL,
  vehicle_model text NOT NULL,
  birth_date date NOT NULL,
  avg_score smallint NOT NULL CHECK (avg_score BETWEEN 0 AND 100),
  trip_count integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- A request cannot exist without consent, nor outlive it.
  FOREIGN KEY (user_id) REFERENCES quote_consents (user_id) ON DELETE CASCADE
);

CREATE INDEX quote_requests_user_id_idx ON quote_requests (user_id, created_at DESC);

-- Committed before the insurer is called, so every possible recipient is on record.
CREATE TABLE insurer_submissions (
  request_id uuid NOT NULL REFERENCES quote_requests (id) ON DELETE CASCADE,
  insurer_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  insurer_label text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'quoted', 'declined', 'failed')),
  attempt_count integer NOT NULL DEFAULT 1,
  -- The call has ended by this time. A row still pending then counts as failed.
  lease_expires_at timestamptz NOT NULL,
  PRIMARY KEY (request_id, insurer_id)
);

CREATE INDEX insurer_submissions_user_id_idx ON insurer_submissions (user_id);

CREATE TABLE quotes (
  request_id uuid NOT NULL,
  insurer_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  monthly_premium numeric(7, 2) NOT NULL CHECK (monthly_premium > 0),
  currency text NOT NULL CHECK (currency IN ('USD', 'GBP')),
  expires_at date NOT NULL,
  offer_url text,
  PRIMARY KEY (request_id, insurer_id),
  FOREIGN KEY (request_id, insurer_id)
    REFERENCES insurer_submissions (request_id, insurer_id) ON DELETE CASCADE
);

CREATE INDEX quotes_user_id_idx ON quotes (user_id);

-- The per-user rate limit. It survives withdrawal, which would otherwise reset it.
CREATE TABLE insurer_call_counts (
  user_id uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  utc_date date NOT NULL,
  call_count integer NOT NULL
);

-- The outbox holds no personal data and no foreign key: it outlives the account.
CREATE TABLE erasure_notices (
  request_id uuid NOT NULL,
  insurer_id text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL,
  PRIMARY KEY (request_id, insurer_id)
);

CREATE INDEX erasure_notices_due_idx ON erasure_notices (insurer_id, next_attempt_at);

-- A trigger covers every path that deletes a submission: withdrawal, account
-- deletion and an operator's SQL. The notice for a call in flight waits for
-- its lease, so that it cannot overtake the data that it erases.
CREATE FUNCTION queue_erasure_notice() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO erasure_notices (request_id, insurer_id, next_attempt_at)
  VALUES (
    OLD.request_id,
    OLD.insurer_id,
    CASE WHEN OLD.status = 'pending' THEN OLD.lease_expires_at ELSE now() END
  )
  ON CONFLICT (request_id, insurer_id)
    DO UPDATE SET next_attempt_at = excluded.next_attempt_at;
  RETURN NULL;
END;
$$;

CREATE TRIGGER insurer_submissions_queue_erasure
  AFTER DELETE ON insurer_submissions
  FOR EACH ROW EXECUTE FUNCTION queue_erasure_notice();
