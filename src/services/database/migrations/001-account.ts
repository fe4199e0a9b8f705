export const ACCOUNT_SCHEMA = `
  CREATE TABLE active_account (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    account_id TEXT NOT NULL,
    email TEXT NOT NULL,
    is_expired INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE user_values (
    user_id TEXT NOT NULL,
    key TEXT NOT NULL,
    value_json TEXT NOT NULL,
    PRIMARY KEY (user_id, key)
  );
`;
