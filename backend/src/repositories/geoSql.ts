import {
  boxAround,
  DISTANCE_STEPS_PER_METER,
  EARTH_RADIUS_METERS,
  MATCH,
  NEAR,
  type Course,
  type Point,
} from '@seatfolk/core';

// A point is written as the stem of its two columns or parameters, such as `r.pickup` or `$pickup`.

function pointValues(stem: string, point: Point | undefined): object {
  return { [`${stem}_lat`]: point?.lat, [`${stem}_lon`]: point?.lon };
}

/** The parameters of a point, and those that `inBox` reads. */
export function circleValues(stem: string, centre: Point, meters: number): object {
  const { south, north, west, east } = boxAround(centre, meters);
  const crossesDateLine = west <= -180 || east >= 180;
  return {
    ...pointValues(stem, centre),
    [`${stem}_south`]: south,
    [`${stem}_north`]: north,
    [`${stem}_west`]: crossesDateLine ? -180 : west,
    [`${stem}_east`]: crossesDateLine ? 180 : east,
  };
}

/** A test that an index can apply, for a circle that `metersBetween` then tests exactly. */
export function inBox(point: string, circle: string): string {
  return `${point}_lat BETWEEN ${circle}_south AND ${circle}_north AND ${point}_lon BETWEEN ${circle}_west AND ${circle}_east`;
}

// PostgreSQL raises an error where a product underflows, so an angle such as 1e-200 is made 0 first.
const radians = (degrees: string): string => `radians(${degrees} + 1 - 1)`;

/** core's `metersBetween`, for the database. */
export function metersBetween(a: string, b: string): string {
  const [aLat, aLon] = [`${a}_lat::float8`, `${a}_lon::float8`];
  const [bLat, bLon] = [`${b}_lat::float8`, `${b}_lon::float8`];
  return `round(2 * ${EARTH_RADIUS_METERS} * asin(least(1, sqrt(
    sin(${radians(`${bLat} - ${aLat}`)} / 2) ^ 2 +
    cos(${radians(aLat)}) * cos(${radians(bLat)}) * sin(${radians(`${bLon} - ${aLon}`)} / 2) ^ 2
  ))) * ${DISTANCE_STEPS_PER_METER}) / ${DISTANCE_STEPS_PER_METER}`;
}

export function timeBetween(a: string, b: string): string {
  return `greatest(${a} - ${b}::timestamptz, ${b} - ${a})`;
}

/** The parameters that `goesNear` reads. */
export function courseValues(stem: string, course: Course | null): object {
  return {
    ...pointValues(`${stem}_pickup`, course?.pickup),
    ...pointValues(`${stem}_destination`, course?.destination),
    [`${stem}_time`]: course?.departAt,
  };
}

/** core's `goesNear`, for a course in parameters and the trip in the row `t`. */
export function goesNear(course: string): string {
  return `(
    ${timeBetween('t.depart_at', `${course}_time`)} <= interval '${NEAR.minutesApart} minutes'
    AND ${metersBetween('t.pickup', `${course}_pickup`)} <= ${MATCH.pickupMeters}
    AND ${metersBetween('t.destination', `${course}_destination`)} <= least(${NEAR.destinationMeters}, greatest(
      ${MATCH.destinationMeters}, ${metersBetween('t.pickup', 't.destination')} * ${NEAR.shareOfTrip}
    ))
  )`;
}
