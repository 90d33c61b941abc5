import {
  NOT_AVAILABLE,
  RefusalError,
  RIDE_ID_TAKEN,
  UNAUTHENTICATED,
  UNAVAILABLE,
} from '@seatfolk/core';
import pg from 'pg';
import { openDatabase } from './database/database';
import { DatabaseAway } from './database/failures';
import { NotMigrated } from './database/migrations';
import { sql } from './database/statement';
import type { Logger } from './lib/logger';
import { actionLocks } from './repositories/actionLocks';
import { alertQueries, alertWrites } from './repositories/alerts';
import { banQueries } from './repositories/bans';
import { blockQueries, blockWrites } from './repositories/blocks';
import { codeQueries, codeWrites } from './repositories/codes';
import { driverBoard } from './repositories/driverBoard';
import { mailQueries } from './repositories/mailQueue';
import { noticeQueries, noticeWrites } from './repositories/notices';
import { offerWrites } from './repositories/offers';
import { passkeyQueries } from './repositories/passkeys';
import { purge } from './repositories/purge';
import { reportWrites } from './repositories/reports';
import { rideLists } from './repositories/rideLists';
import { rideLocks } from './repositories/rideLocks';
import { rideSearch } from './repositories/rideSearch';
import { rideWrites } from './repositories/rideWrites';
import { sessionQueries } from './repositories/sessions';
import { userQueries, userWrites } from './repositories/users';
import type { Store } from './store';

const PING = sql('SELECT');

function explain(error: unknown): never {
  if (error instanceof DatabaseAway) {
    const { message } = error.cause instanceof NotMigrated ? error.cause : UNAVAILABLE;
    throw new RefusalError({ ...UNAVAILABLE, message }, { cause: error.cause });
  }
  // Two races end in a constraint: an account deleted mid-request, and two people with one ride id.
  if (error instanceof pg.DatabaseError) {
    if (error.constraint?.endsWith('_user_id_fkey')) throw new RefusalError(UNAUTHENTICATED);
    if (error.constraint === 'blocks_other_id_fkey') throw new RefusalError(NOT_AVAILABLE);
    if (error.constraint === 'rides_pkey') throw new RefusalError(RIDE_ID_TAKEN);
  }
  throw error;
}

export function createPostgresStore(databaseUrl: string, logger: Logger): Store {
  const database = openDatabase(databaseUrl, logger, explain);
  return {
    rides: {
      ...rideLists(database.run),
      ...rideSearch(database.run),
      ...driverBoard(database.run),
    },
    notices: noticeQueries(database.run),
    mail: mailQueries(database.run),
    alerts: alertQueries(database.run),
    users: userQueries(database.run),
    blocks: blockQueries(database.run),
    bans: banQueries(database.run),
    sessions: sessionQueries(database.run),
    codes: codeQueries(database.run),
    passkeys: passkeyQueries(database.run),
    transaction: (work) =>
      database.transaction((run) =>
        work({
          lockForAction: actionLocks(run),
          rides: Object.assign(rideLocks(run), rideWrites(run)),
          notices: noticeWrites(run),
          offers: offerWrites(run),
          alerts: alertWrites(run),
          users: userWrites(run),
          blocks: blockWrites(run),
          reports: reportWrites(run),
          codes: codeWrites(run),
        }),
      ),
    purge: (what, before) => purge(database.run, what, before),
    async ping() {
      await database.run(PING);
    },
    close: database.close,
  };
}
