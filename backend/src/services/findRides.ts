import {
  LIMITS,
  NOT_AVAILABLE,
  positionOf,
  rankMatches,
  rankNearRides,
  refusal,
  RefusalError,
  viewOf,
  type Actor,
  type Match,
  type Matches,
  type Page,
  type Point,
  type Ride,
  type RideRecord,
  type SearchQuery,
  type Segment,
} from '@seatfolk/core';
import { readCursor, writeCursor } from '../lib/cursor';
import type { PageWindow } from '../store';
import type { Context } from './context';

function visible(records: RideRecord[], actor: Actor, now: number): Ride[] {
  return records.flatMap((record) => viewOf(record, actor, now) ?? []);
}

export async function readRide(
  { store, clock }: Context,
  actor: Actor,
  rideId: string,
): Promise<Ride> {
  const record = await store.rides.byId(rideId);
  const ride = record && viewOf(record, actor, clock());
  if (!ride) throw new RefusalError(NOT_AVAILABLE);
  return ride;
}

export async function searchRides(
  { store, clock }: Context,
  actor: Actor,
  query: SearchQuery,
): Promise<Matches> {
  const now = clock();
  return rankMatches(
    visible(await store.rides.fitting('match', query, actor, now), actor, now),
    query,
  );
}

export async function findNearRides(
  { store, clock }: Context,
  actor: Actor,
  query: SearchQuery,
): Promise<Match[]> {
  const now = clock();
  return rankNearRides(
    visible(await store.rides.fitting('near', query, actor, now), actor, now),
    query,
  );
}

async function pageOf(
  actor: Actor,
  cursor: string | undefined,
  now: number,
  load: (page: PageWindow) => Promise<RideRecord[]>,
): Promise<Page> {
  // One ride more than a page shows whether another page follows.
  const records = await load({ after: readCursor(cursor), limit: LIMITS.pageSize + 1 });
  const last = records.length > LIMITS.pageSize ? records[LIMITS.pageSize - 1] : undefined;
  return {
    rides: visible(records.slice(0, LIMITS.pageSize), actor, now),
    nextCursor: last ? writeCursor(positionOf(last)) : null,
  };
}

export function listSegment(
  { store, clock }: Context,
  actor: Actor,
  segment: Segment,
  cursor?: string,
): Promise<Page> {
  const now = clock();
  return pageOf(actor, cursor, now, (page) => store.rides.inSegment(actor, segment, page, now));
}

export function listDriverBoard(
  { store, clock }: Context,
  actor: Actor,
  near: Point | null,
  cursor?: string,
): Promise<Page> {
  const now = clock();
  return pageOf(actor, cursor, now, (page) => {
    if (actor.profile.role !== 'driver')
      throw new RefusalError(refusal('not_allowed', 'The Driver Board is for drivers.'));
    return store.rides.driverBoard(actor, near, page, now);
  });
}
