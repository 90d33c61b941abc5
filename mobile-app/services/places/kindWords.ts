import { PLACE_KINDS, type PlaceKind } from './types';

/** Words that fit any place of a kind, whether or not its name has them. */
const KIND_WORDS: Record<PlaceKind, string[]> = {
  airport: ['airport', 'international', 'domestic', 'terminal', '1', '2', '3'],
  city: ['city'],
  campus: ['campus', 'college', 'university'],
  railway: ['railway', 'train', 'station', 'junction', 'jn'],
  bus: ['bus', 'stand', 'station', 'stop', 'terminal', 'depot'],
  metro: ['metro', 'station'],
  tech_park: ['tech', 'it', 'park'],
  locality: [],
};

const TERMINALS = [1, 2, 3].flatMap((number) => [`terminal ${number}`, `t ${number}`]);

/** What people type when they mean the nearest one. */
const KIND_NAMES: Partial<Record<PlaceKind, string[]>> = {
  airport: ['airports', 'air port', 'domestic airport', 'international airport', ...TERMINALS],
  railway: ['railway station', 'train station', 'station'],
  bus: ['bus', 'bus stand', 'bus station', 'bus stop'],
  metro: ['metro station'],
};

/** "rai" is as likely to be Raipur as a railway station. */
const SHORTEST_KIND_NAME = 4;

export function kindWordFrom(prefix: string, kind: PlaceKind): string | undefined {
  return KIND_WORDS[kind].find((word) => word.startsWith(prefix));
}

export function mayBeKindWord(prefix: string): boolean {
  return PLACE_KINDS.some((kind) => kindWordFrom(prefix, kind));
}

/** The kind, if the words name it and no place in particular. */
export function kindNamedBy(words: string[]): PlaceKind | undefined {
  const text = words.join(' ');
  const isMeant = (name: string): boolean =>
    text.length < SHORTEST_KIND_NAME ? name === text : name.startsWith(text);
  return PLACE_KINDS.find((kind) => KIND_NAMES[kind]?.some(isMeant));
}
