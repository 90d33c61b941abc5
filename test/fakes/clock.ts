export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface FakeClock {
  now(): number;
  /** The time `ms` from now, as the API spells it. */
  in(ms: number): string;
  advance(ms: number): void;
  /** Moves to `offsetMs` after a time. */
  set(time: string, offsetMs?: number): void;
}

/** A clock that stands still until it is moved. */
export function createFakeClock(start: string): FakeClock {
  let now = Date.parse(start);
  return {
    now: () => now,
    in: (ms) => new Date(now + ms).toISOString(),
    advance(ms) {
      now += ms;
    },
    set(time, offsetMs = 0) {
      now = Date.parse(time) + offsetMs;
    },
  };
}
