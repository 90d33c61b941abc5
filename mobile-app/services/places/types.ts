import type { Place, Point } from '@seatfolk/core';

export const PLACE_KINDS = [
  'airport',
  'city',
  'campus',
  'railway',
  'bus',
  'metro',
  'tech_park',
  'locality',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Suggestion {
  place: Place;
  kind: PlaceKind;
  /** The line under the name: the city, or for a city its country. */
  area: string;
}

export interface PlaceService {
  /** Best first. Places close to `near` rank higher. */
  suggest(text: string, near?: Point | null): Promise<Suggestion[]>;
  nearest(point: Point): Promise<Suggestion | null>;
  /** Decodes the list ahead of need, in slices that leave the app free to draw. */
  prepare(): Promise<void>;
}
