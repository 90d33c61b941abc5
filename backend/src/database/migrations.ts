import type { ClientBase, DatabaseError } from 'pg';

export const LATEST_MIGRATION = '0009_ranked_search';

const UNDEFINED_TABLE = '42P01';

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
