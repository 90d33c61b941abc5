import { metersBetween } from '@seatfolk/core';

import { encodeArea, encodePlace } from '../../mobile-app/services/places/listFormat';
import { wordsOf } from '../../mobile-app/services/places/words';
import { readAirports } from './airports';
import { readCities } from './cities';
import { readLandmarks, type Landmark } from './landmarks';
import type { NamedPlace } from './namedPlace';
import { buildIndex } from './searchIndex';
import { SheetError } from './sheet';

const MOST_LIST_BYTES = 750_000;

const SAME_TOWN_METERS = 8_000;
const OWN_CITY_METERS = 100_000;

/** How much more important than its town an airport may be. */
const AIRPORT_LEAD = 0.15;

function spellings({ place, aliases }: NamedPlace): string[] {
  return [place.label, ...aliases].map((name) => wordsOf(name).join(''));
}

/** GeoNames counts some neighbourhoods as towns. The landmark's row then stands for both. */
function replaces(landmark: NamedPlace, other: NamedPlace): boolean {
  return (
    other.kind === 'city' &&
    (landmark.kind === 'locality' || landmark.kind === 'city') &&
    metersBetween(landmark.place, other.place) <= SAME_TOWN_METERS &&
    spellings(landmark).some((name) => spellings(other).includes(name))
  );
}

function withTownNames(landmark: NamedPlace, openData: NamedPlace[]): NamedPlace {
  const towns = openData.filter((other) => replaces(landmark, other));
  return { ...landmark, variants: towns.flatMap(({ variants = [] }) => variants) };
}

/** A landmark keeps its own city's time, even where a town across a border is nearer. */
function located(landmark: Landmark, openData: NamedPlace[]): NamedPlace {
  const metersTo = ({ place }: NamedPlace): number => metersBetween(landmark.place, place);
  const { country, timeZone } =
    openData.find(
      (city) => city.place.label === landmark.area && metersTo(city) <= OWN_CITY_METERS,
    ) ??
    openData.reduce((nearest, other) => (metersTo(other) < metersTo(nearest) ? other : nearest));
  return { ...landmark, country, timeZone };
}

/** A town with an airport is better known than its size says, and its bare name means the town. */
function raisedByAirport(city: NamedPlace, airports: NamedPlace[]): NamedPlace {
  const floors = airports
    .filter(
      ({ area, place }) =>
        area === city.place.label && metersBetween(place, city.place) <= OWN_CITY_METERS,
    )
    .map(({ importance }) => importance - AIRPORT_LEAD);
  return { ...city, importance: Math.max(city.importance, ...floors) };
}

function byImportance(a: NamedPlace, b: NamedPlace): number {
  return b.importance - a.importance || (a.place.sourceId < b.place.sourceId ? -1 : 1);
}

/** The text of places.json: a string for each table. */
export function mergeList(rows: Landmark[], openData: NamedPlace[]): string {
  const landmarks = rows.map((landmark) => located(landmark, openData));
  const kept = openData.filter((other) => !landmarks.some((landmark) => replaces(landmark, other)));
  const listed = [...landmarks.map((landmark) => withTownNames(landmark, openData)), ...kept].sort(
    byImportance,
  );
  const areas = [...new Set(listed.map(encodeArea))];
  const places = listed.map((place) => encodePlace(place, areas.indexOf(encodeArea(place))));
  const tables = { areas: areas.join('\n'), places: places.join('\n'), ...buildIndex(listed) };
  const json = `${JSON.stringify(tables)}\n`;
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
  const cities = readCities();
  const airports = await readAirports(cities);
  const towns = cities.map((city) => raisedByAirport(city, airports));
  return mergeList(landmarks, [...airports, ...towns]);
}
