-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Lowercase. NULL for an Apple account without a usable address.
  email text UNIQUE,
  password_hash text,
  apple_subject text UNIQUE,
  encrypted_apple_refresh_token text,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('artist', 'diy')),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE password_resets (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_resets (user_id);

CREATE TABLE apple_nonces (
  nonce_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration
DROP TABLE rate_limits, apple_nonces, password_resets, sessions, users;
