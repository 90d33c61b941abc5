import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { applyMigrations } from '../backend/src/database/applyMigrations';

const MIGRATIONS = join(import.meta.dirname, '../backend/migrations');
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

/** Its message is one sentence, fit to print alone. */
export class DatabaseUnreachable extends Error {}

function localServer(): string {
  // Linux packages let the operating system's user in without a password only through the socket.
  const hasSocket = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return `postgres://${userInfo().username}@localhost:5432/${hasSocket ? `?host=${LINUX_SOCKET_DIRECTORY}` : ''}`;
}

/** `DATABASE_URL` picks the server only, so no test login ever lands in a database that it names. */
function urlOf(database: string): string {
  const server = process.env.DATABASE_URL || localServer();
  if (!URL.canParse(server))
    throw new DatabaseUnreachable(
      'DATABASE_URL is no address; set it like postgres://user:password@host:5432.',
    );
  const url = new URL(server);
  url.pathname = `/${database}`;
  return url.href;
}

async function administer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: urlOf('postgres'),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new DatabaseUnreachable(
      `Could not use PostgreSQL at ${client.host}:${client.port} as ${client.user} (${message || code}); ` +
        'start it, or set DATABASE_URL=postgres://user:password@host:5432 to use another server.',
    );
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, migrates it, and gives its address. */
export async function prepareDatabase(name: string): Promise<string> {
  await administer(async (client) => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (existing.rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  });
  await applyMigrations(urlOf(name), MIGRATIONS);
  return urlOf(name);
}

export function dropDatabase(name: string): Promise<void> {
  return administer((client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `seatfolk_throwaway_${randomBytes(6).toString('hex')}`;
  return { url: await prepareDatabase(name), drop: () => dropDatabase(name) };
}
