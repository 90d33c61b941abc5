import type { Point } from '@seatfolk/core';

import { candidatesFor } from './candidates';
import { allPlaces, eachPlace, NEARBY_METERS, nearestListed } from './catalogue';
import { kindNamedBy } from './kindWords';
import type { ListedPlace } from './listFormat';
import { openIndex } from './placeIndex';
import { bestOf, nearestOf } from './ranking';
import { typedWords } from './typedText';
import type { PlaceService, Suggestion } from './types';

/** Short enough to leave room in every frame for touches and drawing. */
const SLICE_MS = 6;

function pause(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function decodeInSlices(): Promise<void> {
  let sliceStart = Date.now();
  openIndex();
  for (const places = eachPlace(); !places.next().done;) {
    if (Date.now() - sliceStart < SLICE_MS) continue;
    await pause();
    sliceStart = Date.now();
  }
}

function search(text: string, near: Point | null): ListedPlace[] {
  const words = typedWords(text);
  const wanted = kindNamedBy(words);
  if (!wanted) return bestOf(candidatesFor(words, near), near);
  const ofKind = allPlaces().filter(({ kind }) => kind === wanted);
  return nearestOf(ofKind, near);
}

function toSuggestion({ place, kind, area }: ListedPlace): Suggestion {
  return { place, kind, area };
}

/** Suggests from the bundled list. A search decodes what it needs, and never waits for `prepare`. */
export function createPlaceService(): PlaceService {
  let prepared: Promise<void> | undefined;
  return {
    async suggest(text, near = null) {
      return search(text, near).map(toSuggestion);
    },
    async nearest(point) {
      const closest = nearestListed(point, NEARBY_METERS);
      return closest && toSuggestion(closest);
    },
    prepare: () => (prepared ??= decodeInSlices()),
  };
}
