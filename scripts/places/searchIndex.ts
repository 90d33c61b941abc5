import {
  encodeEntry,
  encodeNumber,
  ENTRY_SEPARATOR,
  ROLES,
  type IndexEntry,
  type Role,
} from '../../mobile-app/services/places/indexFormat';
import { soundOf } from '../../mobile-app/services/places/sounds';
import { withoutFillers } from '../../mobile-app/services/places/typedText';
import type { PlaceKind } from '../../mobile-app/services/places/types';
import { wordsOf } from '../../mobile-app/services/places/words';
import type { NamedPlace } from './namedPlace';

/** Stations go by their codes instead, and towns by their names. */
const KNOWN_BY_INITIALS: PlaceKind[] = ['airport', 'campus', 'tech_park', 'locality'];
const FEWEST_INITIALS = 3;

const BRACKETED_CODE = / \([A-Z]{3}\)$/;

function initialsOf(words: string[]): string[] {
  // Or a dozen of the world's airports would answer to KIA.
  if (words.slice(1).join(' ') === 'international airport') return [];
  // People also spell the last word out: "IGI Airport".
  return [words, words.filter((word) => word !== 'airport')]
    .filter(({ length }) => length >= FEWEST_INITIALS)
    .map((name) => name.map(([initial]) => initial).join(''));
}

function termsOf(named: NamedPlace): Record<Role, string[]> {
  const asTyped = (name: string): string[] => withoutFillers(wordsOf(name));
  const closedUp = (name: string): string => asTyped(name).join('');
  const label = named.place.label.replace(BRACKETED_CODE, '');
  const initials = KNOWN_BY_INITIALS.includes(named.kind)
    ? [label, ...named.aliases].map(asTyped).flatMap(initialsOf)
    : [];
  return {
    label: [closedUp(label)],
    alias: named.aliases.map(closedUp),
    word: [named.place.label, ...named.aliases].flatMap(wordsOf).concat(initials),
    variant: named.variants?.map(closedUp) ?? [],
    // A city's state and country are left out, or "indi" would match every town in India.
    context: named.kind === 'city' ? [] : wordsOf(`${named.area} ${named.areaAliases}`),
  };
}

/** By UTF-16 code unit, as `<` compares on the phone. */
function sortedBy<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  return items.toSorted((a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b)));
}

/** A term mentions a place once, in the first role that it has there. */
function entriesOf(places: NamedPlace[]): IndexEntry[] {
  const entries = new Map<string, IndexEntry>();
  places.map(termsOf).forEach((terms, position) => {
    for (const role of ROLES) {
      for (const term of terms[role]) {
        const entry = entries.get(term) ?? { term, mentions: [] };
        if (entry.mentions.at(-1)?.position !== position) entry.mentions.push({ position, role });
        entries.set(term, entry);
      }
    }
  });
  return sortedBy([...entries.values()], ({ term }) => term);
}

/** The two tables that the app searches: every term by its spelling, and India's by their sound. */
export function buildIndex(places: NamedPlace[]): { terms: string; sounds: string } {
  const entries = entriesOf(places);
  const isRomanisedIndian = ({ term, mentions }: IndexEntry): boolean =>
    /^[a-z]{4,}$/.test(term) &&
    /[aeiou]/.test(term) &&
    mentions.some(({ position }) => places[position]?.country === 'IN');
  const sounds = entries.flatMap((entry, position) =>
    isRomanisedIndian(entry) ? { position, sound: soundOf(entry.term) } : [],
  );
  return {
    terms: entries.map(encodeEntry).join(ENTRY_SEPARATOR),
    sounds: sortedBy(sounds, ({ sound }) => sound)
      .map(({ position }) => encodeNumber(position))
      .join(ENTRY_SEPARATOR),
  };
}
