export const RECORDING_SCHEMA = `
  CREATE TABLE recorder_states (
    user_id TEXT PRIMARY KEY REFERENCES local_users (id) ON DELETE CASCADE,
    state_json TEXT NOT NULL,
    plan_json TEXT
  );

  CREATE TABLE recorder_fixes (
    user_id TEXT NOT NULL REFERENCES local_users (id) ON DELETE CASCADE,
    ts INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    speed_mps REAL,
    bearing_deg REAL,
    PRIMARY KEY (user_id, ts)
  ) WITHOUT ROWID;
`;
