import type { Point } from '@seatfolk/core';

import { eachPlace, NEARBY_METERS, nearestListed } from './catalogue';
import type { ListedPlace } from './listFormat';
import { createPlaceIndex, type PlaceIndex } from './placeIndex';
import { bestOf } from './ranking';
import type { PlaceService, Suggestion } from './types';

/** Short enough to leave room in every frame for touches and drawing. */
const SLICE_MS = 6;

function pause(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function buildIndex(): Promise<PlaceIndex> {
  const index = createPlaceIndex();
  let sliceStart = Date.now();
  for (const listed of eachPlace()) {
    index.add(listed);
    if (Date.now() - sliceStart >= SLICE_MS) {
      await pause();
      sliceStart = Date.now();
    }
  }
  return index;
}

function toSuggestion({ place, kind, area }: ListedPlace): Suggestion {
  return { place, kind, area };
}

async function nearest(point: Point): Promise<Suggestion | null> {
  const closest = nearestListed(point, NEARBY_METERS);
  return closest && toSuggestion(closest);
}

/** Suggests from the bundled list. Nothing is decoded or indexed until it is first asked. */
export function createPlaceService(): PlaceService {
  let index: Promise<PlaceIndex> | undefined;
  const ready = (): Promise<PlaceIndex> => (index ??= buildIndex());
  return {
    async suggest(text, near = null) {
      return bestOf((await ready()).find(text), near).map(toSuggestion);
    },
    nearest,
    async prepare() {
      await ready();
    },
  };
}
