-- Up Migration
CREATE TABLE worker_heartbeats (
  pool_id text PRIMARY KEY,
  recorded_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE worker_heartbeats;
