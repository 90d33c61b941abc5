-- Up Migration

-- A GiST index gives its rows nearest first, and without an extension it does so only for points.
-- So each thing that a search narrows or ranks by is made a point.

-- On the diagonal, since the index groups points by the area between them.
CREATE FUNCTION number_point(number float8) RETURNS point IMMUTABLE
  RETURN point(1, 1) * point(number, 0);

CREATE FUNCTION time_point(at timestamptz) RETURNS point IMMUTABLE
  RETURN number_point(round(date_part('epoch', at - timestamptz 'epoch') * 1000));

-- It keeps together the rides of one list and one hour.
CREATE FUNCTION hour_point(status ride_status, at timestamptz) RETURNS point IMMUTABLE
  RETURN number_point((status = 'open')::int * 100000000 + floor(date_part('epoch', at - timestamptz 'epoch') / 3600));

-- Moved off zero, where the area between two points such as 1e-200 would underflow.
CREATE FUNCTION degree_point(lat float8, lon float8) RETURNS point IMMUTABLE
  RETURN point(lon + 180, lat + 90);

-- Stereographic, so the scale around any place is the same in all directions.
CREATE FUNCTION map_point(lat float8, lon float8) RETURNS point IMMUTABLE
  RETURN point(cosd(lon + 180), sind(lon + 180)) * point(tan(radians(90 - lat) / 2), 0);

CREATE FUNCTION id_point(id uuid) RETURNS point IMMUTABLE
  RETURN number_point(('x' || left(id::text, 8))::bit(32)::bigint);

-- IS TRUE keeps it from statements that are written for rides_search.
CREATE INDEX rides_ranked ON rides USING gist (
  hour_point(status, depart_at),
  map_point(destination_lat, destination_lon), time_point(depart_at), id_point(id),
  degree_point(destination_lat, destination_lon), degree_point(pickup_lat, pickup_lon)
) WHERE (status IN ('open', 'driver_assigned')) IS TRUE;
