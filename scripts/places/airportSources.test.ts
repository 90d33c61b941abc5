import { metersBetween } from '@seatfolk/core';
import airportData from 'airport-data-js';
import { describe, expect, it } from 'vitest';

import { CORRECTIONS, SCHEDULED, STORED_IDS } from './airportCorrections';
import { readAirportSources } from './airportSources';

const airports = new Map((await readAirportSources()).map((airport) => [airport.code, airport]));

describe('readAirportSources', () => {
  it('has every Indian airport with scheduled flights, but for a closed one and a double', async () => {
    const indian = await airportData.getAirportByCountryCode('IN');
    const missing = indian.filter(
      ({ iata, scheduled_service }) => iata && scheduled_service === 'TRUE' && !airports.has(iata),
    );
    expect(missing.map(({ iata }) => iata)).toEqual(['RAJ', 'VIZ']);
  });

  it('has every airport that a correction names', () => {
    const codes = [...Object.keys(CORRECTIONS), ...Object.keys(STORED_IDS), ...SCHEDULED];
    expect(codes.filter((code) => !airports.has(code))).toEqual([]);
  });

  it.each([
    ['JLR', { lat: 23.18, lon: 80.05 }],
    ['PAB', { lat: 21.99, lon: 82.11 }],
    ['JRG', { lat: 21.91, lon: 84.05 }],
    ['VTZ', { lat: 17.98, lon: 83.5 }],
  ])('places %s at its runway, where the sources disagree', (code, runway) => {
    expect(metersBetween(airports.get(code), runway)).toBeLessThan(2000);
  });
});
