import type { Point } from '../contract/shapes';

export const EARTH_RADIUS_METERS = 6_371_000;

/** Distances are rounded to this many steps a metre, so float noise decides no edge and no tie. */
export const DISTANCE_STEPS_PER_METER = 1e6;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function metersBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(a.lat * RADIANS_PER_DEGREE) *
      Math.cos(b.lat * RADIANS_PER_DEGREE) *
      Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const meters = 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
  return Math.round(meters * DISTANCE_STEPS_PER_METER) / DISTANCE_STEPS_PER_METER;
}

/** `west` and `east` run past ±180 where the box crosses the date line. */
export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** A box that holds every point within `meters` of `centre`. */
export function boxAround(centre: Point, meters: number): Box {
  // The spare metre keeps points on the very edge inside.
  const angle = (meters + 1) / EARTH_RADIUS_METERS;
  const south = Math.max(-90, centre.lat - angle / RADIANS_PER_DEGREE);
  const north = Math.min(90, centre.lat + angle / RADIANS_PER_DEGREE);
  if (south === -90 || north === 90) return { south, north, west: -180, east: 180 };
  const halfWidth =
    Math.asin(Math.min(1, Math.sin(angle) / Math.cos(centre.lat * RADIANS_PER_DEGREE))) /
    RADIANS_PER_DEGREE;
  return { south, north, west: centre.lon - halfWidth, east: centre.lon + halfWidth };
}
