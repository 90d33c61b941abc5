import type { Box, Point } from '@seatfolk/core';
import ngeohash from 'ngeohash';

/** Cells about 5 km and 150 km across: each is a little wider than the circle searched in it. */
export const DESTINATION_PRECISION = 5;
export const PICKUP_PRECISION = 3;

// Cells narrow towards a pole until a small circle spans thousands, so the caps use the largest.
const POLAR_LATITUDE = 85;
const POLAR_PRECISION = 1;

export function cellOf({ lat, lon }: Point, precision: number): string {
  return ngeohash.encode(lat, lon, Math.abs(lat) > POLAR_LATITUDE ? POLAR_PRECISION : precision);
}

function longitudeSpans({ west, east }: Box): [number, number][] {
  if (west <= -180 && east >= 180) return [[-180, 180]];
  if (west <= -180)
    return [
      [west + 360, 180],
      [-180, east],
    ];
  if (east >= 180)
    return [
      [west, 180],
      [-180, east - 360],
    ];
  return [[west, east]];
}

/** Every value that `cellOf` can give for a point in the box. */
export function cellsIn(box: Box, precision: number): string[] {
  const reachesCap = box.north > POLAR_LATITUDE || box.south < -POLAR_LATITUDE;
  const south = Math.max(box.south, -POLAR_LATITUDE);
  const north = Math.min(box.north, POLAR_LATITUDE);
  const cells = longitudeSpans(box).flatMap(([west, east]) => [
    ...(south <= north ? ngeohash.bboxes(south, west, north, east, precision) : []),
    ...(reachesCap ? ngeohash.bboxes(box.south, west, box.north, east, POLAR_PRECISION) : []),
  ]);
  return [...new Set(cells)];
}
