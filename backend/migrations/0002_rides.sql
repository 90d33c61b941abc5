-- Up Migration

CREATE TYPE ride_status AS ENUM (
  'open', 'full', 'driver_assigned', 'in_progress', 'completed', 'cancelled'
);
CREATE TYPE membership_state AS ENUM ('joined', 'left', 'removed');

CREATE TABLE rides (
  id uuid PRIMARY KEY,
  -- Null once the creator has deleted their account.
  creator_id uuid REFERENCES users,
  depart_at timestamptz NOT NULL,
  pickup_lat double precision NOT NULL,
  pickup_lon double precision NOT NULL,
  destination_lat double precision NOT NULL,
  destination_lon double precision NOT NULL,
  status ride_status NOT NULL,
  car_size smallint NOT NULL CHECK (car_size IN (5, 7)),
  seats_taken smallint NOT NULL,
  needs_driver boolean NOT NULL,
  girls_only boolean NOT NULL DEFAULT false,
  others_ever_joined boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  ended_at timestamptz,
  driver_id uuid REFERENCES users,
  -- Copied when the ride ends, so that History outlives a change of car.
  served_vehicle jsonb,
  pickup_geohash text COLLATE "C" NOT NULL,
  dest_geohash text COLLATE "C" NOT NULL,
  pickup_label text NOT NULL,
  pickup_source_id text NOT NULL,
  destination_label text NOT NULL,
  destination_source_id text NOT NULL,
  note text NOT NULL DEFAULT '',
  CONSTRAINT seats_within_capacity CHECK (seats_taken BETWEEN 0 AND car_size - needs_driver::int),
  CONSTRAINT waiting_status_is_true CHECK (
    status IN ('in_progress', 'completed', 'cancelled')
    OR creator_id IS NOT NULL AND (needs_driver OR driver_id IS NULL) AND status = CASE
      WHEN driver_id IS NOT NULL THEN 'driver_assigned'::ride_status
      WHEN seats_taken < car_size - needs_driver::int THEN 'open'
      ELSE 'full'
    END
  )
-- Spare room in each page lets a join update its ride without touching the indexes.
) WITH (fillfactor = 85);

-- The coordinates are in the keys so that far-off rides are dropped without reading their rows.
CREATE INDEX rides_search
  ON rides (dest_geohash, depart_at, pickup_lat, pickup_lon, destination_lat, destination_lon)
  WHERE status IN ('open', 'driver_assigned');
CREATE INDEX rides_wanting_driver
  ON rides (pickup_geohash, depart_at, id, pickup_lat, pickup_lon, car_size)
  WHERE needs_driver AND status IN ('open', 'full');
-- Not by status: a search planned while the table is small would then prefer it to rides_search.
CREATE INDEX rides_not_ended ON rides (depart_at, id) WHERE ended_at IS NULL;
CREATE INDEX rides_by_creator ON rides (creator_id, status);
CREATE INDEX rides_by_driver ON rides (driver_id, depart_at, id) WHERE driver_id IS NOT NULL;
CREATE UNIQUE INDEX one_held_ride_per_driver ON rides (driver_id)
  WHERE status IN ('driver_assigned', 'in_progress');

CREATE TABLE memberships (
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  joined_at timestamptz NOT NULL DEFAULT now(),
  state membership_state NOT NULL,
  party_size smallint NOT NULL,
  is_creator boolean NOT NULL DEFAULT false,
  left_at timestamptz,
  PRIMARY KEY (ride_id, user_id),
  -- A removed driver never held a seat.
  CONSTRAINT party_has_people CHECK (party_size >= 1 OR party_size = 0 AND state = 'removed')
);
CREATE INDEX memberships_by_user ON memberships (user_id);

-- One row for each join and accept of the last day: each of them shows phone numbers.
CREATE TABLE contact_reveals (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  revealed_at timestamptz NOT NULL
);
CREATE INDEX ON contact_reveals (user_id, revealed_at);

CREATE FUNCTION check_seat_count() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  touched uuid[];
  ride uuid;
BEGIN
  IF TG_OP = 'TRUNCATE' THEN
    touched := ARRAY(SELECT id FROM rides WHERE seats_taken > 0 LIMIT 1);
  ELSIF TG_TABLE_NAME = 'rides' THEN
    touched := ARRAY[NEW.id];
  ELSE
    touched := array_remove(ARRAY[NEW.ride_id, nullif(OLD.ride_id, NEW.ride_id)], NULL);
  END IF;

  FOREACH ride IN ARRAY touched LOOP
    PERFORM FROM rides WHERE id = ride AND seats_taken <> (
      SELECT coalesce(sum(party_size), 0) FROM memberships WHERE ride_id = ride AND state = 'joined'
    );
    IF FOUND THEN
      RAISE check_violation USING
        MESSAGE = format('seats_taken of ride %s differs from its joined parties', ride),
        CONSTRAINT = 'seats_add_up';
    END IF;
  END LOOP;
  RETURN NULL;
END
$$;

CREATE CONSTRAINT TRIGGER seats_add_up AFTER INSERT OR UPDATE OF seats_taken ON rides
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_seat_count();
CREATE CONSTRAINT TRIGGER seats_add_up AFTER INSERT OR UPDATE OR DELETE ON memberships
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_seat_count();
CREATE TRIGGER seats_add_up_after_truncate AFTER TRUNCATE ON memberships
  EXECUTE FUNCTION check_seat_count();
