/**
 * Every table of a user's data references `local_users` with a cascade. Deleting that
 * row erases the user, and makes a write that was still in flight fail.
 */
export const ACCOUNT_SCHEMA = `
  CREATE TABLE local_users (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL
  );

  CREATE TABLE active_session (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    user_id TEXT NOT NULL REFERENCES local_users (id) ON DELETE CASCADE,
    is_expired INTEGER NOT NULL
  );

  CREATE TABLE user_values (
    user_id TEXT NOT NULL REFERENCES local_users (id) ON DELETE CASCADE,
    key TEXT NOT NULL,
    value_json TEXT NOT NULL,
    PRIMARY KEY (user_id, key)
  );
`;
