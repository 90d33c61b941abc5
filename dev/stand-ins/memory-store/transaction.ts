import { randomUUID } from 'node:crypto';
import { hasEnded, holdsSeat, isWaiting, roleOn } from '@seatfolk/core';
import type { Transaction } from '../../../backend/src/store';
import { deleteWhere, type Tables } from './tables';

/** Transactions run one at a time, so locking is plain reading. Writes wait for `atCommit`. */
export function transactionOn(tables: Tables, atCommit: (write: () => void) => void): Transaction {
  return {
    lockUser: async (userId) => tables.users.get(userId) ?? null,
    lockRide: async (rideId) => tables.ride(rideId),
    readRide: async (rideId) => tables.ride(rideId),
    lockRidesOf: async (userId) => tables.ridesWhere((ride) => roleOn(ride, userId) !== 'none'),
    countWaitingRides: async (creatorId) =>
      tables.ridesWhere((ride) => ride.creatorId === creatorId && isWaiting(ride.status)).length,
    async commitmentsOf(userId) {
      const rides = tables.ridesWhere((ride) => !hasEnded(ride.status));
      return {
        holdsRideAsDriver: rides.some((ride) => roleOn(ride, userId) === 'driver'),
        onGirlsOnlyRide: rides.some((ride) => ride.girlsOnly && holdsSeat(roleOn(ride, userId))),
      };
    },
    nthLatestReveal: async (userId, nth, since) =>
      [...tables.reveals.values()]
        .filter((reveal) => reveal.userId === userId && reveal.at > since)
        .at(-nth)?.at ?? null,

    insertRide: (ride) => atCommit(() => tables.rides.set(ride.id, ride)),
    saveRide: (_before, after) => atCommit(() => tables.rides.set(after.id, after)),
    recordReveal: (userId, at) => atCommit(() => tables.reveals.set(randomUUID(), { userId, at })),
    saveProfile(userId, profile) {
      const user = tables.users.get(userId);
      if (user) atCommit(() => tables.users.set(userId, { ...user, profile }));
    },
    deleteUser: ({ id, email }) =>
      atCommit(() => {
        const { sessions, challenges, passkeys, pushDevices, reveals } = tables;
        for (const table of [sessions, challenges, passkeys, pushDevices, reveals]) {
          deleteWhere<{ userId: string | null }>(table, (row) => row.userId === id);
        }
        deleteWhere(tables.codes, (code) => code.email === email);
        tables.users.delete(id);
      }),
  };
}
