import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { createThrowawayDatabase, type ThrowawayDatabase } from '../../dev/database';

async function connect(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, application_name: 'test' });
  await client.connect();
  return client;
}

/** A connection of the test's own, until the test ends. */
export async function openConnection(databaseUrl: string): Promise<pg.Client> {
  const client = await connect(databaseUrl);
  onTestFinished(() => client.end());
  return client;
}

export async function runSql(databaseUrl: string, text: string, values?: unknown[]) {
  const client = await connect(databaseUrl);
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** No test crashes PostgreSQL itself, so commits need not wait for a busy disk. */
export async function createTestDatabase(): Promise<ThrowawayDatabase> {
  const database = await createThrowawayDatabase();
  const name = pg.escapeIdentifier(new URL(database.url).pathname.slice(1));
  await runSql(database.url, `ALTER DATABASE ${name} SET synchronous_commit = off`);
  return database;
}

/** Every row of every table, as text. */
export async function dumpOf(databaseUrl: string): Promise<string> {
  const client = await openConnection(databaseUrl);
  // Text inside binary columns stays readable this way.
  await client.query(`SET bytea_output = 'escape'`);
  const tables = await client.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const lines = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await client.query(`SELECT t::text FROM ${pg.escapeIdentifier(tablename)} t`);
    lines.push(...rows.map(({ t }) => `${tablename} ${t}`));
  }
  return lines.sort().join('\n');
}

/** Locks a ride's row as a stuck transaction would. */
export async function holdRideLock(databaseUrl: string, ride: { id: string }) {
  const client = await openConnection(databaseUrl);
  await client.query('BEGIN');
  await client.query('SELECT FROM rides WHERE id = $1 FOR UPDATE', [ride.id]);
  return {
    release: () => client.query('ROLLBACK'),
    /** How many of this database's connections are waiting for a lock. */
    async waiting(): Promise<number> {
      await client.query('SELECT pg_stat_clear_snapshot()');
      const { rows } = await client.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rows.length;
    },
  };
}

/** Ends the servers' connections to this one database. */
export async function cutConnections(databaseUrl: string): Promise<void> {
  await runSql(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend'
       AND application_name <> 'test'`,
  );
}

const BROKEN_RIDES = `
  SELECT r.id, fault FROM rides r,
  LATERAL (
    SELECT coalesce(sum(party_size), 0) AS seated,
      coalesce(bool_or(user_id = r.creator_id), false) AS creator_is_seated,
      bool_or(user_id = r.driver_id) AS driver_is_seated,
      bool_or(gender <> 'female') AS seats_others_than_women
    FROM memberships JOIN users ON users.id = user_id WHERE ride_id = r.id AND state = 'joined'
  ) m,
  LATERAL (
    SELECT r.car_size - r.needs_driver::int AS capacity,
      r.status IN ('open', 'full', 'driver_assigned') AS waiting,
      r.status IN ('driver_assigned', 'in_progress') AND r.driver_id IS NOT NULL AS held,
      (SELECT (vehicle->>'seats')::int FROM users WHERE id = r.driver_id) AS vehicle_seats
  ) facts,
  LATERAL (VALUES
    ('seats do not add up', seated <> r.seats_taken),
    ('overbooked', seated > capacity),
    ('wrongly open or full', r.status IN ('open', 'full') AND (r.status = 'full') <> (seated = capacity)),
    ('wrongly assigned', waiting AND (r.status = 'driver_assigned') <> (r.driver_id IS NOT NULL)),
    ('waiting with no creator', waiting AND NOT creator_is_seated),
    ('its driver is a member', driver_is_seated),
    ('an unwanted driver', held AND NOT r.needs_driver),
    ('a vehicle too small', held AND coalesce(vehicle_seats, 0) < r.car_size),
    ('not only women', waiting AND r.girls_only AND seats_others_than_women)
  ) checks (fault, found)
  WHERE found`;

export async function expectEveryRideSound(databaseUrl: string): Promise<void> {
  expect(await runSql(databaseUrl, BROKEN_RIDES)).toEqual([]);
}
