import { wordsOf } from './words';

const MOST_CHARACTERS = 120;
const MOST_WORDS = 8;
const SHORTEST_STEM = 5;
const ALPHABET = Array.from('abcdefghijklmnopqrstuvwxyz');

const FILLERS = new Set(['and', 'at', 'in', 'near', 'nearest', 'of', 'the', 'to']);

const ABBREVIATIONS = new Map([
  ['clg', 'college'],
  ['engg', 'engineering'],
  ['intl', 'international'],
  ['ngr', 'nagar'],
  ['rd', 'road'],
  ['rly', 'railway'],
  ['stn', 'station'],
]);

/** The last word stays, since it may be unfinished: "in" can become Indiranagar. */
export function withoutFillers(words: string[]): string[] {
  return words.filter((word, at) => at === words.length - 1 || !FILLERS.has(word));
}

/** The words to search for in what a person typed or pasted. */
export function typedWords(text: string): string[] {
  const words = wordsOf(text.trimStart().slice(0, MOST_CHARACTERS));
  // A pasted address ends with its country, which is not indexed.
  if (words.length > 1 && words[words.length - 1] === 'india') words.pop();
  return withoutFillers(words)
    .slice(0, MOST_WORDS)
    .map((word) => ABBREVIATIONS.get(word) ?? word);
}

/** The word with each pair of neighbouring letters swapped in turn. */
export function swappedSpellings(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}

/** The word with one letter left out, replaced or added, in every way. */
export function retypedSpellings(word: string): string[] {
  return Array.from(word).flatMap((typed, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    return [before + after].concat(
      ALPHABET.map((letter) => before + letter + after),
      ALPHABET.map((letter) => before + letter + typed + after),
    );
  });
}

/** The word without its last letter or two, where a fresh typo sits. */
export function stemsOf(word: string): string[] {
  return [word.slice(0, -1), word.slice(0, -2)].filter(({ length }) => length >= SHORTEST_STEM);
}

/** Every run of neighbouring words, closed up. */
export function runsOf(words: string[]): string[] {
  return words.flatMap((_, first) =>
    words.slice(first).map((_, more) => words.slice(first, first + more + 1).join('')),
  );
}

/** The words with each space closed in turn, then all, since "indira nagar" is also Indiranagar. */
export function closedUpReadings(words: string[]): string[][] {
  const oneClosed = words
    .slice(1)
    .map((word, at) => [...words.slice(0, at), `${words[at]}${word}`, ...words.slice(at + 2)]);
  return words.length > 2 ? [...oneClosed, [words.join('')]] : oneClosed;
}

/** The words with less and less of their end, where the unknown ones usually sit. */
export function shortenedReadings(words: string[]): string[][] {
  return words.slice(2).map((_, dropped) => words.slice(0, -1 - dropped));
}
