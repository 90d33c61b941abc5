import { DAY, MINUTE } from './limits';

const readers = new Map<string, Intl.DateTimeFormat>();

/** Throws a RangeError for a zone that the engine does not know. */
function readerFor(timeZone: string): Intl.DateTimeFormat {
  // A zone's name has no case, so its spellings cannot fill the map.
  const key = timeZone.toLowerCase();
  const reader =
    readers.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  readers.set(key, reader);
  return reader;
}

export function isTimeZone(name: string): boolean {
  try {
    return /^[a-z][\w+/-]{0,63}$/i.test(name) && Boolean(readerFor(name));
  } catch {
    return false;
  }
}

/**
 * How far the zone's clocks are ahead of UTC at a moment, in milliseconds. It is read from a
 * formatted date, because Hermes lacks the `longOffset` style on which the zone libraries rely.
 */
export function offsetAt(moment: number, timeZone: string): number {
  const shown = readerFor(timeZone).format(moment).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute] = shown.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(moment / MINUTE) * MINUTE;
}

/** What the zone's clocks read at a moment, as the moment at which UTC's clocks read the same. */
export function wallTimeOf(moment: number, timeZone: string): number {
  return moment + offsetAt(moment, timeZone);
}

/**
 * The moment at which the zone's clocks read `wallTime`. Where they go back and read it twice, it
 * is the first that is still to come. Where they skip it, it is as far past the jump.
 */
export function momentOf(wallTime: number, timeZone: string, now: number): number {
  const before = wallTime - offsetAt(wallTime - DAY, timeZone);
  const after = wallTime - offsetAt(wallTime + DAY, timeZone);
  const moments = [before, after].filter((moment) => wallTimeOf(moment, timeZone) === wallTime);
  return moments.find((moment) => moment > now) ?? moments.pop() ?? before;
}
