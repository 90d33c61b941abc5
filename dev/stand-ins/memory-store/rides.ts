import { randomUUID } from 'node:crypto';
import {
  boardingOf,
  earliestFirst,
  endIfOverdue,
  fitOf,
  goesNear,
  isOnDriverBoard,
  isWaiting,
  peopleIdsOf,
  positionOf,
  remind,
  roleOn,
  segmentOf,
  viewOf,
  withoutPerson,
  type Actor,
  type ListPosition,
  type Ride,
  type RideRecord,
} from '@seatfolk/core';
import type {
  LockForAction,
  PageWindow,
  RideQueries,
  Transaction,
} from '../../../backend/src/store';
import { deleteWhere, rowsOf, type AtCommit, type Tables } from './tables';

function pageOf(
  rides: RideRecord[],
  { after, limit }: PageWindow,
  direction: 1 | -1,
): RideRecord[] {
  const order = (a: ListPosition, b: ListPosition): number => direction * earliestFirst(a, b);
  return rides
    .filter((ride) => !after || order(positionOf(ride), after) > 0)
    .sort((a, b) => order(positionOf(a), positionOf(b)))
    .slice(0, limit);
}

export function rideQueries(tables: Tables): RideQueries {
  function seenBy(actor: Actor, now: number, wanted: (ride: Ride) => boolean): RideRecord[] {
    return tables.ridesWhere((record) => {
      const ride = viewOf(record, actor, now);
      return ride !== null && wanted(ride);
    });
  }

  return {
    byId: async (rideId) => tables.ride(rideId),
    fitting: async (fit, query, searcher, now) =>
      seenBy(searcher, now, (ride) => fitOf(ride, query, searcher.profile, now) === fit),
    async driverBoard(driver, near, page, now) {
      return pageOf(
        seenBy(driver, now, (ride) => isOnDriverBoard(ride, driver.profile, near, now)),
        page,
        1,
      );
    },
    async inSegment(actor, segment, page, now) {
      return pageOf(
        seenBy(actor, now, (ride) => segmentOf(ride) === segment),
        page,
        segment === 'history' ? -1 : 1,
      );
    },
    countCompleted: async (userId) =>
      tables.ridesWhere((ride) => ride.status === 'completed' && peopleIdsOf(ride).includes(userId))
        .length,
  };
}

// Transactions run one at a time, so locking is plain reading.

export function actionLocks(tables: Tables): LockForAction {
  return async (userId, rideIds, { nth, since }) => ({
    user: tables.users.get(userId) ?? null,
    rides: rideIds.flatMap((rideId) => tables.ride(rideId) ?? []),
    nthLatestReveal:
      rowsOf(tables.reveals, userId)
        .filter(({ at }) => at > since)
        .at(-nth)?.at ?? null,
  });
}

export function rideWrites(tables: Tables, atCommit: AtCommit): Transaction['rides'] {
  const ridesOf = (userId: string): RideRecord[] =>
    tables.ridesWhere((ride) => roleOn(ride, userId) !== 'none');
  const endedBefore = (time: number, { endedAt }: RideRecord): boolean =>
    endedAt !== null && Date.parse(endedAt) < time;
  const put = (ride: RideRecord): void => void atCommit(() => tables.rides.set(ride.id, ride));

  return {
    read: async (rideId) => tables.ride(rideId),
    lockOf: async (userId, since) => ridesOf(userId).filter((ride) => !endedBefore(since, ride)),
    lockOverdue: async (now, limit) =>
      tables.ridesWhere((ride) => endIfOverdue(ride, now) !== ride).slice(0, limit),
    lockToRemind: async (now, limit) =>
      tables.ridesWhere((ride) => remind(ride, now).after !== ride).slice(0, limit),
    countWaiting: async (creatorId) =>
      tables.ridesWhere((ride) => ride.creatorId === creatorId && isWaiting(ride.status)).length,
    save(before, after, at) {
      const { revealedTo, foundBy } = boardingOf(before, after);
      put(after);
      void atCommit(() => {
        if (revealedTo) tables.reveals.set(randomUUID(), { userId: revealedTo, at });
        deleteWhere(tables.alerts, (row) => row.userId === foundBy && goesNear(after, row.alert));
      });
    },
    async eraseFromPast(userId, time, now) {
      const past = ridesOf(userId).filter((ride) => endedBefore(time, ride));
      for (const ride of past) put(withoutPerson(ride, userId, now));
      return past.length > 0;
    },
  };
}
