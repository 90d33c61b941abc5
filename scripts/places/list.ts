import { metersBetween } from '@seatfolk/core';

import {
  encodeArea,
  encodePlace,
  type ListedPlace,
} from '../../mobile-app/services/places/listFormat';
import { wordsOf } from '../../mobile-app/services/places/words';
import { readAirports } from './airports';
import { readCities } from './cities';
import { readLandmarks, type Landmark } from './landmarks';
import { SheetError } from './sheet';

export const MOST_LIST_BYTES = 600_000;

const SAME_TOWN_METERS = 8_000;
const OWN_CITY_METERS = 100_000;

function spellings({ place, aliases }: ListedPlace): string[] {
  return [place.label, ...aliases].map((name) => wordsOf(name).join(''));
}

/** GeoNames counts some neighbourhoods as towns. The landmark's row then stands for both. */
function replaces(landmark: ListedPlace, other: ListedPlace): boolean {
  return (
    other.kind === 'city' &&
    (landmark.kind === 'locality' || landmark.kind === 'city') &&
    metersBetween(landmark.place, other.place) <= SAME_TOWN_METERS &&
    spellings(landmark).some((name) => spellings(other).includes(name))
  );
}

/** A landmark keeps its own city's time, even where a town across a border is nearer. */
function located(landmark: Landmark, openData: ListedPlace[]): ListedPlace {
  const metersTo = ({ place }: ListedPlace): number => metersBetween(landmark.place, place);
  const { country, timeZone } =
    openData.find(
      (city) => city.place.label === landmark.area && metersTo(city) <= OWN_CITY_METERS,
    ) ??
    openData.reduce((nearest, other) => (metersTo(other) < metersTo(nearest) ? other : nearest));
  return { ...landmark, country, timeZone };
}

function byImportance(a: ListedPlace, b: ListedPlace): number {
  return b.importance - a.importance || (a.place.sourceId < b.place.sourceId ? -1 : 1);
}

/** The text of places.json: a string for each table. */
export function mergeList(rows: Landmark[], openData: ListedPlace[]): string {
  const landmarks = rows.map((landmark) => located(landmark, openData));
  const kept = openData.filter((other) => !landmarks.some((landmark) => replaces(landmark, other)));
  const listed = [...landmarks, ...kept].sort(byImportance);
  const areas = [...new Set(listed.map(encodeArea))];
  const places = listed.map((place) => encodePlace(place, areas.indexOf(encodeArea(place))));
  const json = `${JSON.stringify({ areas: areas.join('\n'), places: places.join('\n') })}\n`;
  const bytes = Buffer.byteLength(json);
  if (bytes > MOST_LIST_BYTES)
    throw new SheetError([
      `The list would take ${bytes} bytes, over its limit of ${MOST_LIST_BYTES}. Remove some rows.`,
    ]);
  return json;
}

export async function buildList(landmarksCsv: string): Promise<string> {
  // First, so that a bad row is reported before the slow read of the cities.
  const landmarks = readLandmarks(landmarksCsv);
  return mergeList(landmarks, [...(await readAirports()), ...readCities()]);
}
