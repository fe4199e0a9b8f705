-- Up Migration

ALTER TABLE quote_consents
  -- The first grant since the previous withdrawal; granted_at is the latest grant.
  ADD COLUMN opted_in_at timestamptz NOT NULL DEFAULT now(),
  ADD COLUMN text_revision integer NOT NULL DEFAULT 1,
  -- Set by a restore from backup, which may have reverted a withdrawal.
  ADD COLUMN is_suspended boolean NOT NULL DEFAULT false;
UPDATE quote_consents SET opted_in_at = granted_at;

-- Null in the requests made under text_revision 1.
ALTER TABLE quote_requests
  ADD COLUMN total_distance_km integer,
  ADD COLUMN removed_trip_count integer;

ALTER TABLE quotes
  ADD COLUMN cover_level text,
  ADD COLUMN excess numeric(7, 2),
  ADD COLUMN annual_premium numeric(8, 2),
  ADD COLUMN reference text,
  ADD COLUMN phone_number text;

-- removedTripCount is the sum over the next two tables. An excluded trip has a row of its own,
-- so that undoing or repeating the exclusion leaves the count correct.
CREATE TABLE quote_excluded_trips (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  trip_id uuid NOT NULL,
  PRIMARY KEY (user_id, trip_id),
  FOREIGN KEY (user_id) REFERENCES quote_consents ON DELETE CASCADE,
  FOREIGN KEY (user_id, trip_id) REFERENCES trips (user_id, id) ON DELETE CASCADE
);

CREATE TABLE quote_deleted_trip_counts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The first day of the UTC month in which the trips started.
  trip_month date NOT NULL,
  trip_count integer NOT NULL,
  PRIMARY KEY (user_id, trip_month),
  FOREIGN KEY (user_id) REFERENCES quote_consents ON DELETE CASCADE
);

-- The trips that are counted (NOT is_excluded) or removed (is_excluded).
CREATE VIEW quote_trips AS
SELECT verification.user_id, verification.trip_id, verification.score, verification.distance_m,
  verification.started_at, verification.ended_at, verification.is_suspicious, trips.is_excluded
FROM trip_verifications AS verification
JOIN trips ON (trips.user_id, trips.id) = (verification.user_id, verification.trip_id)
WHERE verification.status = 'verified' AND NOT trips.has_failed
  AND (NOT trips.is_excluded OR EXISTS (
    SELECT FROM quote_excluded_trips AS excluded_trip
    WHERE (excluded_trip.user_id, excluded_trip.trip_id) = (trips.user_id, trips.id)
  ));

-- Text revision 1 does not mention removedTripCount.
CREATE VIEW removal_counting_consents AS
SELECT user_id, opted_in_at FROM quote_consents WHERE text_revision >= 2 AND NOT is_suspended;

CREATE FUNCTION record_trip_exclusion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT NEW.is_excluded THEN
    DELETE FROM quote_excluded_trips WHERE user_id = NEW.user_id AND trip_id = NEW.id;
  ELSE
    -- A trip that is excluded before its first upload is removed only if it ended after the opt-in.
    INSERT INTO quote_excluded_trips (user_id, trip_id)
    SELECT user_id, NEW.id FROM removal_counting_consents
    WHERE user_id = NEW.user_id AND (TG_OP = 'UPDATE' OR opted_in_at <= NEW.ended_at);
  END IF;
  RETURN NULL;
END;
$$;

CREATE TRIGGER trips_record_inserted_exclusion
  AFTER INSERT ON trips
  FOR EACH ROW WHEN (NEW.is_excluded) EXECUTE FUNCTION record_trip_exclusion();

CREATE TRIGGER trips_record_updated_exclusion
  AFTER UPDATE OF is_excluded ON trips
  FOR EACH ROW WHEN (NEW.is_excluded <> OLD.is_excluded) EXECUTE FUNCTION record_trip_exclusion();

-- The join with users is empty during an account deletion. A deleted trip that overlaps a
-- remaining one is a second recording of the same drive, and is not counted.
CREATE FUNCTION record_trip_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO quote_deleted_trip_counts AS counts (user_id, trip_month, trip_count)
  SELECT trip.user_id, date_trunc('month', trip.started_at AT TIME ZONE 'UTC'), 1
  FROM quote_trips AS trip
  JOIN removal_counting_consents USING (user_id)
  JOIN users ON users.id = trip.user_id
  WHERE trip.user_id = OLD.user_id AND trip.trip_id = OLD.id AND NOT trip.is_suspicious
    AND NOT EXISTS (
      SELECT FROM quote_trips AS other
      WHERE other.user_id = trip.user_id AND other.trip_id <> trip.trip_id
        AND other.started_at > trip.started_at - interval '24 hours'
        AND other.started_at < trip.ended_at AND other.ended_at > trip.started_at
    )
  ON CONFLICT (user_id, trip_month) DO UPDATE SET trip_count = counts.trip_count + 1;
  RETURN OLD;
END;
$$;

CREATE TRIGGER trips_record_deletion
  BEFORE DELETE ON trips
  FOR EACH ROW EXECUTE FUNCTION record_trip_deletion();
