import type { Point } from '@seatfolk/core';

import countries from '../../data/countries.json';

/** The centre of a country, given by its two-letter ISO code, and its rough span in degrees. */
export function countryView(region: string | null): (Point & { span: number }) | null {
  const wanted = region?.toUpperCase();
  const country = countries.find(({ code }) => code === wanted);
  return country ? { lat: country.lat, lon: country.lon, span: country.span } : null;
}
