import MiniSearch, { type MatchInfo, type Query, type SearchOptions } from 'minisearch';

import type { ListedPlace } from './listFormat';
import { closedUpReadings, shortenedReadings, swappedSpellings, typedWords } from './typedText';
import type { PlaceKind } from './types';
import { wordsOf } from './words';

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

/** By position in the index. */
type Matches = Map<number, MatchInfo>;

export interface PlaceIndex {
  add(listed: ListedPlace): void;
  /** In no order. A place can appear once for each reading of the text. */
  find(text: string): Candidate[];
}

const SHORTEST_WITH_TYPO = 4;
const LONGEST_WITH_TYPO = 24;
const SHORTEST_CONTEXT_ALONE = 3;

/** One letter starts a thousand words, so it is answered from a short list, without a search. */
const LEAST_IMPORTANCE_FOR_ONE_LETTER = 0.5;

const KIND_WORDS: Record<PlaceKind, string> = {
  airport: 'airport international domestic terminal t 1 2 3',
  city: 'city',
  campus: 'campus college university',
  railway: 'railway train station junction jn',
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

function contextTerms({ kind, area, areaAliases }: ListedPlace): string {
  // A city's country is left out, or "indi" would match every town in India.
  if (kind === 'city') return KIND_WORDS.city;
  return [...wordsOf(`${area} ${areaAliases}`), KIND_WORDS[kind]].join(' ');
}

function asTyped(word: string): Query {
  return word;
}

function withOneTypo(word: string): Query {
  if (word.length < SHORTEST_WITH_TYPO || word.length > LONGEST_WITH_TYPO) return word;
  // MiniSearch counts two swapped letters as two edits.
  return { combineWith: 'OR', queries: [{ queries: [word], fuzzy: 1 }, ...swappedSpellings(word)] };
}

export function createPlaceIndex(): PlaceIndex {
  const entries: Entry[] = [];
  const byFirstLetter = new Map<string, Candidate[]>();
  const engine = new MiniSearch<{ id: number; name: string; context: string }>({
    fields: ['name', 'context'],
    tokenize: (terms) => terms.split(' '),
    processTerm: (term) => term,
  });

  function fileByFirstLetter({ listed, names }: Entry): void {
    const word = names[0]?.[0] ?? '';
    const letter = word.charAt(0);
    const filed = byFirstLetter.get(letter) ?? [];
    filed.push({ listed, names, words: [letter], match: { [word]: ['name'] } });
    byFirstLetter.set(letter, filed);
  }

  function toCandidates(matches: Matches, words: string[]): Candidate[] {
    return Array.from(matches).flatMap(([id, match]) => {
      const entry = entries[id];
      return entry ? { listed: entry.listed, names: entry.names, words, match } : [];
    });
  }

  /** Searches the places in `among`, or all of them, and adds to what they already matched. */
  function search(query: Query, options: SearchOptions, among?: Matches): Matches {
    const boostDocument = (id: number): number => (!among || among.has(id) ? 1 : 0);
    const results = engine.search(query, { ...options, boostDocument });
    return new Map(results.map(({ id, match }) => [id, Object.assign(match, among?.get(id))]));
  }

  function withEveryWord(words: string[], toQuery = asTyped): Candidate[] {
    // A letter or two would match a whole city or kind.
    const fields = words.join('').length < SHORTEST_CONTEXT_ALONE ? ['name'] : ['name', 'context'];
    let matches: Matches | undefined;
    // The longest word first: it leaves few places for a short one, which matches hundreds.
    for (const word of [...words].sort((a, b) => b.length - a.length)) {
      matches = search(toQuery(word), { prefix: true, fields }, matches);
      if (matches.size === 0) break;
    }
    return matches ? toCandidates(matches, words) : [];
  }

  /** For text that says more than the list knows, such as "iit bombay main gate". */
  function withSomeWords(words: string[]): Candidate[] {
    const matches = search({ combineWith: 'OR', queries: words }, { fields: ['name'] });
    const namedWithin = toCandidates(matches, words).filter(({ names }) =>
      names.some((name) => name.every((word) => words.includes(word))),
    );
    for (const reading of shortenedReadings(words)) {
      const found = withEveryWord(reading);
      if (found.length > 0) return found.concat(namedWithin);
    }
    return namedWithin;
  }

  return {
    add(listed) {
      const names = [listed.place.label, ...listed.aliases].map(wordsOf);
      engine.add({ id: entries.length, name: nameTerms(names), context: contextTerms(listed) });
      if (listed.importance >= LEAST_IMPORTANCE_FOR_ONE_LETTER)
        fileByFirstLetter({ listed, names });
      entries.push({ listed, names });
    },

    find(text) {
      const words = typedWords(text);
      const letters = words.join('');
      if (letters.length <= 1) return byFirstLetter.get(letters) ?? [];
      const found = withEveryWord(words, withOneTypo).concat(
        ...closedUpReadings(words).map((reading) => withEveryWord(reading)),
      );
      return found.length > 0 ? found : withSomeWords(words);
    },
  };
}
