import { expect, test } from 'vitest';
import { formatDistance, initialsOf } from './format';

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
  ['🇮🇳 Rao', '🇮🇳R'],
  ['\u200fعائشہ \u200eKhan', 'عK'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
