import { createRequire } from 'node:module';

import type { Point } from '@seatfolk/core';
import { getAllTimezones, getCountryForTimezone } from 'countries-and-timezones';
import officialCurrencies from 'country-to-currency';
import type { Country } from 'world-countries';

// The package's ES module imports JSON in a way that Node refuses; its CommonJS entry loads.
const countries: Country[] = createRequire(import.meta.url)('world-countries');

const KM_PER_DEGREE = 111;
/** Countries are not squares, so they reach farther than the root of their area. */
const SPREAD = 1.7;
const SPAN_DEGREES = { least: 0.2, most: 60 };

/** Zimbabwe's fares are paid in US dollars. */
const CURRENCIES: Record<string, string> = { ...officialCurrencies, ZW: 'USD' };

interface CountryRow extends Point {
  code: string;
  name: string;
  span: number;
  currency: string | null;
  zones: string[];
}

const NAMES = new Map(countries.map((country) => [country.cca2, country.name.common]));

export function countryName(code: string): string {
  return NAMES.get(code) ?? code;
}

function spanOf(squareKm: number): number {
  const degrees = (SPREAD * Math.sqrt(Math.max(0, squareKm))) / KM_PER_DEGREE;
  return Math.min(SPAN_DEGREES.most, Math.max(SPAN_DEGREES.least, degrees));
}

/** The rows of countries.json, in the order of their English names. */
export function readCountries(): CountryRow[] {
  const rounded = (degrees: number): number => Number(degrees.toFixed(2));
  const zones = Object.keys(getAllTimezones({ deprecated: true }));
  return countries
    .map(({ cca2, name, latlng: [lat, lon], area }) => ({
      code: cca2,
      name: name.common,
      lat: rounded(lat),
      lon: rounded(lon),
      span: rounded(spanOf(area)),
      currency: CURRENCIES[cca2] ?? null,
      zones: zones.filter((zone) => getCountryForTimezone(zone)?.id === cca2),
    }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
}
