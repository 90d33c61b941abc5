-- Up Migration

-- Everyone who is on a ride already has its numbers, and keeps them.
ALTER TABLE memberships ADD confirmed boolean NOT NULL DEFAULT true;
ALTER TABLE rides ADD driver_confirmed boolean NOT NULL DEFAULT true;

-- A block is two rows, one for each side, so one look-up finds all whom someone is kept from.
CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  other_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_blocker boolean NOT NULL,
  PRIMARY KEY (user_id, other_id, is_blocker)
);
CREATE INDEX blocks_by_other ON blocks (other_id);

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
