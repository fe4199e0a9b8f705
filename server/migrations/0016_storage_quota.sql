-- Up Migration

-- The sum of size_bytes over the user's trips and planned routes, plus a fixed overhead per row.
ALTER TABLE users ADD COLUMN storage_bytes bigint NOT NULL DEFAULT 0;

-- The trigger argument is the overhead in bytes. A tombstone has no size_bytes.
CREATE FUNCTION update_storage_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added_bytes bigint := TG_ARGV[0]::integer * CASE TG_OP WHEN 'INSERT' THEN 1 WHEN 'DELETE' THEN -1 ELSE 0 END;
BEGIN
  IF TG_TABLE_NAME <> 'tombstones' THEN
    added_bytes := added_bytes + coalesce(NEW.size_bytes, 0) - coalesce(OLD.size_bytes, 0);
  END IF;
  UPDATE users SET storage_bytes = storage_bytes + added_bytes WHERE id = coalesce(NEW.user_id, OLD.user_id);
  RETURN NULL;
END;
$$;

-- pg_trigger_depth() is above 0 in the cascade of an account deletion, which needs no accounting.
CREATE TRIGGER trips_update_storage_bytes
  AFTER INSERT OR DELETE OR UPDATE OF analysis ON trips
  FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION update_storage_bytes(4096);

CREATE TRIGGER planned_routes_update_storage_bytes
  AFTER INSERT OR DELETE ON planned_routes
  FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION update_storage_bytes(4096);

CREATE TRIGGER tombstones_update_storage_bytes
  AFTER INSERT ON tombstones
  FOR EACH ROW EXECUTE FUNCTION update_storage_bytes(256);

UPDATE users SET storage_bytes =
  (SELECT coalesce(sum(size_bytes + 4096), 0) FROM trips WHERE user_id = users.id) +
  (SELECT coalesce(sum(size_bytes + 4096), 0) FROM planned_routes WHERE user_id = users.id) +
  (SELECT 256 * count(*) FROM tombstones WHERE user_id = users.id);
