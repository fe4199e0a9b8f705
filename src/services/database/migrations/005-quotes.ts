export const QUOTE_SCHEMA = `
  CREATE TABLE quote_states (
    user_id TEXT NOT NULL PRIMARY KEY REFERENCES local_users (id) ON DELETE CASCADE,
    consent_json TEXT,
    draft_json TEXT,
    is_withdrawal_pending INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE quote_requests (
    user_id TEXT NOT NULL REFERENCES local_users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    is_acknowledged INTEGER NOT NULL,
    request_json TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  );
`;
