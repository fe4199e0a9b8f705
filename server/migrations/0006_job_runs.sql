-- Up Migration

-- The latest start of each scheduled job, on whichever instance.
CREATE TABLE job_runs (
  job_name text PRIMARY KEY,
  started_at timestamptz NOT NULL
);
