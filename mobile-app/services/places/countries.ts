import type { Point } from '@seatfolk/core';

import countries from '../../data/countries.json';

/** Islands and ice with no phone numbers of their own. */
const WITHOUT_PHONE_NUMBERS = ['AQ', 'BV', 'GS', 'HM', 'PN', 'TF', 'UM'];

/** The countries that a phone number can belong to, in the order of their English names. */
export const COUNTRIES: { code: string; name: string }[] = countries
  .filter(({ code }) => !WITHOUT_PHONE_NUMBERS.includes(code))
  .map(({ code, name }) => ({ code, name }));

/** The centre of a country, given by its two-letter ISO code, and its rough span in degrees. */
export function countryView(region: string | null): (Point & { span: number }) | null {
  const wanted = region?.toUpperCase();
  const country = countries.find(({ code }) => code === wanted);
  return country ? { lat: country.lat, lon: country.lon, span: country.span } : null;
}

/** The ISO 4217 code of the money in everyday use. */
export function currencyOf(country: string): string | null {
  return countries.find(({ code }) => code === country)?.currency ?? null;
}

/** The two-letter code of a zone's country. Former names count, since phones still report them. */
export function countryOfZone(timeZone: string): string | null {
  return countries.find(({ zones }) => zones.some((zone) => zone === timeZone))?.code ?? null;
}
