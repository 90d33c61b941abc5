-- Up Migration

-- The columns are named as those of rides, so one condition compares either with a trip.
CREATE TABLE alerts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  depart_at timestamptz NOT NULL,
  pickup_lat double precision NOT NULL,
  pickup_lon double precision NOT NULL,
  destination_lat double precision NOT NULL,
  destination_lon double precision NOT NULL,
  seats smallint NOT NULL,
  dest_geohash text COLLATE "C" NOT NULL,
  pickup_label text NOT NULL,
  pickup_source_id text NOT NULL,
  destination_label text NOT NULL,
  destination_source_id text NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX alerts_search ON alerts (dest_geohash, depart_at, pickup_lat, pickup_lon);

-- Rides that the people who are looking have yet to hear of.
CREATE TABLE ride_offers (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  ride_id uuid NOT NULL,
  -- What the ride had for them before the change. Null for a new ride.
  before jsonb,
  leaver_id uuid REFERENCES users ON DELETE SET NULL
);
