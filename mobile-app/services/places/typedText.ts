import { wordsOf } from './words';

const MOST_CHARACTERS = 120;
const MOST_WORDS = 8;
const SHORTEST_STEM = 5;

const FILLERS = new Set(['and', 'at', 'in', 'near', 'of', 'the', 'to']);

const ABBREVIATIONS = new Map([
  ['clg', 'college'],
  ['engg', 'engineering'],
  ['intl', 'international'],
  ['ngr', 'nagar'],
  ['rd', 'road'],
  ['rly', 'railway'],
  ['stn', 'station'],
]);

/** The words to search for in what a person typed or pasted. */
export function typedWords(text: string): string[] {
  const words = wordsOf(text.trimStart().slice(0, MOST_CHARACTERS));
  // A pasted address ends with its country, which is not indexed.
  if (words.length > 1 && words[words.length - 1] === 'india') words.pop();
  // The last word may be unfinished: "in" can become Indiranagar.
  const meant = words.filter((word, at) => at === words.length - 1 || !FILLERS.has(word));
  return meant.slice(0, MOST_WORDS).map((word) => ABBREVIATIONS.get(word) ?? word);
}

/** The word with each pair of neighbouring letters swapped in turn. */
export function swappedSpellings(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}

/** The words with each space closed in turn, since "indira nagar" is also Indiranagar. */
export function closedUpReadings(words: string[]): string[][] {
  return words
    .slice(1)
    .map((word, at) => [...words.slice(0, at), `${words[at]}${word}`, ...words.slice(at + 2)]);
}

/** The words with less and less of their end, where an unknown word or a fresh typo sits. */
export function shortenedReadings(words: string[]): string[][] {
  const last = words[words.length - 1] ?? '';
  const readings = [last.slice(0, -1), last.slice(0, -2)]
    .filter((stem) => stem.length >= SHORTEST_STEM)
    .map((stem) => [...words.slice(0, -1), stem]);
  for (let kept = words.length - 1; kept >= 2; kept--) readings.push(words.slice(0, kept));
  return readings;
}
