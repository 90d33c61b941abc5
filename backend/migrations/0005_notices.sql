-- Up Migration

CREATE TABLE notices (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id bigint GENERATED ALWAYS AS IDENTITY,
  -- No foreign key: a notice stays for its 30 days, even if the ride is erased before.
  ride_id uuid NOT NULL,
  -- The body holds no name. It is read from this person's row for as long as there is one.
  about_id uuid REFERENCES users ON DELETE SET NULL,
  -- For a ride that was found: the alert or the ride of one's own that it was found for.
  trip_id uuid,
  created_at timestamptz NOT NULL,
  -- What is due in one thread goes as one mail.
  mail_thread uuid NOT NULL,
  -- When its mail was meant to go, which spaces the thread's next one.
  mail_slot timestamptz,
  -- When a server may next take it. Null once it is sent or given up.
  mail_due_at timestamptz,
  mail_rank smallint NOT NULL,
  mail_has_failed boolean NOT NULL DEFAULT false,
  read boolean NOT NULL DEFAULT false,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  time_zone text,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX notices_by_thread ON notices (mail_thread, mail_slot);
CREATE INDEX notices_to_mail ON notices (mail_rank, mail_due_at) WHERE mail_due_at IS NOT NULL;
CREATE INDEX notices_by_subject ON notices (about_id) WHERE about_id IS NOT NULL;
CREATE INDEX notices_by_age ON notices (created_at);

ALTER TABLE rides ADD reminders_passed smallint NOT NULL DEFAULT 0;
