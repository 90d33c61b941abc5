import { DAY, formatClock, formatDate, HOUR, MINUTE, offsetAt, zoneName } from '@seatfolk/core';
import { formatSpan } from './format';

const COUNTDOWN_FROM = 3 * HOUR;

/** A trip's time as its pickup's clocks show it. With no zone, they are the phone's. */
export interface TripTime {
  /** `Today`, `Tomorrow` or the date. */
  day: string;
  clock: string;
  /** Named only where the phone's clock reads otherwise. */
  zone: string | null;
  /** The clock with the zone. */
  time: string;
}

const phoneOffsetAt = (moment: number): number => -new Date(moment).getTimezoneOffset() * MINUTE;

export function tripTimeOf(
  at: string | number,
  timeZone: string | null | undefined,
  now: number,
  uses24HourClock: boolean,
): TripTime {
  const moment = new Date(at).getTime();
  const offsetOf = (time: number): number =>
    timeZone ? offsetAt(time, timeZone) : phoneOffsetAt(time);
  const [wallTime, wallNow] = [moment + offsetOf(moment), now + offsetOf(now)];
  const daysAhead = Math.floor(wallTime / DAY) - Math.floor(wallNow / DAY);
  const clock = formatClock(wallTime, uses24HourClock);
  const zone =
    timeZone && wallTime - moment !== phoneOffsetAt(moment) ? zoneName(moment, timeZone) : null;
  return {
    day: ['Today', 'Tomorrow'][daysAhead] ?? formatDate(wallTime, wallNow),
    clock,
    zone,
    time: zone ? `${clock} ${zone}` : clock,
  };
}

/** Such as `In 25 min`, once a departure is close. */
export function countdownTo(departAt: string, now: number): string | null {
  const ahead = Date.parse(departAt) - now;
  return ahead > 0 && ahead <= COUNTDOWN_FROM ? `In ${formatSpan(Math.max(ahead, MINUTE))}` : null;
}

/** Such as `5 min`, `3 h` or `Thu, 7 Jan`. */
export function ageOf(time: string, now: number): string {
  const moment = Date.parse(time);
  const age = now - moment;
  if (age < MINUTE) return 'Now';
  if (age < DAY) return formatSpan(age - (age % (age < HOUR ? MINUTE : HOUR)));
  return formatDate(moment + phoneOffsetAt(moment), now + phoneOffsetAt(now));
}
