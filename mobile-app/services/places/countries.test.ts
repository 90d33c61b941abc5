import { isSupportedCountry } from 'libphonenumber-js';
import { describe, expect, it } from 'vitest';

import { COUNTRIES, countryOfZone, countryView, currencyOf } from './countries';

describe('countryView', () => {
  it.each(['IN', 'in'])('centres on the country %s', (region) => {
    expect(countryView(region)).toEqual({ lat: 20, lon: 77, span: expect.closeTo(28, 0) });
  });

  it('shows a small country closer', () => {
    expect(countryView('SG').span).toBeLessThan(1);
  });

  it.each([null, '', 'ZZ', '419'])('knows no country for %s', (region) => {
    expect(countryView(region)).toBeNull();
  });
});

describe('countryOfZone', () => {
  it.each([
    ['Asia/Kolkata', 'IN'],
    ['Asia/Calcutta', 'IN'],
    ['Asia/Katmandu', 'NP'],
    ['Asia/Saigon', 'VN'],
    ['Europe/Kiev', 'UA'],
    ['America/Buenos_Aires', 'AR'],
    ['US/Pacific', 'US'],
    ['Europe/Berlin', 'DE'],
    ['Europe/Oslo', 'NO'],
    ['Asia/Kuwait', 'KW'],
  ])('places %s in %s', (timeZone, country) => {
    expect(countryOfZone(timeZone)).toBe(country);
  });

  it.each(['UTC', 'Etc/GMT-5', 'Asia', ''])('knows no country for "%s"', (timeZone) => {
    expect(countryOfZone(timeZone)).toBeNull();
  });
});

describe('currencyOf', () => {
  it.each([
    ['IN', 'INR'],
    ['CU', 'CUP'],
    ['CK', 'NZD'],
    ['ZW', 'USD'],
    ['ZZ', null],
  ])('gives the everyday money of %s', (country, currency) => {
    expect(currencyOf(country)).toBe(currency);
  });
});

describe('COUNTRIES', () => {
  it('goes by English name', () => {
    const names = COUNTRIES.map(({ name }) => name);
    expect(names).toEqual(names.toSorted((a, b) => a.localeCompare(b, 'en')));
    expect(COUNTRIES).toContainEqual({ code: 'IN', name: 'India' });
  });

  it('holds only countries whose numbers can be read', () => {
    expect(COUNTRIES.filter(({ code }) => !isSupportedCountry(code))).toEqual([]);
  });
});
