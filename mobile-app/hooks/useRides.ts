import { useIsFocused } from '@react-navigation/native';
import {
  earliestFirst,
  fitOf,
  hasEnded,
  isAboard,
  positionOf,
  rankMatches,
  rankNearRides,
  type Match,
  type Matches,
  type Page,
  type Point,
  type Ride,
  type SearchQuery,
  type Segment,
} from '@seatfolk/core';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useActor, useSession } from '../context/SessionContext';
import type { RidesApi } from '../services/api/rides';
import { keys } from '../services/cache/keys';
import { POLL_MS } from '../services/cache/queryClient';
import { refetch } from '../services/cache/refetching';
import { ridesIn } from '../services/cache/rideCache';
import type { Session } from '../services/session';
import { useNow } from './useNow';

// A screen that another covers watches and fetches nothing, and catches up when it is shown again.

export type PagedRides = UseInfiniteQueryResult<Ride[]>;

/** The server sends the events of one's own rides unasked; the others have to be watched. */
function useWatched(rides: Ride[]): void {
  const { realtime } = useSession();
  const others = rides.filter((ride) => !isAboard(ride.viewer) && !hasEnded(ride.status));
  const rideIds = useIsFocused() && others.map(({ id }) => id).join();
  useEffect(() => (rideIds ? realtime.watch(rideIds.split(',')) : undefined), [realtime, rideIds]);
}

/** The data is null for a ride that is not available. */
export function useRide(rideId: string): UseQueryResult<Ride | null> {
  const { rideCache } = useSession();
  const query = useQuery<Ride | null>({
    queryKey: keys.ride(rideId),
    queryFn: () => rideCache.refresh(rideId),
    initialData: () => rideCache.find(rideId),
    refetchInterval: POLL_MS,
    subscribed: useIsFocused(),
  });
  useWatched(ridesIn(query.data));
  return query;
}

export async function fetchRidesFor(
  { api, rideCache }: Session,
  search: SearchQuery,
): Promise<Ride[]> {
  const [{ rides, withDriver }, near] = await Promise.all([
    api.rides.search(search),
    api.rides.near(search),
  ]);
  return rideCache.absorb([...rides, ...withDriver, ...near]);
}

export interface Found extends Matches {
  near: Match[];
  query: UseQueryResult<Ride[]>;
}

/** The rides are measured and ranked here, so each moves or goes as soon as it changes. */
export function useRidesFor(search: SearchQuery): Found {
  const session = useSession();
  const { profile } = useActor();
  const now = useNow();
  const query = useQuery({
    queryKey: keys.search(search),
    queryFn: () => fetchRidesFor(session, search),
    refetchInterval: POLL_MS,
    subscribed: useIsFocused(),
  });
  const found = ridesIn(query.data);
  useWatched(found);
  const fitting = (fit: 'match' | 'near'): Ride[] =>
    found.filter((ride) => fitOf(ride, search, profile, now) === fit);
  return {
    ...rankMatches(fitting('match'), search),
    near: rankNearRides(fitting('near'), search),
    query,
  };
}

type PageOptions = UseInfiniteQueryOptions<Page, Error, Ride[], readonly unknown[], string | null>;

function pagesOf(
  { rideCache }: Session,
  queryKey: readonly unknown[],
  fetchPage: (cursor: string | null) => Promise<Page>,
): PageOptions {
  return {
    queryKey,
    async queryFn({ pageParam }) {
      const { rides, nextCursor } = await fetchPage(pageParam);
      return { rides: rideCache.absorb(rides), nextCursor };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ridesIn,
  };
}

export function historyOf(session: Session): PageOptions {
  return pagesOf(session, keys.history, (cursor) => session.api.rides.mine('history', cursor));
}

export function useHistory(): PagedRides {
  return useInfiniteQuery({ ...historyOf(useSession()), subscribed: useIsFocused() });
}

/** One board is cached, wherever it was fetched, so that it is still there offline after a move. */
export function useDriverBoard(near: Point | null): PagedRides {
  const session = useSession();
  const query = useInfiniteQuery({
    ...pagesOf(session, keys.driverBoard, (cursor) => session.api.rides.driverBoard(near, cursor)),
    refetchInterval: POLL_MS,
    subscribed: useIsFocused(),
  });
  useWatched(ridesIn(query.data));

  const fetchedNear = useRef(near);
  useEffect(() => {
    if (fetchedNear.current !== near) refetch(session.queryClient, keys.driverBoard);
    fetchedNear.current = near;
  }, [near, session]);
  return query;
}

async function wholeSegment(
  api: RidesApi,
  segment: Segment,
  cursor: string | null = null,
): Promise<Ride[]> {
  const { rides, nextCursor } = await api.mine(segment, cursor);
  return nextCursor ? [...rides, ...(await wholeSegment(api, segment, nextCursor))] : rides;
}

/** All pages at once: these lists are short, and the overlap warning needs every ride in them. */
export function useUpcoming(segment: Exclude<Segment, 'history'>): UseQueryResult<Ride[]> {
  const { api, rideCache } = useSession();
  const query = useQuery({
    queryKey: keys.upcoming(segment),
    queryFn: async () => rideCache.absorb(await wholeSegment(api.rides, segment)),
    // Events keep the other two fresh.
    staleTime: segment === 'left' ? 0 : POLL_MS,
    refetchInterval: POLL_MS,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    subscribed: useIsFocused(),
  });
  useWatched(ridesIn(query.data));
  return query;
}

/** Every ride that has not ended and that the person sits in or drives, soonest first. */
export function useOwnRides(): Ride[] {
  const [created, joined] = [useUpcoming('created').data, useUpcoming('joined').data];
  return [...ridesIn(created), ...ridesIn(joined)]
    .filter((ride) => isAboard(ride.viewer) && !hasEnded(ride.status))
    .sort((a, b) => earliestFirst(positionOf(a), positionOf(b)));
}
