import { placeLabel } from '@seatfolk/core';
import { describe, expect, it } from 'vitest';

import { allPlaces } from './catalogue';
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

  it('has places of every kind', () => {
    expect(new Set(allPlaces().map(({ kind }) => kind))).toEqual(new Set(PLACE_KINDS));
  });

  it('gives each place its own id', () => {
    expect(new Set(allPlaces().map(({ place }) => place.sourceId)).size).toBe(allPlaces().length);
  });

  it('decodes the list once', () => {
    expect(allPlaces()).toBe(allPlaces());
  });
});
