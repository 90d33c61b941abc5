import { join } from 'node:path';
import { applyMigrations } from './lib/migrations';
import { migrationSettings, readSettings } from './lib/settings';
import './repositories/pool';

const { DATABASE_URL } = readSettings(migrationSettings);
try {
  const applied = await applyMigrations(DATABASE_URL, join(import.meta.dirname, '../migrations'));
  console.log(
    applied.length > 0 ? `Applied ${applied.join(', ')}.` : 'The database is up to date.',
  );
} catch (error) {
  console.error(`The database was not migrated: ${String(error)}`);
  process.exitCode = 1;
}
