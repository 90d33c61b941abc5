import { expect, test } from 'vitest';
import { regionAround } from './mapRegion';

test('a route over the date line is framed the short way round', () => {
  const region = regionAround(
    [
      { lat: -16.8, lon: 179.9 },
      { lat: -16.8, lon: -179.7 },
    ],
    null,
  );
  expect(region.lon).toBeCloseTo(-179.9);
  expect(region.lonSpan).toBeLessThan(1);
});

test('with no pickup the map centres on the destination, and with neither on the country', () => {
  expect(regionAround([null, { lat: 48.8, lon: 2.3 }], 'IN')).toMatchObject({
    lat: 48.8,
    lon: 2.3,
  });
  expect(regionAround([null, null], 'IN').lon).toBeCloseTo(79, -1);
});
