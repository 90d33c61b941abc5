import { runner } from 'node-pg-migrate';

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
