import { expect, test } from 'vitest';
import { departureInWords, zoneName } from '../words/times';
import { momentOf } from './zones';

test.each([
  ['2027-01-09T05:30', 'Asia/Kolkata', '2027-01-08T00:00Z', '2027-01-09T00:00Z'],
  ['2027-01-09T00:00', 'Pacific/Kiritimati', '2027-01-01T00:00Z', '2027-01-08T10:00Z'],
  // The hour that New York has twice: at its first 1:05, at its second, and after both.
  ['2027-11-07T01:45', 'America/New_York', '2027-11-07T05:05Z', '2027-11-07T05:45Z'],
  ['2027-11-07T01:45', 'America/New_York', '2027-11-07T06:05Z', '2027-11-07T06:45Z'],
  ['2027-11-07T01:45', 'America/New_York', '2027-11-07T09:00Z', '2027-11-07T06:45Z'],
  // The hour that it skips.
  ['2027-03-14T02:30', 'America/New_York', '2027-03-01T00:00Z', '2027-03-14T07:30Z'],
])('%s in %s, asked at %s, is %s', (wall, zone, now, moment) => {
  expect(momentOf(Date.parse(`${wall}Z`), zone, Date.parse(now))).toBe(Date.parse(moment));
});

test('a zone is named by its offset', () => {
  const zones = ['Asia/Kolkata', 'America/St_Johns', 'Australia/Brisbane', 'Europe/London'];
  expect(zones.map((zone) => zoneName(Date.UTC(2027, 0), zone))).toEqual([
    'GMT+5:30',
    'GMT-3:30',
    'GMT+10',
    'GMT',
  ]);
});

test('a departure names another year, and UTC when it has no zone', () => {
  const words = (timeZone) =>
    departureInWords({ departAt: '2027-12-31T18:35:00Z', timeZone }, Date.UTC(2027, 11, 20));
  expect(['Asia/Kolkata', null].map(words)).toEqual([
    'Sat, 1 Jan 2028, 12:05 AM',
    'Fri, 31 Dec, 6:35 PM UTC',
  ]);
});
