import { runner } from 'node-pg-migrate';
import type { ClientBase, DatabaseError } from 'pg';

export const LATEST_MIGRATION = '0009_ranked_search';

const UNDEFINED_TABLE = '42P01';

/** Applies the migrations in `directory` that the database lacks, and gives their names. */
export async function applyMigrations(databaseUrl: string, directory: string): Promise<string[]> {
  const applied = await runner({
    databaseUrl,
    dir: directory,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return applied.map((migration) => migration.name);
}

export class NotMigrated extends Error {
  constructor() {
    super('The database is not up to date. Run "npm run migrate".');
  }
}

export async function checkMigrated(client: ClientBase): Promise<void> {
  const { rowCount } = await client
    .query('SELECT FROM migrations WHERE name = $1', [LATEST_MIGRATION])
    .catch((error: DatabaseError) => {
      throw error.code === UNDEFINED_TABLE ? new NotMigrated() : error;
    });
  if (rowCount === 0) throw new NotMigrated();
}
