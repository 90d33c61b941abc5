import pLimit from 'p-limit';
import type { Perishable, Store, Transaction } from '../../../backend/src/store';
import { alertQueries, alertWrites, offerWrites } from './looking';
import { mailQueries, noticeQueries, noticeWrites } from './notices';
import { actionLocks, rideQueries, rideWrites } from './rides';
import { codeQueries, codeWrites, passkeyQueries, sessionQueries } from './signIn';
import { deleteWhere, Tables, type AtCommit } from './tables';
import {
  banQueries,
  blockQueries,
  blockWrites,
  reportWrites,
  userQueries,
  userWrites,
} from './users';

function transactionOn(tables: Tables, atCommit: AtCommit): Transaction {
  return {
    lockForAction: actionLocks(tables),
    rides: rideWrites(tables, atCommit),
    notices: noticeWrites(tables, atCommit),
    offers: offerWrites(tables, atCommit),
    alerts: alertWrites(tables, atCommit),
    users: userWrites(tables, atCommit),
    blocks: blockWrites(tables, atCommit),
    reports: reportWrites(tables, atCommit),
    codes: codeWrites(tables, atCommit),
  };
}

function purge(tables: Tables, what: Perishable, before: number): void {
  switch (what) {
    case 'sessions':
    case 'challenges':
      return deleteWhere<{ expiresAt: number }>(
        tables[what],
        ({ expiresAt }) => expiresAt < before,
      );
    case 'alerts':
      return deleteWhere(tables.alerts, ({ alert }) => Date.parse(alert.time) < before);
    case 'abandonedRides':
      return deleteWhere(
        tables.rides,
        ({ memberships, driver, endedAt }) =>
          memberships.length === 0 && !driver && endedAt !== null && Date.parse(endedAt) < before,
      );
    default:
      return deleteWhere<{ at: number }>(tables[what], ({ at }) => at < before);
  }
}

/** A store that lives and dies with the process. The real routes and services run on it. */
export function createMemoryStore(): Store {
  const tables = new Tables();
  const oneAtATime = pLimit(1);

  return {
    rides: rideQueries(tables),
    notices: noticeQueries(tables),
    mail: mailQueries(tables),
    alerts: alertQueries(tables),
    users: userQueries(tables),
    blocks: blockQueries(tables),
    bans: banQueries(tables),
    sessions: sessionQueries(tables),
    codes: codeQueries(tables),
    passkeys: passkeyQueries(tables),
    transaction: (work) =>
      oneAtATime(async () => {
        const writes: (() => void)[] = [];
        const atCommit: AtCommit = (write) =>
          new Promise((resolve) => writes.push(() => resolve(write())));
        const result = await work(transactionOn(tables, atCommit));
        for (const write of writes) write();
        return result;
      }),
    async purge(what, before) {
      purge(tables, what, before);
      return false;
    },
    ping: async () => {},
    close: async () => {},
  };
}
