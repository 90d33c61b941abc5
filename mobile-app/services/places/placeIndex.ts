import MiniSearch, { type MatchInfo, type Query } from 'minisearch';

import type { ListedPlace } from './listFormat';
import type { PlaceKind } from './types';
import { closedUpReadings, swappedSpellings, wordsOf } from './words';

interface Entry {
  listed: ListedPlace;
  /** The words of its label, then of each alias. */
  names: string[][];
}

export interface Candidate extends Entry {
  /** The typed words that found it. */
  words: string[];
  /** Its indexed words that matched, each with the fields that hold it: `name`, `context`. */
  match: MatchInfo;
}

export interface PlaceIndex {
  add(listed: ListedPlace): void;
  /** In no order. A place can appear once for each reading of the text. */
  find(text: string): Candidate[];
}

const MOST_CHARACTERS = 120;
const MOST_WORDS = 8;
const SHORTEST_WITH_TYPO = 4;
const LONGEST_WITH_TYPO = 24;
const SHORTEST_CONTEXT_ALONE = 3;

const FILLERS = new Set(['and', 'at', 'in', 'near', 'of', 'the', 'to']);

const KIND_WORDS: Record<PlaceKind, string> = {
  airport: 'airport international domestic terminal',
  city: 'city',
  campus: 'campus college university',
  railway: 'railway train station stn junction jn',
  bus: 'bus stand station stop terminal depot',
  metro: 'metro station',
  tech_park: 'tech it park',
  locality: '',
};

/** Each name's words, and its first two closed up, so that "annanagar" finds Anna Nagar. */
function nameTerms(names: string[][]): string {
  const terms = new Set<string>();
  for (const words of names) {
    for (const word of words) terms.add(word);
    if (words.length > 1) terms.add(`${words[0]}${words[1]}`);
  }
  return Array.from(terms).join(' ');
}

function typedWords(text: string): string[] {
  // The last word may be unfinished: "in" can become Indiranagar.
  return wordsOf(text.trimStart().slice(0, MOST_CHARACTERS))
    .filter((word, at, all) => at === all.length - 1 || !FILLERS.has(word))
    .slice(0, MOST_WORDS);
}

function withOneTypo(word: string): Query {
  if (word.length < SHORTEST_WITH_TYPO || word.length > LONGEST_WITH_TYPO) return word;
  // MiniSearch counts two swapped letters as two edits.
  return { combineWith: 'OR', queries: [{ queries: [word], fuzzy: 1 }, ...swappedSpellings(word)] };
}

export function createPlaceIndex(): PlaceIndex {
  const entries: Entry[] = [];
  const engine = new MiniSearch<{ id: number; name: string; context: string }>({
    fields: ['name', 'context'],
    tokenize: (terms) => terms.split(' '),
    processTerm: (term) => term,
  });

  function search(query: Query, words: string[]): Candidate[] {
    return engine.search(query).flatMap(({ id, match }) => {
      const entry = entries[id];
      return entry ? { listed: entry.listed, names: entry.names, words, match } : [];
    });
  }

  function withEveryWord(words: string[], toQuery: (word: string) => Query): Candidate[] {
    // A letter or two would match a whole country or kind.
    const fields = words.join('').length < SHORTEST_CONTEXT_ALONE ? ['name'] : ['name', 'context'];
    return search({ combineWith: 'AND', prefix: true, fields, queries: words.map(toQuery) }, words);
  }

  /** For text that says more than the list knows, such as "iit bombay main gate". */
  function namedWithin(words: string[]): Candidate[] {
    return search({ combineWith: 'OR', fields: ['name'], queries: words }, words).filter(
      ({ names }) => names.some((name) => name.every((word) => words.includes(word))),
    );
  }

  return {
    add(listed) {
      const names = [listed.place.label, ...listed.aliases].map(wordsOf);
      const area = wordsOf(`${listed.area} ${listed.areaAliases}`).join(' ');
      const context = `${area} ${KIND_WORDS[listed.kind]}`;
      engine.add({ id: entries.length, name: nameTerms(names), context });
      entries.push({ listed, names });
    },

    find(text) {
      const words = typedWords(text);
      if (words.length === 0) return [];
      const found = withEveryWord(words, withOneTypo).concat(
        ...closedUpReadings(words).map((reading) => withEveryWord(reading, (word) => word)),
      );
      return found.length > 0 ? found : namedWithin(words);
    },
  };
}
