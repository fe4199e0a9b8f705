-- Up Migration

-- A refresh token has the generation of its predecessor plus 1, so the highest generation of a
-- session shows which of its tokens have a successor that was used.
ALTER TABLE refresh_tokens ADD COLUMN generation integer NOT NULL DEFAULT 1;
UPDATE refresh_tokens SET generation = ranked.generation
FROM (
  SELECT token_hash, dense_rank() OVER (PARTITION BY session_id ORDER BY rotated_at NULLS LAST) AS generation
  FROM refresh_tokens
) AS ranked
WHERE ranked.token_hash = refresh_tokens.token_hash;
ALTER TABLE refresh_tokens DROP COLUMN rotated_at;

-- A revoked session is retained until expires_at, so that its device can still detect an account deletion.
ALTER TABLE sessions ADD COLUMN is_revoked boolean NOT NULL DEFAULT false;

-- The hashes of the credentials of deleted accounts, without any reference to the account.
CREATE TABLE deleted_credentials (
  credential_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- A trigger also covers an operator's DELETE statement.
CREATE FUNCTION retain_refresh_token_hashes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_credentials (credential_hash, expires_at)
  SELECT token_hash, expires_at FROM refresh_tokens JOIN sessions ON sessions.id = session_id
  WHERE sessions.user_id = OLD.id;
  RETURN OLD;
END;
$$;

CREATE TRIGGER users_retain_refresh_token_hashes
  BEFORE DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION retain_refresh_token_hashes();

-- key_hash is an HMAC of the action and its subject, such as an email that has no account.
CREATE TABLE attempt_counts (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  window_ends_at timestamptz NOT NULL
);

-- address_hash is an HMAC of the user id and of an IP address from which the user authenticated.
CREATE TABLE known_addresses (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  address_hash bytea NOT NULL,
  last_seen_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, address_hash)
);

-- One row for each run of the finish-restore command.
CREATE TABLE database_restores (restored_at timestamptz PRIMARY KEY DEFAULT now());
