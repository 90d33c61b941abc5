import {
  endIfOverdue,
  hasEnded,
  isMatch,
  isOnDriverBoard,
  roleOn,
  sightOf,
  type RideRecord,
  type Segment,
  type ViewerRole,
} from '@seatfolk/core';
import type { PageWindow, RideQueries } from '../../../backend/src/store';
import type { Tables } from './tables';

const ROLES_IN: Record<Segment, ViewerRole[]> = {
  created: ['creator'],
  joined: ['joined', 'driver'],
  left: ['left', 'removed'],
  history: ['creator', 'joined', 'driver'],
};

function pageOf(
  rides: RideRecord[],
  { after, limit }: PageWindow,
  direction: 1 | -1,
): RideRecord[] {
  type Position = NonNullable<typeof after>;
  const order = (a: Position, b: Position): number =>
    direction * (a.departAt + a.id).localeCompare(b.departAt + b.id, 'en');
  return rides
    .filter((ride) => !after || order(ride, after) > 0)
    .sort(order)
    .slice(0, limit);
}

export function rideQueries(tables: Tables): RideQueries {
  return {
    byId: async (rideId) => tables.ride(rideId),
    matching: async (query, searcher, now) =>
      tables.ridesWhere((ride) => isMatch(ride, query, searcher, now)),
    async driverBoard(driver, near, page, now) {
      const rides = tables.ridesWhere((ride) => isOnDriverBoard(ride, driver, near, now));
      return pageOf(rides, page, 1);
    },
    async inSegment({ id, profile }, segment, page) {
      const isHistory = segment === 'history';
      const rides = tables.ridesWhere((ride) => {
        const role = roleOn(ride, id);
        return (
          hasEnded(ride.status) === isHistory &&
          ROLES_IN[segment].includes(role) &&
          sightOf(ride, role, profile) !== 'nothing'
        );
      });
      return pageOf(rides, page, isHistory ? -1 : 1);
    },
    overdueIds: async (now) =>
      tables.ridesWhere((ride) => endIfOverdue(ride, now) !== ride).map(({ id }) => id),
  };
}
