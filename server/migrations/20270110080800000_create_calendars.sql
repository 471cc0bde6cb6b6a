-- Up Migration
-- A device chooses its own id. A Google connection gets a new id with each grant.
CREATE TABLE calendar_connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  provider text NOT NULL CHECK (provider IN ('google', 'device')),
  status text NOT NULL CHECK (status IN ('connected', 'revoked')),
  -- Set exactly while a Google connection is connected.
  encrypted_refresh_token text,
  last_synced_at timestamptz,
  UNIQUE (owner_id, id)
);
CREATE UNIQUE INDEX ON calendar_connections (owner_id) WHERE provider = 'google';

CREATE TABLE busy_blocks (
  owner_id uuid NOT NULL,
  connection_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  FOREIGN KEY (owner_id, connection_id) REFERENCES calendar_connections (owner_id, id)
    ON DELETE CASCADE
);
CREATE INDEX ON busy_blocks (owner_id, ends_at);

-- The OAuth flow that a user has started, at most one each.
CREATE TABLE google_authorizations (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  state_hash text NOT NULL,
  code_verifier text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE google_authorizations, busy_blocks, calendar_connections;
