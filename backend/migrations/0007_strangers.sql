-- Up Migration

-- Everyone who is on a ride already has its numbers, and keeps them.
ALTER TABLE memberships ADD confirmed boolean NOT NULL DEFAULT true;
ALTER TABLE rides ADD driver_confirmed boolean NOT NULL DEFAULT true;

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (user_id, blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, user_id);

-- One row for each report of the last day. What it said is only in the operator's mail.
CREATE TABLE reports (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE bans (mailbox_hash text PRIMARY KEY);

CREATE FUNCTION mailbox_of(email text) RETURNS text IMMUTABLE
  RETURN regexp_replace(email, '[+][^@]*@', '@');
CREATE INDEX users_by_mailbox ON users (mailbox_of(email));

-- Both are keyed hashes, and the requester is '' for a call that named none.
ALTER TABLE sign_in_codes
  ADD requester text NOT NULL DEFAULT '',
  ADD network text NOT NULL DEFAULT '';
CREATE INDEX sign_in_codes_by_mailbox ON sign_in_codes (mailbox_of(email));
