import { HOUR, MINUTE, visibleOnly } from '@seatfolk/core';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export function formatDistance(meters: number): string {
  const rounded = Math.round(meters / 10) * 10;
  if (rounded < 1000) return `${rounded} m`;
  return `${Number((meters / 1000).toFixed(meters < 10_000 ? 1 : 0))} km`;
}

/** Such as `1 h 35 min`. */
export function formatSpan(ms: number): string {
  const whole = Math.round(ms / MINUTE) * MINUTE;
  const [hours, minutes] = [Math.floor(whole / HOUR), (whole % HOUR) / MINUTE];
  return [hours > 0 && `${hours} h`, (minutes > 0 || hours === 0) && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

const isVisible = (text: string): boolean => visibleOnly(text) !== '';
const wordsOf = (name: string): string[] => name.split(/\s+/).filter(isVisible);

export function firstNameOf(name: string): string {
  return wordsOf(name)[0] ?? '';
}

/** The first whole characters of the first and last words. */
export function initialsOf(name: string): string {
  const letters = wordsOf(name).map((word) => [...splitGraphemes(word)].find(isVisible));
  return (letters.length > 1 ? [letters[0], letters.pop()] : letters).join('').toUpperCase();
}
