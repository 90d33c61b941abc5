import { fitOf, LIMITS, rankMatches, rankNearRides, viewOf } from '@seatfolk/core';
import fc from 'fast-check';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../backend/src/database/database';
import { createLogger } from '../../backend/src/lib/logger';
import { rideSearch } from '../../backend/src/repositories/rideSearch';
import { HOUR, MINUTE } from '../fakes/clock';
import { AIRPORT, moved } from '../support/geo';
import { ok } from '../support/http';
import { idsOf, inTurn } from '../support/lists';
import { runSql } from '../support/sql';
import { setUpWorld } from '../support/world';

const logger = createLogger('silent');
const world = setUpWorld('postgres', { parts: { logger } });

afterEach(() => runSql(world.databaseUrl, 'DELETE FROM rides'));

const COPY_RIDE = `
  WITH copies AS (
    INSERT INTO rides SELECT copy.* FROM rides r, jsonb_array_elements($2) own, jsonb_populate_record(r, own) copy
    WHERE r.id = $1 RETURNING id, creator_id
  )
  INSERT INTO memberships (ride_id, user_id, state, party_size, is_creator)
  SELECT id, creator_id, 'joined', 1, true FROM copies`;

const within = (centre, meters) =>
  fc.tuple(fc.nat(meters), fc.nat(359)).map((way) => moved(centre, ...way));
const minutesOff = (most) =>
  fc
    .integer({ min: -most / 5, max: most / 5 })
    .map((step) => world.clock.in(5 * HOUR + step * 5 * MINUTE));
const searchFor = (site) => ({
  pickup: moved(site, 30_000, 100),
  destination: moved(site, 0),
  time: world.clock.in(5 * HOUR),
  seats: 1,
});

/** Many copies of a ride that fits `query`, each with its own destination and time. */
async function addCrowd({ pickup, destination, time }, count, destinations, times, creators?) {
  const creator = await world.woman();
  const { id } = await creator.newRide({ pickup, destination, departAt: time });
  const anyCopy = fc.tuple(
    fc.uuid(),
    destinations,
    times,
    fc.constantFrom(...(creators ?? [creator])),
  );
  const copies = fc
    .sample(anyCopy, { seed: 1, numRuns: count, unbiased: true })
    .map(([id, end, at, by]) => ({
      id,
      destination_lat: end.lat,
      destination_lon: end.lon,
      depart_at: at,
      creator_id: by.id,
    }));
  await runSql(world.databaseUrl, COPY_RIDE, [id, JSON.stringify(copies)]);
  return [{ id, depart_at: time, creator_id: creator.id }, ...copies];
}

test.each([
  ['a city', 13.1986, 77.7066],
  ['the date line', -16.8, 179.999],
  ['the far south', -54.8, -68.3],
  ['the North Pole', 90, 0],
])('in a crowd at %s, each page equals a plain scan', async (_name, lat, lon) => {
  const site = moved({ lat, lon }, 0);
  const gates = fc.constantFrom(site, moved(site, 900, 10), moved(site, 1400, 225));
  const crowd = await addCrowd(
    searchFor(site),
    1500,
    fc.oneof(gates, within(site, 2000)),
    minutesOff(40),
  );
  const searcher = await world.woman();
  const records = await Promise.all(crowd.map(({ id }) => world.store.rides.byId(id)));
  const rides = records.map((ride) => viewOf(ride, { ...searcher, blockedIds: [] }, world.now()));

  const agrees = fc.asyncProperty(
    fc.oneof(gates, within(site, 1500)),
    minutesOff(20),
    async (destination, time) => {
      const query = { ...searchFor(site), destination, time };
      const scan = (fit) =>
        rides.filter((ride) => fitOf(ride, query, searcher.profile, world.now()) === fit);
      const [matches, near] = [await ok(searcher.search(query)), await ok(searcher.nearby(query))];
      expect(idsOf(matches.rides)).toEqual(idsOf(rankMatches(scan('match'), query).rides));
      expect(idsOf(near.rides)).toEqual(idsOf(rankNearRides(scan('near'), query)));
      expect([matches.rides.length, near.rides.length]).toEqual([50, 20]);
    },
  );
  await fc.assert(agrees, { seed: 2, numRuns: 20, unbiased: true });
});

/** Searches as the server does, and counts the rows of rides and the pages of the index that it read. */
async function readingFor(fit, query) {
  const searcher = { ...(await world.woman()), blockedIds: [] };
  const database = openDatabase(world.databaseUrl, logger, (error) => Promise.reject(error));
  onTestFinished(database.close);
  const text = `
    SELECT (idx_tup_fetch + seq_tup_read)::int AS rows, pg_stat_get_xact_blocks_fetched('rides_ranked'::regclass)::int AS pages
    FROM pg_stat_xact_user_tables WHERE relname = 'rides'`;
  return database.transaction(async (run) => {
    const found = await rideSearch(run).fitting(fit, query, searcher, world.now());
    const [counts] = await run({ query: { text }, parameters: [] });
    return { found: found.length, ...counts };
  });
}

test.each([
  ['go to one place at one time', 0, 0],
  ['go to one place', 0, 30],
  ['go to pins of their own', 1000, 30],
])('a search reads few of 3,000 rides that %s', async (_name, meters, minutes) => {
  const query = searchFor(AIRPORT);
  await addCrowd(query, 3000, within(query.destination, meters), minutesOff(minutes));
  for (const [fit, time, page] of [
    ['match', query.time, 50],
    ['near', query.time, 0],
    ['near', world.clock.in(7 * HOUR), 20],
  ]) {
    const { found, rows } = await readingFor(fit, { ...query, time });
    expect(found).toBe(page);
    expect(rows).toBeLessThanOrEqual(4 * page);
  }
});

test('an index that grew ride by ride keeps those of other hours apart', async () => {
  const query = searchFor(AIRPORT);
  const anyHour = fc.nat(700).map((hours) => world.clock.in(hours * HOUR));
  await addCrowd(query, 3000, within(query.destination, 1000), anyHour);
  expect((await readingFor('match', query)).pages).toBeLessThan(15);
});

test('of a crowd who are looking, a new ride tells the nearest in time', async () => {
  const query = searchFor(AIRPORT);
  const creators = await inTurn(25, () => world.woman());
  const crowd = await addCrowd(
    query,
    1500,
    fc.constant(query.destination),
    minutesOff(175),
    creators,
  );
  const { pickup, destination, time } = query;
  const ride = await (await world.woman()).newRide({ pickup, destination, departAt: time });
  await world.runJobs();

  const apart = ({ depart_at }) => Math.abs(Date.parse(depart_at) - Date.parse(time));
  crowd.sort((a, b) => apart(a) - apart(b) || (a.id < b.id ? -1 : 1));
  const nearest = [...new Set(crowd.map((trip) => trip.creator_id))].slice(
    0,
    LIMITS.lookersToldAtOnce,
  );
  const told = await runSql(
    world.databaseUrl,
    'SELECT user_id AS id FROM notices WHERE ride_id = $1',
    [ride.id],
  );
  expect(idsOf(told).sort()).toEqual(nearest.sort());
});

test('offers of rides that have been erased hold up no others', async () => {
  await runSql(
    world.databaseUrl,
    'INSERT INTO ride_offers (ride_id) SELECT gen_random_uuid() FROM generate_series(1, 200)',
  );
  await world.runJobs();
  expect(await runSql(world.databaseUrl, 'TABLE ride_offers')).toEqual([]);
});

test('offers that are too many to be told at once are told in smaller batches', async () => {
  const ride = await (await world.woman()).newRide();
  await runSql(
    world.databaseUrl,
    `CREATE FUNCTION time_out() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
       IF count(*) > 8 FROM taken THEN RAISE query_canceled; END IF; RETURN NULL;
     END $$;
     CREATE TRIGGER time_out AFTER DELETE ON ride_offers REFERENCING OLD TABLE taken EXECUTE FUNCTION time_out();
     INSERT INTO ride_offers (ride_id) SELECT '${ride.id}' FROM generate_series(1, 20)`,
  );
  const offersLeft = () =>
    world.runJobs().then(() => runSql(world.databaseUrl, 'TABLE ride_offers'));
  await expect.poll(offersLeft).toEqual([]);
});
