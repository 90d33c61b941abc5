import {
  earliestFirst,
  fitOf,
  isOnDriverBoard,
  positionOf,
  rankMatches,
  rankNearRides,
  segmentOf,
  SEGMENTS,
  viewOf,
} from '@seatfolk/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../fakes/clock';
import { moved } from '../support/geo';
import { ok } from '../support/http';
import { idsOf } from '../support/lists';
import { driving } from '../support/people';
import { onBothStores, setUpWorld } from '../support/world';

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
async function scatter(world, ends, seed) {
  const [creator, insider, outsider] = [
    await world.woman(),
    await world.person(driving(7)),
    await world.driver(5),
  ];
  const [blocked, blocker] = [await world.person(driving(7)), await world.woman()];
  for (const viewer of [insider, outsider])
    await Promise.all([ok(viewer.block(blocked)), ok(blocker.block(viewer))]);
  const pasts = {
    none: async () => {},
    joined: (ride) => insider.join(ride),
    left: (ride) => insider.join(ride).then(() => insider.leave(ride)),
    removed: (ride) => insider.join(ride).then(() => creator.remove(ride, insider)),
    driving: (ride) => insider.accept(ride),
    driven: async (ride) => (await world.driver()).accept(ride),
    cancelled: (ride) => insider.join(ride).then(() => creator.cancel(ride)),
    blocked: (ride) => blocked.join(ride),
    blockedDrives: (ride) => blocked.accept(ride),
    blockedLeft: (ride) => blocked.join(ride).then(() => blocked.leave(ride)),
    leftToBlocker: (ride) => pasts.left(ride).then(() => blocker.join(ride)),
  };
  const anyRide = fc.record({
    departAt: timeOffset.map((offset) => world.clock.in(HOUR + offset)),
    ...ends,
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
  const seenBy = (viewer) =>
    records
      .flatMap(
        (ride) =>
          viewOf(ride, { ...viewer, blockedIds: [blocked.id, blocker.id] }, world.now()) ?? [],
      )
      .sort((a, b) => earliestFirst(positionOf(a), positionOf(b)));
  return { seenBy, viewers: [insider, outsider] };
}

test.each(SITES)('the search equals a plain scan at $name', async ({ site, seed }) => {
  // First with the destinations at the site, then with the pickups there.
  const elsewhere = moved(site, 20_000, 100);
  for (const [from, to] of [
    [elsewhere, site],
    [site, elsewhere],
  ]) {
    const { seenBy, viewers } = await scatter(
      world,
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
        seenBy(searcher).filter(
          (ride) => fitOf(ride, query, searcher.profile, world.now()) === 'match',
        ),
        query,
      );
      const reply = await ok(searcher.search(query));
      for (const list of ['rides', 'withDriver']) {
        expect(reply[list]).toMatchObject(
          scan[list].map(({ id, destinationMeters, pickupMeters, minutesApart }) => ({
            id,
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
  const { seenBy, viewers } = await scatter(world, ends, seed);
  // The earliest rides are now just on and just off the board.
  world.clock.advance(HOUR);

  let listed = 0;
  const agrees = fc.asyncProperty(
    fc.option(atOrAround(site, 50_000)),
    fc.nat(1),
    async (near, viewer) => {
      const scan = seenBy(viewers[viewer]).filter((ride) =>
        isOnDriverBoard(ride, viewers[viewer].profile, near, world.now()),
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

onBothStores('plain scans', (world) => {
  // Trips whose quarter is under 1.5 km, between the limits, and over 5 km.
  const TRIPS = [
    [4000, 1500],
    [12_000, 3000],
    [40_000, 5000],
  ];

  test.each(SITES.filter(({ seed }) => seed % 2 === 0))(
    'near rides at $name',
    async ({ site, seed }) => {
      const [length, radius] = TRIPS[seed % TRIPS.length];
      const from = moved(site, length, 100);
      const aroundNoon = (offsets) => offsets.map((offset) => world.clock.in(5 * HOUR + offset));
      const { seenBy, viewers } = await scatter(
        world,
        {
          pickup: around(from, Math.min(5000, length / 4)),
          destination: around(site, radius),
          departAt: aroundNoon(
            fc.oneof(
              timeOffset,
              timeOffset.map((offset) => 6 * offset),
            ),
          ),
        },
        seed,
      );
      const anyQuery = fc.record({
        pickup: atOrAround(from, 1000),
        destination: atOrAround(site, 1000),
        time: aroundNoon(fc.oneof(fc.constant(0), timeOffset)),
        seats: fc.constantFrom(1, 1, 3),
      });
      let listed = 0;
      const agrees = fc.asyncProperty(
        anyQuery,
        fc.constantFrom(...viewers),
        async (query, viewer) => {
          const near = seenBy(viewer).filter(
            (ride) => fitOf(ride, query, viewer.profile, world.now()) === 'near',
          );
          expect(idsOf((await ok(viewer.nearby(query))).rides)).toEqual(
            idsOf(rankNearRides(near, query)),
          );
          listed += near.length;
        },
      );
      await fc.assert(agrees, { seed, numRuns: 30, unbiased: true });
      expect(listed).toBeGreaterThan(30);
    },
  );

  test.each([1, 2, 3])('My Rides and History, with seed %i', async (seed) => {
    const { site } = SITES[0];
    const ends = { pickup: around(site, 5000), destination: fc.constant(moved(site, 20_000)) };
    const {
      seenBy,
      viewers: [insider],
    } = await scatter(world, ends, seed);
    for (const segment of SEGMENTS) {
      const scan = seenBy(insider).filter((ride) => segmentOf(ride) === segment);
      expect(await insider.list(segment)).toEqual(segment === 'history' ? scan.reverse() : scan);
    }
    expect(seenBy(insider).filter(segmentOf).length).toBeGreaterThan(3);
  });
});
