import { expect, test } from 'vitest';
import { formatClock, formatDay, formatDistance, initialsOf } from './format';

test.each([
  [194, '190 m'],
  [996, '1 km'],
  [1840, '1.8 km'],
  [24_600, '25 km'],
])('%d metres reads as %s', (meters, text) => {
  expect(formatDistance(meters)).toBe(text);
});

test.each([
  ['asha  k nair ', 'AN'],
  ['Meera', 'M'],
  ['🧳 Rao', '🧳R'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test('days and times read in the device’s zone and clock', () => {
  const now = new Date(2030, 11, 31, 23, 55).getTime();
  expect(formatDay(new Date(2031, 0, 1, 0, 25), now)).toBe('Tomorrow');
  expect(formatDay(new Date(2031, 0, 2), now)).toBe('Thu, 2 Jan');
  expect([formatClock(now, false), formatClock(now, true)]).toEqual(['11:55 PM', '23:55']);
});
