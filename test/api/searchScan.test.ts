import { isMatch, isOnDriverBoard, rankMatches } from '@seatfolk/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../fakes/clock';
import { moved } from '../support/geo';
import { ok } from '../support/http';
import { idsOf } from '../support/lists';
import { driving } from '../support/people';
import { setUpWorld } from '../support/world';

const world = setUpWorld('postgres');

const SITES = [
  ['a city', 13.1986, 77.7066],
  ['a corner of geohash cells of every size', 45, 45],
  ['the equator at the prime meridian', 0, 0],
  ['the date line from the west', 0, 180],
  ['the date line from the east', -16.8, -179.995],
  ['the far north', 78.246, 15.465],
  ['85 degrees north', 85, 0],
  ['85 degrees south at the date line', -84.995, 180],
  ['a kilometre from the North Pole', 89.991, -60],
  ['the North Pole', 90, 0],
  ['the South Pole', -90, 120],
].map(([name, lat, lon], seed) => ({ name, site: { lat, lon }, seed }));

const bearing = fc.oneof(fc.constantFrom(0, 90, 180, 270), fc.nat(359));

/** Places on the edge of a circle, a millimetre to either side of it, and all over it. */
function around(centre, radius) {
  const meters = fc.oneof(
    fc.constantFrom(radius, radius - 0.001, radius + 0.001),
    fc.nat(radius * 1.2),
  );
  return fc.tuple(meters, bearing).map(([far, towards]) => moved(centre, far, towards));
}
const atOrAround = (centre, radius) => fc.oneof(fc.constant(centre), around(centre, radius));

const HALF_HOUR = 30 * MINUTE;
const timeOffset = fc.oneof(
  fc.constantFrom(HALF_HOUR, -HALF_HOUR, HALF_HOUR + 1, -HALF_HOUR - 1),
  fc.integer({ min: -HALF_HOUR, max: HALF_HOUR }),
);

/** Rides with all kinds of past, and two people to look for them, one of whom has been on some. */
async function scatter(ends, seed) {
  const [creator, insider, outsider] = [
    await world.woman(),
    await world.person(driving(7)),
    await world.driver(5),
  ];
  const pasts = {
    none: async () => {},
    joined: (ride) => insider.join(ride),
    left: (ride) => insider.join(ride).then(() => insider.leave(ride)),
    removed: (ride) => insider.join(ride).then(() => creator.remove(ride, insider)),
    driving: (ride) => insider.accept(ride),
    driven: async (ride) => (await world.driver()).accept(ride),
    cancelled: (ride) => creator.cancel(ride),
  };
  const anyRide = fc.record({
    ...ends,
    departAt: timeOffset.map((offset) => world.clock.in(HOUR + offset)),
    carSize: fc.constantFrom(5, 7),
    partySize: fc.constantFrom(1, 1, 2, 4),
    needsDriver: fc.constantFrom(true, true, true, false),
    girlsOnly: fc.constantFrom(false, false, false, true),
    past: fc.oneof(fc.constant('none'), fc.constantFrom(...Object.keys(pasts))),
  });
  const records = [];
  for (const { past, ...plan } of fc.sample(anyRide, { seed, numRuns: 30, unbiased: true })) {
    const ride = await creator.newRide(plan);
    await pasts[past](ride);
    records.push(await world.store.rides.byId(ride.id));
  }
  return { records, viewers: [insider, outsider] };
}

test.each(SITES)('the search equals a plain scan at $name', async ({ site, seed }) => {
  // First with the destinations at the site, then with the pickups there.
  const elsewhere = moved(site, 20_000, 100);
  for (const [from, to] of [
    [elsewhere, site],
    [site, elsewhere],
  ]) {
    const { records, viewers } = await scatter(
      { pickup: around(from, 5000), destination: around(to, 1500) },
      seed,
    );
    const anyQuery = fc.record({
      pickup: atOrAround(from, 5000),
      destination: atOrAround(to, 1500),
      time: fc.oneof(fc.constant(0), timeOffset).map((offset) => world.clock.in(HOUR + offset)),
      seats: fc.constantFrom(1, 1, 2, 3),
    });
    let matches = 0;
    const agrees = fc.asyncProperty(anyQuery, fc.nat(1), async (query, viewer) => {
      const searcher = viewers[viewer];
      const scan = rankMatches(
        records.filter((ride) => isMatch(ride, query, searcher, world.now())),
        query,
      );
      const reply = await ok(searcher.search(query));
      for (const list of ['rides', 'withDriver']) {
        expect(reply[list]).toMatchObject(
          scan[list].map(({ ride, destinationMeters, pickupMeters, minutesApart }) => ({
            id: ride.id,
            destinationMeters: expect.closeTo(destinationMeters),
            pickupMeters: expect.closeTo(pickupMeters),
            minutesApart,
          })),
        );
        matches += scan[list].length;
      }
    });
    await fc.assert(agrees, { seed: seed + 100, numRuns: 30, unbiased: true });
    expect(matches).toBeGreaterThan(30);
  }
});

test.each(SITES)('the Driver Board equals a plain scan at $name', async ({ site, seed }) => {
  const ends = { pickup: around(site, 50_000), destination: fc.constant(moved(site, 90_000)) };
  const { records, viewers } = await scatter(ends, seed);
  records.sort((a, b) => (a.departAt + a.id < b.departAt + b.id ? -1 : 1));
  // The earliest rides are now just on and just off the board.
  world.clock.advance(HOUR);

  let listed = 0;
  const agrees = fc.asyncProperty(
    fc.option(atOrAround(site, 50_000)),
    fc.nat(1),
    async (near, viewer) => {
      const scan = records.filter((ride) =>
        isOnDriverBoard(ride, viewers[viewer], near, world.now()),
      );
      expect(idsOf((await ok(viewers[viewer].board(near))).rides)).toEqual(idsOf(scan));
      listed += scan.length;
    },
  );
  await fc.assert(agrees, { seed: seed + 100, numRuns: 30, unbiased: true });
  expect(listed).toBeGreaterThan(30);
});

test('a ride stored a hair from zero is found from zero', async () => {
  const at = (lat, lon) => ({ label: 'Buoy', lat, lon, sourceId: '' });
  const ride = await (
    await world.woman()
  ).newRide({ pickup: at(5e-324, 1), destination: at(1e-200, -1e-200) });
  const driver = await world.driver();
  expect(
    idsOf((await ok(driver.search({ pickup: at(0, 1), destination: at(0, 0) }))).rides),
  ).toEqual([ride.id]);
  expect(idsOf((await ok(driver.board(at(0, 1)))).rides)).toEqual([ride.id]);
});
