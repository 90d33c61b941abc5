import { isoAt, MINUTE, TIMING } from '@seatfolk/core';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

export const MINUTE_STEP = 5;

/** About half an hour ahead, on a time that the picker offers. */
export function defaultDeparture(now: number): string {
  const step = MINUTE_STEP * MINUTE;
  return isoAt(Math.ceil((now + 30 * MINUTE) / step) * step);
}

export function bookableDays(now: number): Date[] {
  return eachDayOfInterval({ start: now, end: now + TIMING.longestNotice });
}

/** The given time of day on `day`, in the device's zone. */
export function atLocalTime(day: Date, hours: number, minutes: number): string {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes).toISOString();
}
