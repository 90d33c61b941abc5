-- Up Migration

-- A copy of the ride's ended_at, so that a page of someone's rides is found without the rest.
ALTER TABLE memberships ADD ride_ended_at timestamptz;

ALTER TABLE memberships DISABLE TRIGGER seats_add_up;
UPDATE memberships SET ride_ended_at = ended_at FROM rides WHERE id = ride_id AND ended_at IS NOT NULL;
ALTER TABLE memberships ENABLE TRIGGER seats_add_up;

-- By the id's bytes: given the plain id, a plan made on empty tables reads the whole primary key.
CREATE INDEX memberships_by_end ON memberships (uuid_send(user_id), ride_ended_at);

CREATE FUNCTION copy_ended_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'rides' THEN
    UPDATE memberships SET ride_ended_at = NEW.ended_at WHERE ride_id = NEW.id;
  ELSE
    SELECT ended_at INTO NEW.ride_ended_at FROM rides WHERE id = NEW.ride_id;
  END IF;
  RETURN NEW;
END
$$;

CREATE TRIGGER copy_ended_at AFTER UPDATE OF ended_at ON rides
  FOR EACH ROW WHEN (OLD.ended_at IS DISTINCT FROM NEW.ended_at) EXECUTE FUNCTION copy_ended_at();
CREATE TRIGGER copy_ended_at BEFORE INSERT ON memberships
  FOR EACH ROW EXECUTE FUNCTION copy_ended_at();

DROP INDEX rides_by_driver;
CREATE INDEX rides_by_driver ON rides (driver_id, ended_at) WHERE driver_id IS NOT NULL;

-- Its condition keeps it from statements that name no creator, such as the search.
DROP INDEX rides_by_creator;
CREATE INDEX rides_by_creator ON rides (creator_id, status) WHERE creator_id IS NOT NULL;

CREATE INDEX rides_of_nobody ON rides (ended_at) WHERE creator_id IS NULL AND driver_id IS NULL;

DROP TABLE socket_io_attachments;
