import { DAY, isoAt, MINUTE, momentOf, TIMING, wallTimeOf } from '@seatfolk/core';

export const MINUTE_STEP = 5;

export const startOfDay = (wallTime: number): number => Math.floor(wallTime / DAY) * DAY;

/** About half an hour ahead, on a time that the picker offers. */
export function defaultDeparture(now: number): string {
  const step = MINUTE_STEP * MINUTE;
  return isoAt(Math.ceil((now + 30 * MINUTE) / step) * step);
}

/** The wall time at which each day starts, from today. */
export function bookableDays(timeZone: string, now: number): number[] {
  const today = startOfDay(wallTimeOf(now, timeZone));
  const last = startOfDay(wallTimeOf(now + TIMING.longestNotice, timeZone));
  return Array.from({ length: (last - today) / DAY + 1 }, (_, days) => today + days * DAY);
}

/** The same reading of the clock, in another zone. */
export function rezoned(time: string, from: string, to: string, now: number): string {
  return from === to ? time : isoAt(momentOf(wallTimeOf(Date.parse(time), from), to, now));
}

/** `wallTime`, or that time of day on the first later day on which it is after `earliest`. */
export function firstAfter(earliest: number, wallTime: number, timeZone: string): string {
  const daysBehind = (startOfDay(wallTimeOf(earliest, timeZone)) - startOfDay(wallTime)) / DAY;
  const onDay = (days: number): number => momentOf(wallTime + days * DAY, timeZone, earliest);
  const days = Math.max(0, daysBehind);
  return isoAt(onDay(days) > earliest ? onDay(days) : onDay(days + 1));
}
