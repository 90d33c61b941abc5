import { createSignal } from './signal';

const SECOND = 1000;

/** How far the server's clock is ahead of the phone's. */
export const clockOffset = createSignal(0);

/** The server decides what is too early or too late, so the app goes by its clock. */
export function serverNow(): number {
  return Date.now() + clockOffset.get();
}

/** A `Date` header counts whole seconds, and was written between the request and now. */
export function learnClock(dateHeader: string, sentAt: number): void {
  const stamped = Date.parse(dateHeader);
  const [least, most] = [stamped - Date.now(), stamped + SECOND - sentAt];
  const offset = clockOffset.get();
  if (offset < least - SECOND || offset > most + SECOND)
    clockOffset.set(Math.round((least + most) / 2));
}
