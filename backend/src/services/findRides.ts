import {
  LIMITS,
  NOT_AVAILABLE,
  rankMatches,
  refusal,
  RefusalError,
  viewOf,
  type Actor,
  type Match,
  type MatchedRecord,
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

export function showRide(record: RideRecord | null, actor: Actor, now: number): Ride {
  const ride = record && viewOf(record, actor, now);
  if (!ride) throw new RefusalError(NOT_AVAILABLE);
  return ride;
}

export async function readRide(
  { store, clock }: Context,
  actor: Actor,
  rideId: string,
): Promise<Ride> {
  return showRide(await store.rides.byId(rideId), actor, clock());
}

export async function searchRides(
  { store, clock }: Context,
  actor: Actor,
  query: SearchQuery,
): Promise<Matches> {
  const now = clock();
  const ranked = rankMatches(await store.rides.matching(query, actor, now), query);
  const show = ({ ride, ...closeness }: MatchedRecord): Match =>
    Object.assign(showRide(ride, actor, now), closeness);
  return { rides: ranked.rides.map(show), withDriver: ranked.withDriver.map(show) };
}

async function pageOf(
  actor: Actor,
  cursor: string | undefined,
  now: number,
  load: (page: PageWindow) => Promise<RideRecord[]>,
): Promise<Page> {
  // One ride more than a page shows whether another page follows.
  const records = await load({ after: readCursor(cursor), limit: LIMITS.pageSize + 1 });
  const rides = records.slice(0, LIMITS.pageSize).map((record) => showRide(record, actor, now));
  const last = rides.at(-1);
  return { rides, nextCursor: last && records.length > rides.length ? writeCursor(last) : null };
}

export function listSegment(
  { store, clock }: Context,
  actor: Actor,
  segment: Segment,
  cursor?: string,
): Promise<Page> {
  return pageOf(actor, cursor, clock(), (page) => store.rides.inSegment(actor, segment, page));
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
