import { DISTANCE_STEPS_PER_METER, EARTH_RADIUS_METERS, MATCH, NEAR } from '@seatfolk/core';

/** A point is a parameter such as `$ride.pickup`, or the stem of two columns such as `r.pickup`. */
function coordinatesOf(point: string): [lat: string, lon: string] {
  const stem = point.startsWith('$') ? `${point}.` : `${point}_`;
  return [`${stem}lat::float8`, `${stem}lon::float8`];
}

/** A test that an index can apply, for a circle that `metersBetween` then tests exactly. */
export function inBox(point: string, box: string): string {
  const [lat, lon] = coordinatesOf(point);
  return `${lat} BETWEEN ${box}.south AND ${box}.north AND ${lon} BETWEEN ${box}.west AND ${box}.east`;
}

// PostgreSQL raises an error where a product underflows, so an angle such as 1e-200 is made 0 first.
const radians = (degrees: string): string => `radians(${degrees} + 1 - 1)`;

/** core's `metersBetween`, for the database. */
export function metersBetween(a: string, b: string): string {
  const [aLat, aLon] = coordinatesOf(a);
  const [bLat, bLon] = coordinatesOf(b);
  return `round(2 * ${EARTH_RADIUS_METERS} * asin(least(1, sqrt(
    sin(${radians(`${bLat} - ${aLat}`)} / 2) ^ 2 +
    cos(${radians(aLat)}) * cos(${radians(bLat)}) * sin(${radians(`${bLon} - ${aLon}`)} / 2) ^ 2
  ))) * ${DISTANCE_STEPS_PER_METER}) / ${DISTANCE_STEPS_PER_METER}`;
}

export function timeBetween(a: string, b: string): string {
  return `greatest(${a} - ${b}::timestamptz, ${b} - ${a})`;
}

/** core's `goesNear`, for a `Course` parameter and the trip in the row `t`. */
export function goesNear(course: string): string {
  return `(
    ${timeBetween('t.depart_at', `${course}.departAt`)} <= interval '${NEAR.minutesApart} minutes'
    AND ${metersBetween('t.pickup', `${course}.pickup`)} <= ${MATCH.pickupMeters}
    AND ${metersBetween('t.destination', `${course}.destination`)} <= least(${NEAR.destinationMeters}, greatest(
      ${MATCH.destinationMeters}, ${metersBetween('t.pickup', 't.destination')} * ${NEAR.shareOfTrip}
    ))
  )`;
}
