import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

type Time = string | number | Date;

export function plural(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatClock(time: Time, uses24HourClock: boolean): string {
  return format(time, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

export function formatWeekday(time: Time): string {
  return format(time, 'EEE');
}

export function formatDate(time: Time): string {
  return format(time, 'EEE, d MMM');
}

export function formatDay(time: Time, now: number): string {
  if (isSameDay(time, now)) return 'Today';
  return isSameDay(time, addDays(now, 1)) ? 'Tomorrow' : formatDate(time);
}

export function formatDistance(meters: number): string {
  const rounded = Math.round(meters / 10) * 10;
  if (rounded < 1000) return `${rounded} m`;
  return `${Number((meters / 1000).toFixed(meters < 10_000 ? 1 : 0))} km`;
}

/** The first letters of the first and last words. */
export function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return (letters.length > 1 ? [letters[0], letters.pop()] : letters).join('').toUpperCase();
}
