import {
  draftFor,
  earliestFirst,
  joinedMembers,
  lookersToTell,
  searchLike,
  wantsCompany,
  type Looker,
  type SearchQuery,
} from '@seatfolk/core';
import type { AlertQueries, AlertWrites, OfferWrites } from '../../../backend/src/store';
import { addNotice } from './notices';
import { rowsOf, type AtCommit, type Tables } from './tables';

export function alertQueries({ alerts }: Tables): AlertQueries {
  return {
    ofUser: async (userId, now) =>
      rowsOf(alerts, userId)
        .map(({ alert }) => alert)
        .filter(({ time }) => Date.parse(time) > now)
        .sort(earliestFirst),
  };
}

export function alertWrites(tables: Tables, atCommit: AtCommit): AlertWrites {
  const { alerts } = tables;
  return {
    ...alertQueries(tables),
    add: (userId, alert) => void atCommit(() => alerts.set(userId + alert.id, { userId, alert })),
    remove: (userId, alertId) => void atCommit(() => alerts.delete(userId + alertId)),
  };
}

function everyLooker(tables: Tables, now: number): Looker[] {
  const looker = (userId: string, tripId: string, query: SearchQuery): Looker => ({
    actor: tables.actor(userId),
    tripId,
    query,
    heardOf: rowsOf(tables.notices, userId)
      .filter(({ kind }) => kind === 'ride_found')
      .map((row) => ({ ...row, creatorId: row.aboutId })),
  });
  return [
    ...[...tables.alerts.values()].map(({ userId, alert }) => looker(userId, alert.id, alert)),
    ...tables
      .ridesWhere((ride) => wantsCompany(ride, joinedMembers(ride).length, now))
      .flatMap((ride) => (ride.creatorId ? looker(ride.creatorId, ride.id, searchLike(ride)) : [])),
  ];
}

export function offerWrites(tables: Tables, atCommit: AtCommit): OfferWrites {
  return {
    add: (offer) => void atCommit(() => tables.offers.push(offer)),
    async take(limit) {
      const taken = tables.offers.slice(0, limit);
      void atCommit(() => tables.offers.splice(0, taken.length));
      return taken.map(({ ride, before }) => ({ ride: tables.ride(ride.id) ?? ride, before }));
    },
    tellLookers: (offer, text, now) =>
      atCommit(() =>
        lookersToTell(offer, everyLooker(tables, now), now).map(({ actor, tripId }) =>
          addNotice(tables, draftFor(actor.id, text), now, tripId),
        ),
      ),
  };
}
