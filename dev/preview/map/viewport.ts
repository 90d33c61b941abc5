import { EARTH_RADIUS_METERS, type Point } from '@seatfolk/core';
import type { MapRegion } from '@seatfolk/mobile-app/device/types';
import { wrapLongitude } from '@seatfolk/mobile-app/utils/mapRegion';

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

/** A flat view around a centre. `zoom` is pixels to a degree of latitude. */
export interface Viewport extends Point, Size {
  zoom: number;
}

const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));
const narrowing = (lat: number): number => Math.max(0.05, Math.cos((lat * Math.PI) / 180));

export function fitting({ lat, lon, latSpan, lonSpan }: MapRegion, size: Size): Viewport {
  return {
    lat,
    lon,
    ...size,
    zoom: Math.min(size.height / latSpan, size.width / (lonSpan * narrowing(lat))),
  };
}

export function toPixel(view: Viewport, { lat, lon }: Point): Pixel {
  return {
    x: view.width / 2 + wrapLongitude(lon - view.lon) * view.zoom * narrowing(view.lat),
    y: view.height / 2 - (lat - view.lat) * view.zoom,
  };
}

export function toPoint(view: Viewport, { x, y }: Pixel): Point {
  return {
    lat: clamp(view.lat - (y - view.height / 2) / view.zoom, -90, 90),
    lon: wrapLongitude(view.lon + (x - view.width / 2) / (view.zoom * narrowing(view.lat))),
  };
}

export function panned(view: Viewport, by: Pixel): Viewport {
  return { ...view, ...toPoint(view, { x: view.width / 2 - by.x, y: view.height / 2 - by.y }) };
}

/** Keeps the place under `anchor` where it is. */
export function zoomed(
  view: Viewport,
  factor: number,
  anchor: Pixel = { x: view.width / 2, y: view.height / 2 },
): Viewport {
  const closer = { ...view, zoom: clamp(view.zoom * factor, 1, 200_000) };
  const drifted = toPixel(closer, toPoint(view, anchor));
  return panned(closer, { x: anchor.x - drifted.x, y: anchor.y - drifted.y });
}

/** The longest round distance that fits in 80 pixels. */
export function scaleBar(view: Viewport): { meters: number; pixels: number } {
  const metersPerPixel = METERS_PER_DEGREE / view.zoom;
  const longest = 80 * metersPerPixel;
  const power = 10 ** Math.floor(Math.log10(longest));
  const meters = power * ([5, 2].find((step) => step * power <= longest) ?? 1);
  return { meters, pixels: meters / metersPerPixel };
}
