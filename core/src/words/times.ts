import { DAY, HOUR, MINUTE } from '../rules/limits';
import { offsetAt } from '../rules/zones';
import { plural } from './text';

// The formats here take a wall time, as `wallTimeOf` gives it.

export const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export const twoDigits = (value: number): string => String(value).padStart(2, '0');
export const weekdayOf = (wallTime: number): string =>
  WEEKDAYS[new Date(wallTime).getUTCDay()] ?? '';
export const monthOf = (wallTime: number): string => MONTHS[new Date(wallTime).getUTCMonth()] ?? '';

export function formatClock(wallTime: number, uses24HourClock = false): string {
  const date = new Date(wallTime);
  const [hours, minutes] = [date.getUTCHours(), twoDigits(date.getUTCMinutes())];
  if (uses24HourClock) return `${twoDigits(hours)}:${minutes}`;
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** Such as `Tue, 12 Jan`, with the year when it is not this one. */
export function formatDate(wallTime: number, wallNow: number): string {
  const date = new Date(wallTime);
  const day = `${weekdayOf(wallTime).slice(0, 3)}, ${date.getUTCDate()} ${monthOf(wallTime).slice(0, 3)}`;
  const year = date.getUTCFullYear();
  return year === new Date(wallNow).getUTCFullYear() ? day : `${day} ${year}`;
}

/** Such as `GMT+5:30`. */
export function zoneName(moment: number, timeZone: string): string {
  const offset = offsetAt(moment, timeZone);
  if (offset === 0) return 'GMT';
  const span = formatClock(Math.abs(offset), true).replace(/^0|:00$/g, '');
  return `GMT${offset < 0 ? '-' : '+'}${span}`;
}

/** A ride's day and time for a text that is read later, by someone whose phone is unknown. */
export function departureInWords(
  ride: { departAt: string; timeZone: string | null },
  now: number,
): string {
  const departure = Date.parse(ride.departAt);
  const offset = ride.timeZone ? offsetAt(departure, ride.timeZone) : 0;
  const words = `${formatDate(departure + offset, now + offset)}, ${formatClock(departure + offset)}`;
  return ride.timeZone ? words : `${words} UTC`;
}

/** A span in its largest unit, rounded up: `10 minutes`, `1 hour`, `30 days`. */
export function spanInWords(ms: number): string {
  if (ms >= DAY) return plural(Math.ceil(ms / DAY), 'day');
  return ms >= HOUR
    ? plural(Math.ceil(ms / HOUR), 'hour')
    : plural(Math.ceil(ms / MINUTE), 'minute');
}
