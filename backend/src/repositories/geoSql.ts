import {
  DISTANCE_STEPS_PER_METER,
  EARTH_RADIUS_METERS,
  type Box,
  type Point,
} from '@seatfolk/core';

type RideEnd = 'pickup' | 'destination';

/** The six values that `inBox` and `metersTo` read, starting from their `first` parameter. */
export function circleValues(centre: Point, box: Box): number[] {
  const crossesDateLine = box.west <= -180 || box.east >= 180;
  const [west, east] = crossesDateLine ? [-180, 180] : [box.west, box.east];
  return [centre.lat, centre.lon, box.south, box.north, west, east];
}

export function inBox(end: RideEnd, first: number): string {
  return `r.${end}_lat BETWEEN $${first + 2} AND $${first + 3} AND r.${end}_lon BETWEEN $${first + 4} AND $${first + 5}`;
}

// PostgreSQL raises an error where a product underflows, so an angle such as 1e-200 is made 0 first.
const radians = (degrees: string): string => `radians(${degrees} + 1 - 1)`;

/** core's `metersBetween`, for the database. */
export function metersTo(end: RideEnd, first: number): string {
  const [lat, lon] = [`$${first}::float8`, `$${first + 1}::float8`];
  const [rideLat, rideLon] = [`r.${end}_lat`, `r.${end}_lon`];
  return `round(2 * ${EARTH_RADIUS_METERS} * asin(least(1, sqrt(
    sin(${radians(`${rideLat} - ${lat}`)} / 2) ^ 2 +
    cos(${radians(lat)}) * cos(${radians(rideLat)}) * sin(${radians(`${rideLon} - ${lon}`)} / 2) ^ 2
  ))) * ${DISTANCE_STEPS_PER_METER}) / ${DISTANCE_STEPS_PER_METER}`;
}
