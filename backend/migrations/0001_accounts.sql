-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  -- The profile's columns stay null until Profile Setup.
  name text,
  phone text,
  whatsapp boolean,
  gender text CHECK (gender IN ('female', 'male', 'other', 'prefer_not_to_say')),
  role text CHECK (role IN ('passenger', 'driver')),
  vehicle jsonb,
  push_enabled boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT profile_is_whole CHECK (num_nulls(name, phone, whatsapp, gender, role) IN (0, 5)),
  CONSTRAINT drivers_have_vehicles CHECK ((role IS NOT DISTINCT FROM 'driver') = (vehicle IS NOT NULL))
);

CREATE TABLE sessions (
  token_hash text COLLATE "C" PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- One row a request. The hash arrives once the mail is sent, and only the newest such row counts.
CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL,
  code_hash text,
  attempts smallint NOT NULL DEFAULT 0,
  used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (email);

CREATE TABLE passkeys (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  public_key bytea NOT NULL,
  counter bigint NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON passkeys (user_id);

CREATE TABLE passkey_challenges (
  challenge text PRIMARY KEY,
  -- Null for a sign-in, where nobody is known yet.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE push_devices (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_interest text NOT NULL,
  PRIMARY KEY (user_id, device_interest)
);
