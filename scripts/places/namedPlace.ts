import type { ListedPlace } from '../../mobile-app/services/places/listFormat';

/** A place with the other names that find it. They go into the index, and are never shown. */
export interface NamedPlace extends ListedPlace {
  /** Codes, and full, short and former names. */
  aliases: string[];
  /** Other scripts, and spellings that nobody vetted. */
  variants?: string[];
  /** Other names of its city, so that "bombay airport" finds Mumbai's. */
  areaAliases: string;
}
