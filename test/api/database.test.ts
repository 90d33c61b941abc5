import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../backend/src/lib/logger';
import { DAY } from '../fakes/clock';
import { ok, outcomeOf } from '../support/http';
import { inTurn } from '../support/lists';
import { seatsOf } from '../support/person';
import { stage } from '../support/scene';
import { listen } from '../support/sockets';
import { dumpOf, expectEveryRideSound, openConnection, runSql } from '../support/sql';
import { setUpWorld } from '../support/world';

const world = setUpWorld('postgres');

const BROKEN_CONSTRAINT = { code: expect.stringMatching(/^(23514|23505)$/) };

/** Puts the scene's ids in place of `:ride`, `:member` and so on. */
const filled = (text, scene) => text.replace(/:(\w+)/g, (_, name) => `'${scene[name].id}'`);
const setRide = (columns) => `UPDATE rides SET ${columns} WHERE id = :ride;`;
const setMembership = (who, columns) =>
  `UPDATE memberships SET ${columns} WHERE ride_id = :ride AND user_id = :${who};`;
const addMembership = (who, party) =>
  `INSERT INTO memberships (ride_id, user_id, party_size, state) VALUES (:ride, :${who}, ${party}, 'joined');`;

test('raw SQL that keeps a ride right commits', async () => {
  const scene = await stage(world, 'open');
  await runSql(
    world.databaseUrl,
    filled(addMembership('stranger', 1) + setRide('seats_taken = 3'), scene),
  );
  expect(seatsOf(await scene.stranger.view(scene.ride))).toBe('3/4 open');
  expect(await scene.stranger.segmentsWith(scene.ride)).toEqual(['joined']);
});

test.each([
  ['overbooks in step', setMembership('member', 'party_size = 4') + setRide('seats_taken = 5')],
  ['overbooks by a membership alone', addMembership('stranger', 3)],
  ['raises the count alone', setRide('seats_taken = 3')],
  ['lowers the count alone', setRide('seats_taken = 1')],
  ['adds a member alone', addMembership('stranger', 1)],
  ['grows a party alone', setMembership('member', 'party_size = 2')],
  ['unseats a member alone', setMembership('member', `state = 'left'`)],
  ['reseats a leaver alone', setMembership('leaver', `state = 'joined'`)],
  ['deletes a membership alone', 'DELETE FROM memberships WHERE user_id = :member'],
  ['empties the memberships', 'TRUNCATE memberships'],
  [
    'moves a member and counts only the new ride',
    `${setMembership('member', 'ride_id = :other')} UPDATE rides SET seats_taken = 6, status = 'full' WHERE id = :other`,
  ],
  ['seats a party of none', setMembership('member', 'party_size = 0') + setRide('seats_taken = 1')],
  [
    'hides seats behind a negative party',
    addMembership('stranger', -5) + setMembership('member', 'party_size = 6'),
  ],
  ['seats one person twice', addMembership('member', 1) + setRide('seats_taken = 3')],
  [
    'shrinks the car under its passengers',
    `UPDATE rides SET car_size = 5, status = 'full' WHERE id = :other`,
  ],
  ['invents a car size', setRide('car_size = 9')],
  ['calls a ride with room full', `UPDATE rides SET status = 'full' WHERE id = :other`],
  [
    'gives a driver a second ride',
    `UPDATE rides SET driver_id = :driver, status = 'driver_assigned' WHERE id = :other`,
  ],
])('raw SQL that %s does not commit', async (_what, statements) => {
  const scene = await stage(world, 'driver_assigned');
  const other = await scene.creator.newRide({ carSize: 7, partySize: 5 });
  await expect(
    runSql(world.databaseUrl, filled(statements, { ...scene, other })),
  ).rejects.toMatchObject(BROKEN_CONSTRAINT);
  for (const ride of [scene.ride, other]) expect(await scene.creator.view(ride)).toEqual(ride);
});

test('of two raw transactions that each count on the same seats, one commits', async () => {
  const scene = await stage(world, 'open');
  const [first, second] = await inTurn(2, () => openConnection(world.databaseUrl));
  const fillUp = filled(`${setRide(`seats_taken = 4, status = 'full'`)} COMMIT`, scene);
  await first.query(filled(`BEGIN; ${addMembership('stranger', 2)}`, scene));
  await second.query(filled(`BEGIN; ${addMembership('driver', 2)}`, scene));
  await first.query(fillUp);
  await expect(second.query(fillUp)).rejects.toMatchObject(BROKEN_CONSTRAINT);
  await expectEveryRideSound(world.databaseUrl);
});

test('a join waits for its person before it locks the ride, and then counts their latest joins', async () => {
  const { ride, stranger } = await stage(world, 'open');
  const server = await world.anotherServer({ config: { joinsPerDay: 1 } });
  const client = await openConnection(world.databaseUrl);
  await client.query('BEGIN');
  await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [stranger.id]);
  const joining = outcomeOf(stranger.via(server).join(ride));
  const waiters = 'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))';
  await expect.poll(async () => (await client.query(waiters)).rowCount).toBeGreaterThan(0);

  await client.query('SELECT FROM rides WHERE id = $1 FOR UPDATE NOWAIT', [ride.id]);
  await client.query('INSERT INTO contact_reveals VALUES ($1, $2)', [
    stranger.id,
    world.clock.in(0),
  ]);
  await client.query('COMMIT');
  expect(await joining).toBe('429 rate_limited');
});

test('no index depends on what every join changes, so a ride is updated in place', async () => {
  const affected = `SELECT indexname FROM pg_indexes WHERE tablename = 'rides' AND indexdef ~ $1`;
  expect(
    await runSql(world.databaseUrl, affected, ['seats_taken|others_ever_joined|updated_at']),
  ).toEqual([]);
});

async function rideTogetherLongAgo(pair) {
  for (const [creator, joiner] of [pair, pair.toReversed()]) {
    const ride = await creator.newRide();
    await ok(joiner.join(ride));
    await ok(creator.cancel(ride));
  }
  world.clock.advance(2 * DAY);
}

test.each([
  ['notices', rideTogetherLongAgo],
  ['blocks', ([one, other]) => ok(one.block(other))],
])('two who share %s delete their accounts at once, with no deadlock', async (table, meet) => {
  const pair = [await world.woman(), await world.woman()];
  await meet(pair);
  // Each deletion dawdles among its cascades. A sequence counts even the tries that roll back.
  await runSql(
    world.databaseUrl,
    `CREATE SCHEMA probe; CREATE SEQUENCE probe.tries;
     CREATE FUNCTION probe.dawdle() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
       IF TG_TABLE_NAME = 'users' THEN PERFORM nextval('probe.tries'); ELSE PERFORM pg_sleep(0.1); END IF;
       RETURN OLD;
     END $$;
     CREATE TRIGGER dawdle BEFORE DELETE ON users EXECUTE FUNCTION probe.dawdle();
     CREATE TRIGGER dawdle BEFORE DELETE ON ${table} FOR EACH ROW EXECUTE FUNCTION probe.dawdle()`,
  );
  onTestFinished(async () => void (await runSql(world.databaseUrl, 'DROP SCHEMA probe CASCADE')));
  await Promise.all(pair.map((person) => ok(person.deleteAccount())));
  expect(await runSql(world.databaseUrl, 'SELECT last_value::int FROM probe.tries')).toEqual([
    { last_value: 2 },
  ]);
});

test('a transaction whose work throws leaves nothing behind', async () => {
  const person = await world.woman();
  const failing = world.store.transaction(async (tx) => {
    await tx.users.lock(person.id);
    tx.users.saveProfile(person.id, { ...person.profile, name: 'Never saved' });
    throw new Error('Changed its mind.');
  });
  await expect(failing).rejects.toThrow('Changed its mind.');
  expect((await person.newRide()).members[0].name).toBe(person.profile.name);
});

test('a transaction whose work swallows a failed statement fails', async () => {
  const person = await world.woman();
  const failing = world.store.transaction(async (tx) => {
    tx.users.saveProfile(person.id, { ...person.profile, name: 'Never saved' });
    await tx.rides.read('no id').catch(() => null);
  });
  await expect(failing).rejects.toMatchObject({ code: '22P02' });
  expect((await ok(person.call('GET /me'))).profile).toEqual(person.profile);
});

test.each([
  ['stranger', 'join', 'INSERT ON memberships'],
  ['member', 'leave', 'UPDATE ON memberships'],
  ['creator', 'deleteAccount', 'DELETE ON users'],
])('%s: a %s that fails at the commit stores and announces nothing', async (who, action, write) => {
  const server = await world.anotherServer({ parts: { logger: createLogger('silent') } });
  await server.runJobs();
  const scene = await stage(server, 'open');
  const socket = await listen(scene.member);
  await Promise.all([server.runJobs(), world.runJobs()]);
  const before = await dumpOf(world.databaseUrl);
  await runSql(
    world.databaseUrl,
    `CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'secret detail'; END $$;
     CREATE CONSTRAINT TRIGGER fail AFTER ${write} INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail()`,
  );
  const reply = await scene[who][action](scene.ride);
  await runSql(world.databaseUrl, 'DROP FUNCTION fail CASCADE');

  expect(reply.outcome).toBe('500 internal');
  expect(reply.text).not.toContain('secret detail');
  expect(await dumpOf(world.databaseUrl)).toBe(before);
  await socket.hears(scene.ride, []);
  await ok(scene[who][action](scene.ride));
});

test("a ride's updatedAt rises with each change, even on a server whose clock is behind", async () => {
  const { ride, creator } = await stage(world, 'open');
  const slow = await world.anotherServer({ parts: { clock: () => world.now() - 5000 } });
  expect(await outcomeOf(creator.via(slow).party(ride, 2))).toBe('200');
  expect(Date.parse((await creator.view(ride)).updatedAt)).toBeGreaterThan(
    Date.parse(ride.updatedAt),
  );
});
