import { metersBetween, type Point } from '@seatfolk/core';

import { placeAt } from './catalogue';
import { mayBeKindWord } from './kindWords';
import type { ListedPlace } from './listFormat';
import { closedUpReadings, shortenedReadings } from './typedText';
import { namesWithin, wholeNameFits } from './wholeNames';
import {
  CAB_RIDE_METERS,
  fitsAsTyped,
  fitsDespiteTypo,
  fitsInAnySpelling,
  kindFit,
  type WordFits,
} from './wordFit';

export interface Candidate {
  listed: ListedPlace;
  /** The mean fit of the typed words, from 0 to 1. */
  wordFit: number;
  wholeNameFit: number;
  hasEveryWord: boolean;
  /** How far from the person the place may be. */
  reachMeters: number;
}

/** One letter starts a thousand names, so only the most important of them are weighed. */
const MOST_FOR_ONE_LETTER = 250;

function weigh(positions: number[], words: string[], fitsByWord: WordFits[]): Candidate[] {
  const nameFits = wholeNameFits(words);
  return positions.map((position) => {
    const listed = placeAt(position);
    const wholeNameFit = nameFits.get(position) ?? 0;
    const candidate = {
      listed,
      wordFit: 0,
      wholeNameFit,
      hasEveryWord: true,
      reachMeters: Infinity,
    };
    words.forEach((word, at) => {
      const fit = fitsByWord[at]?.get(position) ?? kindFit(word, listed.kind);
      candidate.hasEveryWord &&= fit !== null;
      candidate.wordFit += (fit?.score ?? 0) / words.length;
      candidate.reachMeters = Math.min(candidate.reachMeters, fit?.reachMeters ?? Infinity);
    });
    return candidate;
  });
}

function withEveryWord(words: string[], fitsOf: (word: string) => WordFits): Candidate[] {
  const fitsByWord = words.map((word) => (mayBeKindWord(word) ? fitsAsTyped(word) : fitsOf(word)));
  // A place can lack a kind's word in its names, so only the other words narrow the search.
  const [rarest] = fitsByWord
    .filter((_, at) => !mayBeKindWord(words[at] ?? ''))
    .sort((a, b) => a.size - b.size);
  const positions = (rarest ? [rarest] : fitsByWord).flatMap((fits) => Array.from(fits.keys()));
  return weigh(positions, words, fitsByWord).filter(({ hasEveryWord }) => hasEveryWord);
}

/** For text that says more than the list knows, such as "iit bombay main gate". */
function withSomeWords(words: string[]): Candidate[] {
  const named = weigh(Array.from(namesWithin(words).keys()), words, words.map(fitsAsTyped));
  for (const reading of shortenedReadings(words)) {
    const found = withEveryWord(reading, fitsInAnySpelling);
    if (found.length > 0) return found.concat(named);
  }
  return named;
}

function startingWithLetter(letter: string): Candidate[] {
  const fits = fitsAsTyped(letter);
  const byImportance = Array.from(fits.keys()).sort((a, b) => a - b);
  return weigh(byImportance.slice(0, MOST_FOR_ONE_LETTER), [letter], [fits]);
}

/** Text that is some place's name needs no correcting, so a guess then has to be close by. */
function withinReach(candidates: Candidate[], near: Point | null): Candidate[] {
  if (!near) return candidates;
  const isAName = candidates.some(({ wholeNameFit }) => wholeNameFit === 1);
  return candidates.filter(
    ({ listed, reachMeters }) =>
      reachMeters === Infinity ||
      metersBetween(listed.place, near) <= (isAName ? CAB_RIDE_METERS : reachMeters),
  );
}

/** In no order. A place can appear once for each reading of the words. */
export function candidatesFor(words: string[], near: Point | null): Candidate[] {
  const letters = words.join('');
  if (letters.length <= 1) return letters ? startingWithLetter(letters) : [];
  const asSpaced = withEveryWord(words, fitsDespiteTypo);
  // Both the spacing and the spelling are doubted only if the words as typed find nothing certain.
  const isCertain = asSpaced.some(({ reachMeters }) => reachMeters === Infinity);
  const closedUp = closedUpReadings(words).flatMap((reading) =>
    withEveryWord(reading, isCertain ? fitsAsTyped : fitsInAnySpelling),
  );
  const found = withinReach(asSpaced.concat(closedUp), near);
  return found.length > 0 ? found : withinReach(withSomeWords(words), near);
}
