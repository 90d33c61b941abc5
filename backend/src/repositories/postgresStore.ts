import type { Logger } from '../lib/logger';
import type { Store } from '../store';
import { codeQueries } from './codes';
import { openDatabase, sql } from './database';
import { passkeyQueries } from './passkeys';
import { purge } from './purge';
import { rideLists } from './rideLists';
import { rideSearch } from './rideSearch';
import { rideWrites } from './rideWrites';
import { sessionQueries } from './sessions';
import { userQueries, userWrites } from './users';

const PING = sql('SELECT');

export function createPostgresStore(databaseUrl: string, logger: Logger): Store {
  const database = openDatabase(databaseUrl, logger);
  return {
    rides: { ...rideLists(database.run), ...rideSearch(database.run) },
    users: userQueries(database.run),
    sessions: sessionQueries(database.run),
    codes: codeQueries(database),
    passkeys: passkeyQueries(database.run),
    transaction: (work) =>
      database.transaction((run, write) =>
        work(Object.assign(userWrites(run, write), rideWrites(run, write))),
      ),
    purge: (now) => purge(database.run, now),
    async ping() {
      await database.run(PING);
    },
    close: database.close,
  };
}
