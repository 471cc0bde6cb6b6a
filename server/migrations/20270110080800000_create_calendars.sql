-- Up Migration
CREATE TABLE calendar_connections (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  provider text NOT NULL CHECK (provider IN ('google', 'device')),
  status text NOT NULL CHECK (status IN ('connected', 'revoked')),
  encrypted_refresh_token text,
  last_synced_at timestamptz,
  UNIQUE (owner_id, id)
);

CREATE TABLE busy_blocks (
  owner_id uuid NOT NULL,
  connection_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  FOREIGN KEY (owner_id, connection_id) REFERENCES calendar_connections (owner_id, id)
    ON DELETE CASCADE
);
CREATE INDEX ON busy_blocks (owner_id, ends_at);

-- Down Migration
DROP TABLE busy_blocks, calendar_connections;
