import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../fakes/clock';
import { AIRPORT, CAMPUS, moved } from '../support/geo';
import { badFieldsOf, ok } from '../support/http';
import { idsOf, inTurn } from '../support/lists';
import { driving } from '../support/people';
import { stage } from '../support/scene';
import { onBothStores } from '../support/world';

const found = async (person, search?) => idsOf((await ok(person.search(search))).rides);

async function pagesOf(load) {
  const pages = [await ok(load())];
  while (pages.at(-1).nextCursor !== null && pages.length < 5)
    pages.push(await ok(load(pages.at(-1).nextCursor)));
  return pages.map(({ rides }) => idsOf(rides));
}

onBothStores('searches and lists', (world) => {
  test('a 09:00 ride 1 km off matches a search for 09:20, and not one for 09:45', async () => {
    const [creator, searcher] = await inTurn(2, world.woman);
    const at = (time) => `${world.clock.in(DAY).slice(0, 10)}T${time}:00+05:30`;
    const ride = await creator.newRide({ departAt: at('09:00') });
    const route = { destination: moved(AIRPORT, 1000, 45), pickup: moved(CAMPUS, 300, 200) };
    expect(await ok(searcher.search({ ...route, time: at('09:20') }))).toEqual({
      rides: [
        {
          ...(await searcher.view(ride)),
          destinationMeters: expect.closeTo(1000),
          pickupMeters: expect.closeTo(300),
          minutesApart: 20,
        },
      ],
      withDriver: [],
    });
    expect(await found(searcher, { ...route, time: at('09:45') })).toEqual([]);
  });

  test('1.5 km, 5 km, 30 minutes and the free seats are inclusive edges', async () => {
    const [creator, searcher] = await inTurn(2, world.woman);
    const ride = await creator.newRide();
    const edges = [
      [{ time: world.clock.in(HOUR) }, { time: world.clock.in(HOUR + 1) }],
      [{ time: world.clock.in(0) }, { time: world.clock.in(-1) }],
      [{ seats: 3 }, { seats: 4 }],
      ...[0, 45, 90, 180, 270].flatMap((bearing) => [
        [1500, 1500.001].map((meters) => ({ destination: moved(AIRPORT, meters, bearing) })),
        [5000, 5000.001].map((meters) => ({ pickup: moved(CAMPUS, meters, bearing) })),
      ]),
    ];
    for (const [onEdge, beyond] of edges) {
      expect(await found(searcher, onEdge), JSON.stringify(onEdge)).toEqual([ride.id]);
      expect(await found(searcher, beyond), JSON.stringify(beyond)).toEqual([]);
    }
  });

  test('a ride matches only while its departure is in the future', async () => {
    const [creator, searcher] = await inTurn(2, world.woman);
    const ride = await creator.newRide();
    world.clock.set(ride.departAt, -1);
    expect(await found(searcher, { time: ride.departAt })).toEqual([ride.id]);
    world.clock.advance(1);
    expect(await found(searcher, { time: ride.departAt })).toEqual([]);
  });

  test('matches rank by destination distance, then time difference, then id', async () => {
    const [creator, searcher] = await inTurn(2, world.woman);
    const ride = (meters, bearing, minutes) =>
      creator.newRide({
        destination: moved(AIRPORT, meters, bearing),
        departAt: world.clock.in(HOUR + minutes * MINUTE),
      });
    const farthest = await ride(900, 0, 0);
    const ties = [await ride(400, 0, 10), await ride(400, 180, -10), await ride(400, 90, 10)];
    const [closerInTime, nearest] = [await ride(400, 0, -5), await ride(100, 0, 30)];
    expect(await found(searcher, { time: world.clock.in(HOUR) })).toEqual([
      nearest.id,
      closerInTime.id,
      ...idsOf(ties).sort(),
      farthest.id,
    ]);
  });

  test('rides with a driver come apart, and not to those who are on them or were removed', async () => {
    const { ride, ...people } = await stage(world, 'driver_assigned');
    for (const [kind, person] of Object.entries(people)) {
      const { rides, withDriver } = await ok(person.search());
      expect(rides).toEqual([]);
      expect(idsOf(withDriver), kind).toEqual(
        ['leaver', 'stranger'].includes(kind) ? [ride.id] : [],
      );
    }
  });

  test('each of the two lists keeps its best 50, counted after what is left out', async () => {
    const [creator, hirer, searcher] = [
      await world.woman(),
      await world.woman(),
      await world.man(),
    ];
    await searcher.newRide();
    await creator.newRide({ girlsOnly: true });
    const farthestFirst = (person) =>
      inTurn(52, (index) =>
        person.newRide({ destination: moved(AIRPORT, 1400 - 20 * index, 50 * index) }),
      );
    const [open, driven] = await Promise.all([farthestFirst(creator), farthestFirst(hirer)]);
    for (const ride of driven) await ok((await world.driver()).accept(ride));

    const { rides, withDriver } = await ok(searcher.search());
    expect(idsOf(rides)).toEqual(idsOf(open.slice(2).reverse()));
    expect(idsOf(withDriver)).toEqual(idsOf(driven.slice(2).reverse()));
  });

  test('a new account has four empty lists', async () => {
    const person = await world.woman();
    for (const segment of ['created', 'joined', 'left', 'history']) {
      expect(await ok(person.page(segment))).toEqual({ rides: [], nextCursor: null });
    }
  });

  test.each(['driver_assigned', 'in_progress'] as const)(
    'My Rides keeps a ride that is %s past its departure',
    async (status) => {
      const { ride, ...people } = await stage(world, status);
      world.clock.set(ride.departAt, 5 * HOUR);
      const segments = {};
      for (const [kind, person] of Object.entries(people))
        segments[kind] = await person.segmentsWith(ride);
      expect(segments).toEqual({
        creator: ['created'],
        member: ['joined'],
        driver: ['joined'],
        leaver: ['left'],
        removed: ['left'],
        stranger: [],
      });
    },
  );

  test('every list comes in pages of 30, with no ride lost among equal times', async () => {
    const [creator, member, leaver] = await inTurn(3, world.woman);
    const driver = await world.person(driving());
    const rides = await inTurn(61, async (index) => {
      const ride = await creator.newRide({ departAt: world.clock.in(DAY - (index % 4)) });
      await Promise.all([
        ok(member.join(ride)),
        ok(leaver.join(ride)).then(() => ok(leaver.leave(ride))),
      ]);
      return ride;
    });
    const soonestFirst = idsOf(
      rides.toSorted((a, b) => (a.departAt + a.id < b.departAt + b.id ? -1 : 1)),
    );
    const pages = [soonestFirst.slice(0, 30), soonestFirst.slice(30, 60), soonestFirst.slice(60)];

    expect(await pagesOf((cursor) => creator.page('created', cursor))).toEqual(pages);
    expect(await pagesOf((cursor) => member.page('joined', cursor))).toEqual(pages);
    expect(await pagesOf((cursor) => leaver.page('left', cursor))).toEqual(pages);
    expect(await pagesOf((cursor) => driver.board(undefined, cursor))).toEqual(pages);
    expect(await pagesOf((cursor) => driver.board(CAMPUS, cursor))).toEqual(pages);

    // A cursor keeps its place when the rides before it go.
    const { nextCursor } = await ok(creator.page('created'));
    for (const id of pages[0]) await ok(creator.cancel({ id }));
    expect(idsOf((await ok(creator.page('created', nextCursor))).rides)).toEqual(pages[1]);

    // History goes by when rides ended, and the first page of them ended at one moment.
    for (const id of pages[1].toReversed()) {
      world.clock.advance(1);
      await ok(creator.cancel({ id }));
    }
    for (const person of [creator, member]) {
      expect(await pagesOf((cursor) => person.page('history', cursor))).toEqual([
        pages[1],
        pages[0].toSorted().reverse(),
      ]);
    }
  });

  test('lists follow a change of departure, and History mixes rides driven and ridden', async () => {
    const [creator, driver] = [await world.woman(), await world.driver()];
    const [first, second, third] = await inTurn(3, (index) =>
      creator.newRide({ departAt: world.clock.in((index + 1) * HOUR) }),
    );
    for (const ride of [first, second, third]) {
      await ok(driver.join(ride));
      await ok(driver.leave(ride));
    }
    await ok(creator.edit(first, { departAt: world.clock.in(DAY) }));
    expect(idsOf(await creator.list('created'))).toEqual(idsOf([second, third, first]));
    expect(idsOf(await driver.list('left'))).toEqual(idsOf([second, third, first]));

    await Promise.all([driver.join(first), driver.join(second), driver.accept(third)].map(ok));
    for (const ride of [first, third, second]) {
      world.clock.advance(1);
      await ok(creator.cancel(ride));
    }
    expect(idsOf(await driver.list('history'))).toEqual(idsOf([second, third, first]));
  });

  test('a bad segment, cursor or half a location is named', async () => {
    const driver = await world.driver();
    expect(await badFieldsOf(driver.page('upcoming'))).toEqual(['segment']);
    expect(await badFieldsOf(driver.page('created', 'page-2'))).toEqual(['cursor']);
    expect(await badFieldsOf(driver.board(CAMPUS, 'page-2'))).toEqual(['cursor']);
    expect(await badFieldsOf(driver.call('GET /rides/driver-board?lat=13'))).toEqual(['lat']);
  });
});
