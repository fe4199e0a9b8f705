-- Up Migration

-- The values that the server derives from a trip's track. A row with a due_at is queued.
CREATE TABLE trip_verifications (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  trip_id uuid NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),

  status text NOT NULL DEFAULT 'pending' CHECK (status IN (
    'pending', 'verified', 'unscored',
    'implausibleTimes', 'implausibleSpeed', 'sparsePoints', 'offRoad'
  )),
  score smallint CHECK (score BETWEEN 0 AND 100),
  distance_m integer,
  started_at timestamptz,
  ended_at timestamptz,
  -- True when the app excludes the trip automatically or asks whether it was a drive.
  is_suspicious boolean NOT NULL DEFAULT false,

  -- The inputs of the result. bounds is null when the track was not scored.
  bounds box,
  dataset_key text,
  road_key text,
  scoring_version integer,

  due_at timestamptz DEFAULT now(),
  -- 0 for a new upload, so that it precedes every backlog.
  priority smallint NOT NULL DEFAULT 0,
  attempt_count integer NOT NULL DEFAULT 0,

  PRIMARY KEY (user_id, trip_id),
  FOREIGN KEY (user_id, trip_id) REFERENCES trips (user_id, id) ON DELETE CASCADE
);
CREATE INDEX trip_verifications_queue_idx ON trip_verifications (priority, due_at)
  WHERE due_at IS NOT NULL;
CREATE INDEX trip_verifications_start_idx ON trip_verifications (user_id, started_at);

INSERT INTO trip_verifications (user_id, trip_id, score, priority)
SELECT user_id, id, verified_score, CASE WHEN granted_at IS NULL THEN 2 ELSE 1 END
FROM trips LEFT JOIN quote_consents USING (user_id);

ALTER TABLE trips
  DROP COLUMN track_period,
  DROP COLUMN verified_score,
  DROP COLUMN dataset_fingerprint;

CREATE FUNCTION queue_trip_verification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO trip_verifications (user_id, trip_id) VALUES (NEW.user_id, NEW.id);
  RETURN NULL;
END;
$$;

CREATE TRIGGER trips_queue_verification
  AFTER INSERT ON trips
  FOR EACH ROW EXECUTE FUNCTION queue_trip_verification();
