import { withoutPerson } from '@seatfolk/core';
import { expect, test } from 'vitest';
import { DAY } from '../fakes/clock';
import { ok } from '../support/http';
import { inTurn } from '../support/lists';
import { stage } from '../support/scene';
import { expectEveryRideSound, openConnection, runSql } from '../support/sql';
import { setUpWorld } from '../support/world';

const world = setUpWorld('postgres');

const count = async (rows) =>
  (await runSql(world.databaseUrl, `SELECT count(*)::int FROM ${rows}`))[0].count;

test('deleting from old rides in SQL gives what core would', async () => {
  const { ride, stranger, ...people } = await stage(world, 'completed');
  world.clock.advance(2 * DAY);
  for (const person of Object.values(people)) {
    const before = await world.store.rides.byId(ride.id);
    await ok(person.deleteAccount());
    expect(await world.store.rides.byId(ride.id)).toEqual(
      withoutPerson(before, person.id, world.now()),
    );
  }
});

test('someone with thousands of past rides reads the newest and deletes them all', async () => {
  const person = await world.woman();
  const { id } = await ok(person.cancel(await person.newRide({ note: 'Green door' })));
  await runSql(
    world.databaseUrl,
    `WITH copies AS (
       INSERT INTO rides SELECT copy.* FROM rides r, generate_series(1, 2500) age,
         jsonb_populate_record(r, jsonb_build_object('id', gen_random_uuid(), 'ended_at', r.ended_at - age * interval '1 day')) copy
       WHERE r.id = $1 RETURNING id
     )
     INSERT INTO memberships (ride_id, user_id, state, party_size, is_creator) SELECT id, $2, 'joined', 1, true FROM copies`,
    [id, person.id],
  );
  expect((await person.list('history')).at(-1).endedAt).toBe(world.clock.in(-29 * DAY));
  await ok(person.deleteAccount());
  expect(await count(`rides WHERE note = 'Green door'`)).toBe(0);
  await expectEveryRideSound(world.databaseUrl);
});

test('the purge works through any backlog, and a table that is stuck holds up no other', async () => {
  const person = await world.woman();
  await inTurn(2, () => ok(world.call('POST /auth/passkey/assert/options')));
  await runSql(
    world.databaseUrl,
    `INSERT INTO contact_reveals SELECT $1, $2 FROM generate_series(1, 12000)`,
    [person.id, world.clock.in(0)],
  );
  const client = await openConnection(world.databaseUrl);
  await client.query('BEGIN; LOCK passkey_challenges');
  world.clock.advance(2 * DAY);
  const purging = world.runJobs();
  await expect.poll(() => count('contact_reveals')).toBeLessThan(12_000);
  await client.query('ROLLBACK');
  await purging;
  expect([await count('contact_reveals'), await count('passkey_challenges')]).toEqual([0, 0]);
});
