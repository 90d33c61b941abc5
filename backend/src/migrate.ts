import { join } from 'node:path';
import { applyMigrations } from './database/applyMigrations';
import { defaultToSystemUser } from './database/pool';
import { databaseSettings, readSettings } from './lib/settings';

const { DATABASE_URL } = readSettings(databaseSettings);
try {
  defaultToSystemUser(DATABASE_URL);
  const applied = await applyMigrations(DATABASE_URL, join(import.meta.dirname, '../migrations'));
  console.log(
    applied.length > 0 ? `Applied ${applied.join(', ')}.` : 'The database is up to date.',
  );
} catch (error) {
  console.error(`The database was not migrated: ${String(error)}`);
  process.exitCode = 1;
}
