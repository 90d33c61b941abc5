import fc from 'fast-check';
import { expect, test } from 'vitest';
import { moved } from '../../../test/support/geo';
import { boxAround, metersBetween } from './geo';

const METERS_PER_DEGREE = (6_371_000 * Math.PI) / 180;

const within = (limit) => fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((n) => n / 1e4);
const anyStep = fc.tuple(
  fc.record({ lat: within(90), lon: within(180) }),
  fc.nat(50_000),
  fc.nat(359),
);

test.each([
  ['along a meridian', [12, 77], [13, 77], 1],
  ['across the date line', [0, 179.5], [0, -179.5], 1],
  ['over the pole', [89, 10], [89, -170], 2],
  ['between two spellings of the pole', [90, 0], [90, 135], 0],
  ['to the other side of the Earth', [0, 0], [0, 180], 180],
])('the distance %s', (_where, [lat, lon], [toLat, toLon], degrees) => {
  expect(metersBetween({ lat, lon }, { lat: toLat, lon: toLon })).toBeCloseTo(
    degrees * METERS_PER_DEGREE,
    3,
  );
});

test('a whole number of metres measures as exactly that, so float noise decides no edge', () => {
  const measuresExactly = fc.property(anyStep, ([from, meters, bearing]) => {
    expect(metersBetween(from, moved(from, meters, bearing))).toBe(meters);
  });
  fc.assert(measuresExactly, { seed: 1, numRuns: 2000 });
});

test('the box around a circle holds its whole edge', () => {
  const holdsEdge = fc.property(anyStep, ([centre, meters, bearing]) => {
    const { south, north, west, east } = boxAround(centre, meters);
    const { lat, lon } = moved(centre, meters, bearing);
    expect(lat >= south && lat <= north).toBe(true);
    expect([lon - 360, lon, lon + 360].some((turned) => turned >= west && turned <= east)).toBe(
      true,
    );
  });
  fc.assert(holdsEdge, { seed: 2, numRuns: 2000 });
});
