import { EARTH_RADIUS_METERS, metersBetween, type Place, type Point } from '@seatfolk/core';

// Each table is a single string, so importing the list builds nothing during start-up.
import list from '../../data/places.json';
import { lazyTable } from './lazyTable';
import { decodeArea, decodePlace, type ListedPlace } from './listFormat';

/** A place farther away than this says nothing about where a pin is. */
export const NEARBY_METERS = 50_000;

const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;

const areas = lazyTable(list.areas, '\n', decodeArea);
const places = lazyTable(list.places, '\n', (row) => decodePlace(row, areas.at));
let everyPlace: ListedPlace[] | undefined;

export const placeAt: (position: number) => ListedPlace = places.at;

/** Decodes each place when it is first reached, so that a caller can pause part-way. */
export function* eachPlace(): Generator<ListedPlace> {
  const count = places.rows().length;
  for (let position = 0; position < count; position++) yield places.at(position);
}

/** Every bundled place, the most important first. */
export function allPlaces(): ListedPlace[] {
  return (everyPlace ??= places.rows().map((_, position) => places.at(position)));
}

/** Null for a pin. */
export function listingOf({ sourceId }: Place): ListedPlace | null {
  return allPlaces().find(({ place }) => place.sourceId === sourceId) ?? null;
}

export function nearestListed(
  point: Point,
  withinMeters: number,
  qualifies: (listed: ListedPlace) => boolean = () => true,
): ListedPlace | null {
  let nearest: ListedPlace | null = null;
  let nearestMeters = withinMeters;
  for (const listed of allPlaces()) {
    // Latitude alone rules out most places, with no trigonometry.
    if (Math.abs(listed.place.lat - point.lat) * METERS_PER_DEGREE > nearestMeters) continue;
    const meters = metersBetween(point, listed.place);
    if (meters < nearestMeters && qualifies(listed)) {
      nearest = listed;
      nearestMeters = meters;
    }
  }
  return nearest;
}

/** The line that tells two places of one name apart. A pin borrows that of a place nearby. */
export function areaOf(place: Place): string | null {
  return (listingOf(place) ?? nearestListed(place, NEARBY_METERS))?.area ?? null;
}
