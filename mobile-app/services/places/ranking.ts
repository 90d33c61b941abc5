import { metersBetween, type Point } from '@seatfolk/core';

import type { ListedPlace } from './listFormat';
import type { Candidate } from './placeIndex';

export const MOST_SUGGESTIONS = 8;

const WEIGHTS = { words: 4, wholeName: 1, importance: 2, nearness: 1.6 };

/** How well a typed word fits a word of the name, or of the place's city or kind. */
const WORD_FIT = {
  name: { exact: 1, prefix: 0.85, typo: 0.45 },
  context: { exact: 0.8, prefix: 0.55, typo: 0.3 },
};

/** Shorter text is more likely the start of a name than a whole code. */
const SHORTEST_WHOLE_NAME = 3;

/** Nearness is nearly level within a city, and falls with the logarithm of distance beyond. */
const CITY_METERS = 20_000;
const FARTHEST_METERS = 20_000_000;

function wordFit({ words, match }: Candidate): number {
  const matched = Object.entries(match);
  let total = 0;
  for (const word of words) {
    let best = 0;
    for (const [term, fields] of matched) {
      const fit = fields.includes('name') ? WORD_FIT.name : WORD_FIT.context;
      if (term === word && word.length > 1) best = Math.max(best, fit.exact);
      else if (term.startsWith(word)) best = Math.max(best, fit.prefix);
      else if (!words.some((other) => term.startsWith(other))) best = Math.max(best, fit.typo);
    }
    total += best;
  }
  return total / words.length;
}

/** 1 if the text is one of the place's names, less if it holds or starts one. */
function wholeNameFit({ words, names }: Candidate): number {
  const typed = words.join('');
  const mayBeWhole = typed.length >= SHORTEST_WHOLE_NAME;
  const fits = names.map((name, position) => {
    const spelled = name.join('');
    if (mayBeWhole && spelled === typed) return 1;
    if (mayBeWhole && name.every((word) => words.includes(word))) return 0.6;
    if (spelled.startsWith(typed)) return position === 0 ? 0.6 : 0.3;
    return 0;
  });
  return Math.max(...fits);
}

function nearness(place: Point, near: Point): number {
  const meters = metersBetween(place, near);
  return 1 - Math.log1p(meters / CITY_METERS) / Math.log1p(FARTHEST_METERS / CITY_METERS);
}

function scoreOf(candidate: Candidate, near: Point | null): number {
  return (
    WEIGHTS.words * wordFit(candidate) +
    WEIGHTS.wholeName * wholeNameFit(candidate) +
    WEIGHTS.importance * candidate.listed.importance +
    WEIGHTS.nearness * (near ? nearness(candidate.listed.place, near) : 0)
  );
}

/** The best few places, best first, each once. */
export function bestOf(candidates: Candidate[], near: Point | null): ListedPlace[] {
  const ranked = candidates
    .map((candidate) => ({ listed: candidate.listed, score: scoreOf(candidate, near) }))
    .sort((a, b) => b.score - a.score)
    .map(({ listed }) => listed);
  return Array.from(new Set(ranked)).slice(0, MOST_SUGGESTIONS);
}
