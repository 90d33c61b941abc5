import { isTimeZone } from '@seatfolk/core';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { allPlaces } from './catalogue';
import { customsAt } from './localCustoms';

vi.mock('@seatfolk/core', async (original) => {
  const core = await original();
  return { ...core, isTimeZone: vi.fn(core.isTimeZone) };
});

const JANUARY = Date.UTC(2030, 0, 15);
const JULY = Date.UTC(2030, 6, 15);

const named = (text) =>
  allPlaces().find(({ place }) => [place.label, place.sourceId].includes(text)).place;
const pin = (lat, lon) => ({ label: 'Pin', lat, lon, sourceId: `pin:${lat},${lon}` });

describe('customsAt', () => {
  afterEach(() => vi.mocked(isTimeZone).mockReset());

  it.each([
    ['Koramangala', 'Asia/Kolkata', 'INR'],
    ['Kathmandu', 'Asia/Kathmandu', 'NPR'],
    ['Colombo', 'Asia/Colombo', 'LKR'],
    ['iata:JFK', 'America/New_York', 'USD'],
    ['iata:DXB', 'Asia/Dubai', 'AED'],
  ])('gives %s its own zone and money', (text, timeZone, currency) => {
    expect(customsAt(named(text), 'Asia/Calcutta', JANUARY)).toEqual({ timeZone, currency });
  });

  it.each([
    ['Asia/Calcutta', 'INR'],
    ['Asia/Katmandu', 'NPR'],
  ])('lets a phone on %s decide for a pin at the border', (timeZone, currency) => {
    expect(customsAt(pin(27, 84.87), timeZone, JANUARY)).toEqual({ timeZone, currency });
  });

  it('compares the clocks as they stand now', () => {
    const inPhoenix = pin(33.45, -112.07);
    expect(customsAt(inPhoenix, 'America/Denver', JANUARY).timeZone).toBe('America/Denver');
    expect(customsAt(inPhoenix, 'America/Denver', JULY).timeZone).toBe('America/Phoenix');
  });

  it.each([
    ['a phone from abroad', pin(12.936, 77.626), 'Europe/London'],
    ['a pin far out at sea', pin(15, 70), 'Asia/Colombo'],
    ['a phone with no usable zone', pin(12.936, 77.626), 'Etc/Unknown'],
  ])('goes by the nearest listed place for %s', (_what, place, phoneZone) => {
    expect(customsAt(place, phoneZone, JANUARY)).toEqual({
      timeZone: 'Asia/Kolkata',
      currency: 'INR',
    });
  });

  it.each([
    [['Europe/Kyiv'], 'Europe/Kiev'],
    [['Europe/Kyiv', 'Europe/Kiev'], 'Europe/London'],
  ])('on a phone that lacks %j, takes %s', (unknown, timeZone) => {
    vi.mocked(isTimeZone).mockImplementation((name) => !unknown.includes(name));
    for (const place of [named('Kyiv'), pin(50.4, 30.5)])
      expect(customsAt(place, 'Europe/London', JANUARY)).toEqual({ timeZone, currency: 'UAH' });
  });
});
