import { metersBetween, type Point } from '@seatfolk/core';

import type { Candidate } from './candidates';
import type { ListedPlace } from './listFormat';

export const MOST_SUGGESTIONS = 8;

const WEIGHTS = { words: 4, wholeName: 1, importance: 2, nearness: 1.6 };

/** Nearness is nearly level within a city, and falls with the logarithm of distance beyond. */
const CITY_METERS = 20_000;
const FARTHEST_METERS = 20_000_000;

interface Scored {
  listed: ListedPlace;
  score: number;
}

function nearness(place: Point, near: Point): number {
  const meters = metersBetween(place, near);
  return 1 - Math.log1p(meters / CITY_METERS) / Math.log1p(FARTHEST_METERS / CITY_METERS);
}

function scoreOf({ listed, wordFit, wholeNameFit }: Candidate, near: Point | null): number {
  return (
    WEIGHTS.words * wordFit +
    WEIGHTS.wholeName * wholeNameFit +
    WEIGHTS.importance * listed.importance +
    WEIGHTS.nearness * (near ? nearness(listed.place, near) : 0)
  );
}

function highest(scored: Scored[]): ListedPlace[] {
  const ranked = scored.sort((a, b) => b.score - a.score).map(({ listed }) => listed);
  return Array.from(new Set(ranked)).slice(0, MOST_SUGGESTIONS);
}

/** The best few places, best first, each once. */
export function bestOf(candidates: Candidate[], near: Point | null): ListedPlace[] {
  return highest(
    candidates.map((candidate) => ({ listed: candidate.listed, score: scoreOf(candidate, near) })),
  );
}

/** The nearest few, or the most important for someone who could be anywhere. */
export function nearestOf(places: ListedPlace[], near: Point | null): ListedPlace[] {
  return highest(
    places.map((listed) => ({
      listed,
      score: near ? nearness(listed.place, near) : listed.importance,
    })),
  );
}
