import { metersBetween } from '@seatfolk/core';

import { encodePlace, type ListedPlace } from '../../mobile-app/services/places/listFormat';
import { wordsOf } from '../../mobile-app/services/places/words';
import { readAirports } from './airports';
import { readCities } from './cities';
import { readLandmarks } from './landmarks';
import { SheetError } from './sheet';

export const MOST_LIST_BYTES = 600_000;

const SAME_TOWN_METERS = 8_000;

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

function byImportance(a: ListedPlace, b: ListedPlace): number {
  return b.importance - a.importance || (a.place.sourceId < b.place.sourceId ? -1 : 1);
}

/** The text of places.json: one JSON string, with a line for each place. */
export function mergeList(landmarks: ListedPlace[], openData: ListedPlace[]): string {
  const kept = openData.filter((other) => !landmarks.some((landmark) => replaces(landmark, other)));
  const lines = [...landmarks, ...kept].sort(byImportance).map(encodePlace);
  const json = `${JSON.stringify(lines.join('\n'))}\n`;
  const bytes = Buffer.byteLength(json);
  if (bytes > MOST_LIST_BYTES)
    throw new SheetError([
      `The list would take ${bytes} bytes, over its limit of ${MOST_LIST_BYTES}. Remove some rows.`,
    ]);
  return json;
}

export function buildList(landmarksCsv: string): string {
  // First, so that a bad row is reported before the slow read of the cities.
  const landmarks = readLandmarks(landmarksCsv);
  return mergeList(landmarks, [...readAirports(), ...readCities()]);
}
