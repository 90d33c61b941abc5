import { boxAround, type Point } from '@seatfolk/core';
import type { MapRegion, Position } from '../device/types';
import { countryView } from '../services/places/countries';

const SMALLEST_SPAN = 0.01;
const LONE_POINT_SPAN = 0.04;
const MARGIN = 1.7;
const WORLD = { lat: 20, lon: 0, span: 120 };

/** Frames the points, or with none the country of the device's locale. */
export function regionAround(candidates: (Point | null)[], country: string | null): MapRegion {
  const points = candidates.filter((point) => point !== null);
  const [first] = points;
  if (!first) {
    const { lat, lon, span } = countryView(country) ?? WORLD;
    return { lat, lon, latSpan: span, lonSpan: span };
  }
  const lats = points.map(({ lat }) => lat);
  // Measured from the first point, so that a route over the date line goes the short way.
  const lons = points.map(({ lon }) => first.lon + wrapLongitude(lon - first.lon));
  const middle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const span = (values: number[]): number =>
    Math.max(
      points.length > 1 ? SMALLEST_SPAN : LONE_POINT_SPAN,
      (Math.max(...values) - Math.min(...values)) * MARGIN,
    );
  return {
    lat: middle(lats),
    lon: wrapLongitude(middle(lons)),
    latSpan: span(lats),
    lonSpan: span(lons),
  };
}

/** Close enough to move the pin to a gate, yet showing all of where the phone may be. */
export function regionOfPosition(position: Position): MapRegion {
  const { south, north, west, east } = boxAround(position, position.accuracyMeters);
  return regionAround(
    [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ],
    null,
  );
}

export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}
