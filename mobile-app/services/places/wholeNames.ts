import type { IndexEntry, Role } from './indexFormat';
import { spelledAs, startingWith } from './placeIndex';
import { runsOf } from './typedText';

/** From 0 to 1, by the place's position in the list. */
export type NameFits = Map<number, number>;

type Scores = Partial<Record<Role, number>>;

const IS_NAME: Scores = { label: 1, alias: 1, variant: 0.6 };
const HOLDS_NAME: Scores = { label: 0.6, alias: 0.6, variant: 0.3 };
const STARTS_NAME: Scores = { label: 0.6, alias: 0.3 };

/** Shorter text is more likely the start of a name than a whole code. */
const SHORTEST_WHOLE_NAME = 3;

function addFits(fits: NameFits, entries: IndexEntry[], scores: Scores): void {
  for (const { position, role } of entries.flatMap(({ mentions }) => mentions)) {
    const score = scores[role] ?? 0;
    if (score > (fits.get(position) ?? 0)) fits.set(position, score);
  }
}

function wholeName(letters: string): IndexEntry[] {
  return letters.length < SHORTEST_WHOLE_NAME ? [] : spelledAs(letters);
}

/** The places that have a whole name somewhere within the words. */
export function namesWithin(words: string[]): NameFits {
  const fits: NameFits = new Map();
  addFits(fits, runsOf(words).flatMap(wholeName), HOLDS_NAME);
  return fits;
}

/** Highest where the words are one of a place's names, less where they hold or start one. */
export function wholeNameFits(words: string[]): NameFits {
  const fits = namesWithin(words);
  addFits(fits, wholeName(words.join('')), IS_NAME);
  addFits(fits, startingWith(words.join('')), STARTS_NAME);
  return fits;
}
