import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR, isoAt } from '@seatfolk/core';
import { beforeAll, expect, test } from 'vitest';
import { applyMigrations } from '../../backend/src/database/applyMigrations';
import { LATEST_MIGRATION } from '../../backend/src/database/migrations';
import { createThrowawayDatabase } from '../../dev/database';
import { startStack, type Stack } from '../../dev/stack';
import { at, replies } from '../stored-by-1.0/replies.json';
import { idsOf } from '../support/lists';
import { expectEveryRideSound, runSql } from '../support/sql';

// Version 1.0.0 wrote the rows in stored-by-1.0, and gave the replies beside them.

const MIGRATIONS = 'backend/migrations';
let stack: Stack;
let databaseUrl: string;

async function fillAtMigration3(url: string) {
  const released = await mkdtemp(join(tmpdir(), 'migrations-'));
  for (const name of (await readdir(MIGRATIONS)).slice(0, 3))
    await cp(join(MIGRATIONS, name), join(released, name));
  await runSql(url, 'DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  expect((await applyMigrations(url, released)).at(-1)).toBe('0003_realtime');
  await runSql(url, await readFile('test/stored-by-1.0/database.sql', 'utf8'));
  await rm(released, { recursive: true });
}

function createdRide(isWanted: (ride) => boolean) {
  const { token, body } = replies.find(
    ({ path, body }) => path.endsWith('created') && body.rides.some(isWanted),
  );
  return { token, ride: body.rides.find(isWanted) };
}

beforeAll(async () => {
  const { url, drop } = await createThrowawayDatabase();
  databaseUrl = url;
  await fillAtMigration3(url);
  await applyMigrations(url, MIGRATIONS);
  stack = await startStack({ storage: { databaseUrl }, parts: { clock: () => Date.parse(at) } });
  return () => stack.stop().then(drop);
});

test('the server waits for the last migration that there is', async () => {
  expect((await readdir(MIGRATIONS)).at(-1)).toBe(`${LATEST_MIGRATION}.sql`);
});

test('everyone is still signed in, and reads all that they read before', async () => {
  for (const { token, path, body } of replies)
    expect(await stack.call(token, 'GET', path), path).toMatchObject(body);
  await expectEveryRideSound(databaseUrl);
});

test('a ride that was open is found by a search, and as a near ride', async () => {
  const { ride } = createdRide(({ pickup }) => pickup.label.includes('\ufe0d'));
  const { pickup, destination } = ride;
  const ends = `pickupLat=${pickup.lat}&pickupLon=${pickup.lon}&destLat=${destination.lat}&destLon=${destination.lon}`;
  const anHourLater = isoAt(Date.parse(ride.departAt) + HOUR);
  for (const path of [`search?time=${ride.departAt}`, `nearby?time=${anHourLater}`]) {
    const { rides } = await stack.call(replies[0].token, 'GET', `/rides/${path}&${ends}&seats=1`);
    expect(idsOf(rides)).toContain(ride.id);
  }
});

test('those on a girls-only ride are confirmed, and it has no zone or fare', async () => {
  const { token, ride } = createdRide(({ girlsOnly }) => girlsOnly);
  expect(await stack.call(token, 'GET', `/rides/${ride.id}`)).toMatchObject({
    timeZone: null,
    fare: null,
    members: [{ confirmed: true }, { confirmed: true }],
    driver: { confirmed: true },
  });
});

test('a ride whose label holds invisible characters can be joined as it was seen, and tells its creator', async () => {
  const { token, ride } = createdRide(({ pickup }) => pickup.label.includes('\ufe0d'));
  const { pickup, destination, departAt, girlsOnly } = ride;
  const seen = { pickup, destination, departAt, girlsOnly, fare: null };
  await stack.call(replies[0].token, 'POST', `/rides/${ride.id}/join`, { partySize: 1, seen });
  expect((await stack.call(token, 'GET', '/me/notices')).notices).toMatchObject([
    { kind: 'member_joined', body: expect.stringContaining('3:30 AM UTC') },
  ]);
});
