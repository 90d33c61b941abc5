import type { IndexEntry, Role } from './indexFormat';
import { kindWordFrom } from './kindWords';
import { oneTypoFrom, soundingLike, startingWith } from './placeIndex';
import { soundOf } from './sounds';
import { stemsOf } from './typedText';
import type { PlaceKind } from './types';

/** How well a typed word fits a place. */
export interface WordFit {
  /** From 0 to 1. */
  score: number;
  /** How far from the person the place may be. Only a guess has a limit. */
  reachMeters: number;
}

/** By the place's position in the list. */
export type WordFits = Map<number, WordFit>;

type Likeness = 'exact' | 'prefix' | 'sound' | 'typo' | 'soundPrefix';

const SCORES: Record<Role, Record<Likeness, number>> = {
  label: { exact: 1, prefix: 0.85, sound: 0.7, typo: 0.6, soundPrefix: 0.35 },
  alias: { exact: 1, prefix: 0.85, sound: 0.7, typo: 0.6, soundPrefix: 0.3 },
  word: { exact: 1, prefix: 0.85, sound: 0.55, typo: 0.45, soundPrefix: 0.3 },
  variant: { exact: 0.8, prefix: 0.5, sound: 0.45, typo: 0.35, soundPrefix: 0 },
  context: { exact: 0.8, prefix: 0.55, sound: 0.35, typo: 0.3, soundPrefix: 0 },
};

const OPEN_TO_GUESSES = /^[a-z]{4,24}$/;

export const CAB_RIDE_METERS = 200_000;
const ACROSS_INDIA_METERS = 3_000_000;

/** Some far-off name is always one slip from a short word, so only a long one reaches far. */
function reachOfGuessAt(word: string): number {
  if (word.length <= 4) return CAB_RIDE_METERS;
  return word.length <= 9 ? ACROSS_INDIA_METERS : Infinity;
}

function likenessOf(prefix: string, term: string): Likeness {
  return prefix === term && prefix.length > 1 ? 'exact' : 'prefix';
}

function addFits(fits: WordFits, entry: IndexEntry, likeness: Likeness, reachMeters: number): void {
  entry.mentions.forEach(({ position, role }) => {
    const score = SCORES[role][likeness];
    if (score > (fits.get(position)?.score ?? 0)) fits.set(position, { score, reachMeters });
  });
}

export function fitsAsTyped(word: string): WordFits {
  const fits: WordFits = new Map();
  for (const entry of startingWith(word))
    addFits(fits, entry, likenessOf(word, entry.term), Infinity);
  return fits;
}

export function fitsInAnySpelling(word: string): WordFits {
  const fits = fitsAsTyped(word);
  if (!OPEN_TO_GUESSES.test(word)) return fits;
  const sound = soundOf(word);
  for (const alike of soundingLike(sound))
    addFits(
      fits,
      alike.entry,
      alike.sound === sound ? 'sound' : 'soundPrefix',
      reachOfGuessAt(word),
    );
  return fits;
}

export function fitsDespiteTypo(word: string): WordFits {
  const fits = fitsInAnySpelling(word);
  if (!OPEN_TO_GUESSES.test(word)) return fits;
  for (const entry of oneTypoFrom(word)) addFits(fits, entry, 'typo', reachOfGuessAt(word));
  for (const stem of stemsOf(word)) {
    if (fits.size > 0) break;
    for (const entry of startingWith(stem)) addFits(fits, entry, 'typo', reachOfGuessAt(stem));
  }
  return fits;
}

export function kindFit(word: string, kind: PlaceKind): WordFit | null {
  const term = kindWordFrom(word, kind);
  return term ? { score: SCORES.context[likenessOf(word, term)], reachMeters: Infinity } : null;
}
