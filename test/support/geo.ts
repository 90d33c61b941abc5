import type { Place, Point } from '@seatfolk/core';

export const CAMPUS: Place = { label: 'Campus gate', lat: 13.0219, lon: 77.5671, sourceId: 'gate' };
export const AIRPORT: Place = { label: 'Airport', lat: 13.1986, lon: 77.7066, sourceId: 'BLR' };
export const STATION: Place = { label: 'Station', lat: 12.9781, lon: 77.5695, sourceId: 'SBC' };

const EARTH_RADIUS = 6_371_000;
const RADIAN = 180 / Math.PI;

/**
 * The place `meters` away along a great circle, on a compass bearing. It turns a vector, so it shares
 * no formula with the server and stays exact at the poles.
 */
export function moved(from: Point, meters: number, bearing = 0): Place {
  const [lat, lon, angle] = [from.lat / RADIAN, from.lon / RADIAN, meters / EARTH_RADIUS];
  const north = Math.sin(angle) * Math.cos(bearing / RADIAN);
  const east = Math.sin(angle) * Math.sin(bearing / RADIAN);
  const outward = Math.cos(angle) * Math.cos(lat) - north * Math.sin(lat);
  const x = outward * Math.cos(lon) - east * Math.sin(lon);
  const y = outward * Math.sin(lon) + east * Math.cos(lon);
  const z = Math.cos(angle) * Math.sin(lat) + north * Math.cos(lat);
  return {
    label: 'Pin',
    lat: Math.atan2(z, Math.hypot(x, y)) * RADIAN,
    lon: Math.atan2(y, x) * RADIAN,
    sourceId: 'pin',
  };
}
