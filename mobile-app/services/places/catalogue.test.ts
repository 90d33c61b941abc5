import { isTimeZone, placeLabel } from '@seatfolk/core';
import { describe, expect, it } from 'vitest';

import { allPlaces, areaOf } from './catalogue';
import { currencyOf } from './countries';
import { PLACE_KINDS } from './types';

describe('allPlaces', () => {
  it('holds only places that a ride can use', () => {
    const unusable = allPlaces().filter(
      ({ place, kind, area, importance }) =>
        !(
          placeLabel.isValidSync(place.label) &&
          Math.abs(place.lat) <= 90 &&
          Math.abs(place.lon) <= 180 &&
          PLACE_KINDS.includes(kind) &&
          area !== '' &&
          importance > 0 &&
          importance <= 1
        ),
    );
    expect(unusable).toEqual([]);
  });

  it('knows the zone and the money of every place', () => {
    const unknown = allPlaces().filter(
      ({ timeZone, country }) => !isTimeZone(timeZone) || !currencyOf(country),
    );
    expect(unknown).toEqual([]);
  });

  it('keeps all of India on one clock', () => {
    const indian = allPlaces().filter(({ country }) => country === 'IN');
    expect(new Set(indian.map(({ timeZone }) => timeZone))).toEqual(new Set(['Asia/Kolkata']));
  });

  it('has places of every kind', () => {
    expect(new Set(allPlaces().map(({ kind }) => kind))).toEqual(new Set(PLACE_KINDS));
  });

  it('gives each place its own id', () => {
    expect(new Set(allPlaces().map(({ place }) => place.sourceId)).size).toBe(allPlaces().length);
  });

  it.each([
    ['iata:LKO', 'Lucknow Airport (LKO)'],
    ['geonames:1275339', 'Mumbai'],
    ['landmark:koramangala-bengaluru', 'Koramangala'],
    ['landmark:tuticorin-airport-thoothukudi', 'Thoothukudi Airport (TCR)'],
  ])('keeps the id %s, which phones have stored', (sourceId, label) => {
    expect(allPlaces().find(({ place }) => place.sourceId === sourceId).place.label).toBe(label);
  });

  it('labels every airport briefly, with its code', () => {
    const labels = allPlaces().flatMap(({ kind, place }) =>
      kind === 'airport' ? place.label : [],
    );
    expect(labels.filter((label) => !/^.{3,22} Airport \([A-Z]{3}\)$/.test(label))).toEqual([]);
  });

  it('decodes the list once', () => {
    expect(allPlaces()).toBe(allPlaces());
  });
});

describe('areaOf', () => {
  const pin = (lat, lon) => ({ label: 'Pin', lat, lon, sourceId: `pin:${lat},${lon}` });

  it('tells namesakes apart', () => {
    const namesakes = allPlaces().filter(({ place }) => place.label === 'Shivajinagar');
    expect(namesakes.map(({ place }) => areaOf(place)).sort()).toEqual(['Bengaluru', 'Pune']);
  });

  it('gives a pin the area of a place nearby, if there is one', () => {
    expect(areaOf(pin(12.936, 77.626))).toBe('Bengaluru');
    expect(areaOf(pin(15, 70))).toBeNull();
  });
});
