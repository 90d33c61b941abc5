import { DAY, HOUR, TIMING } from '@seatfolk/core';
import pLimit from 'p-limit';
import type { Store } from '../../../backend/src/store';
import { codeQueries, passkeyQueries, sessionQueries, userQueries } from './accounts';
import { rideQueries } from './rides';
import { deleteWhere, Tables } from './tables';
import { transactionOn } from './transaction';

/** A store that lives and dies with the process. The real routes and services run on it. */
export function createMemoryStore(): Store {
  const tables = new Tables();
  const oneAtATime = pLimit(1);

  return {
    rides: rideQueries(tables),
    users: userQueries(tables),
    sessions: sessionQueries(tables),
    codes: codeQueries(tables),
    passkeys: passkeyQueries(tables),
    transaction: (work) =>
      oneAtATime(async () => {
        const writes: (() => void)[] = [];
        const result = await work(transactionOn(tables, (write) => writes.push(write)));
        for (const write of writes) write();
        return result;
      }),
    async purge(now) {
      deleteWhere(tables.sessions, (session) => session.expiresAt < now);
      deleteWhere(tables.challenges, (challenge) => challenge.expiresAt < now);
      deleteWhere(tables.codes, (code) => code.createdAt < now - HOUR);
      deleteWhere(tables.reveals, (reveal) => reveal.at < now - DAY);
      deleteWhere(
        tables.rides,
        ({ memberships, driver, endedAt }) =>
          memberships.length === 0 &&
          !driver &&
          endedAt !== null &&
          Date.parse(endedAt) < now - TIMING.abandonedRideKept,
      );
    },
    ping: async () => {},
    close: async () => {},
  };
}
