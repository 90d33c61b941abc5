import { beforeEach, expect, test, vi } from 'vitest';
import { firstAfter } from './departure';
import { tripTimeOf } from './tripTime';

const NOW = Date.parse('2030-12-31T22:00+04:00');

beforeEach(() => {
  vi.stubEnv('TZ', 'Asia/Dubai');
  return () => vi.unstubAllEnvs();
});

test.each([
  ['Asia/Kolkata', 'Tomorrow', '12:25 AM GMT+5:30'],
  ['Asia/Muscat', 'Today', '10:55 PM'],
  [null, 'Today', '10:55 PM'],
])('on a phone in Dubai, a trip in the zone %s reads %s, %s', (zone, day, time) => {
  expect(tripTimeOf('2030-12-31T18:55Z', zone, NOW, false)).toMatchObject({ day, time });
});

test('a date in another year names it, and the clock is the phone’s kind', () => {
  expect(tripTimeOf('2031-01-02T17:05+04:00', null, NOW, true)).toMatchObject({
    day: 'Thu, 2 Jan 2031',
    time: '17:05',
  });
});

test('a trip that is repeated across a change of the clocks keeps its time of day', () => {
  const eightOnFriday = Date.UTC(2027, 10, 5, 8);
  const saturdayNoon = Date.parse('2027-11-06T12:00-04:00');
  expect(firstAfter(saturdayNoon, eightOnFriday, 'America/New_York')).toBe(
    '2027-11-07T13:00:00.000Z',
  );
});
