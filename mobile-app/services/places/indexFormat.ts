/** What a term is to a place. A whole name is one term, without its spaces. */
export const ROLES = ['label', 'alias', 'word', 'variant', 'context'] as const;

/**
 * - `label`, `alias`: that name in full.
 * - `word`: one word of either, or its initials.
 * - `variant`: the name in another script, or in a spelling that nobody vetted.
 * - `context`: a word of the city that it is in.
 */
export type Role = (typeof ROLES)[number];

export interface Mention {
  /** The place's position in the list. */
  position: number;
  role: Role;
}

export interface IndexEntry {
  term: string;
  mentions: Mention[];
}

export const ENTRY_SEPARATOR = ' ';

/** Sorts before every letter and digit, so the stored entries are in the order of their terms. */
export const TERM_END = ',';

const RADIX = 36;

export const encodeNumber = (number: number): string => number.toString(RADIX);
export const decodeNumber = (digits: string): number => parseInt(digits, RADIX);

export function encodeEntry({ term, mentions }: IndexEntry): string {
  const packed = mentions.map(
    ({ position, role }) => position * ROLES.length + ROLES.indexOf(role),
  );
  return [term, ...packed.map(encodeNumber)].join(TERM_END);
}

function decodeMention(digits: string): Mention {
  const packed = decodeNumber(digits);
  return {
    position: Math.floor(packed / ROLES.length),
    role: ROLES[packed % ROLES.length] as Role,
  };
}

export function decodeEntry(row: string): IndexEntry {
  const fields = row.split(TERM_END);
  return { term: fields[0] ?? '', mentions: fields.slice(1).map(decodeMention) };
}
