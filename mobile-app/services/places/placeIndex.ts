// The index is sorted when the list is built, so a phone only bisects it.
import list from '../../data/places.json';
import {
  decodeEntry,
  decodeNumber,
  ENTRY_SEPARATOR,
  TERM_END,
  type IndexEntry,
} from './indexFormat';
import { lazyTable } from './lazyTable';
import { soundOf } from './sounds';
import { retypedSpellings, swappedSpellings } from './typedText';

interface SoundedEntry {
  entry: IndexEntry;
  sound: string;
}

const entries = lazyTable(list.terms, ENTRY_SEPARATOR, decodeEntry);

/** The entries for Indian names, in the order of their sounds. */
const bySound = lazyTable(list.sounds, ENTRY_SEPARATOR, (row): SoundedEntry => {
  const entry = entries.at(decodeNumber(row));
  return { entry, sound: soundOf(entry.term) };
});

/** The positions, among `count` sorted keys, of those that start with `prefix`. */
function positionsOf(prefix: string, count: number, keyAt: (position: number) => string): number[] {
  let low = 0;
  for (let high = count; low < high;) {
    const middle = (low + high) >>> 1;
    if (keyAt(middle) < prefix) low = middle + 1;
    else high = middle;
  }
  const positions: number[] = [];
  while (low < count && keyAt(low).startsWith(prefix)) positions.push(low++);
  return positions;
}

export function startingWith(prefix: string): IndexEntry[] {
  const rows = entries.rows();
  return positionsOf(prefix, rows.length, (position) => rows[position] ?? '').map(entries.at);
}

export function spelledAs(term: string): IndexEntry[] {
  return startingWith(term + TERM_END);
}

export function soundingLike(prefix: string): SoundedEntry[] {
  const soundAt = (position: number): string => bySound.at(position).sound;
  return positionsOf(prefix, bySound.rows().length, soundAt).map(bySound.at);
}

export function oneTypoFrom(word: string): IndexEntry[] {
  return retypedSpellings(word)
    .flatMap(spelledAs)
    .concat(swappedSpellings(word).flatMap(startingWith));
}

/** Splits the tables, so that the first search need not. */
export function openIndex(): void {
  entries.rows();
  bySound.rows();
}
