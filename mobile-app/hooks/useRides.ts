import { useNavigation } from '@react-navigation/native';
import {
  hasEnded,
  holdsSeat,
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
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import type { RidesApi } from '../services/api/rides';
import { keys } from '../services/cache/keys';
import { ridesIn } from '../services/cache/rideCache';

// New rides announce themselves to nobody, and a server that crashes can take an event with it.
const POLL_MS = 30_000;

export type PagedRides = UseInfiniteQueryResult<Ride[]>;

const isMine = (ride: Ride): boolean => holdsSeat(ride.viewer) || ride.viewer === 'driver';

/** The server sends the events of one's own rides unasked; the others have to be watched. */
function useWatched(rides: Ride[]): void {
  const { realtime } = useSession();
  const rideIds = rides
    .filter((ride) => !isMine(ride) && !hasEnded(ride.status))
    .map(({ id }) => id)
    .join();
  useEffect(() => (rideIds ? realtime.watch(rideIds.split(',')) : undefined), [realtime, rideIds]);
}

function useRefetchOnReturn(refetch: () => unknown): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);
}

/** The data is null for a ride that is not available. */
export function useRide(rideId: string): UseQueryResult<Ride | null> {
  const { rideCache } = useSession();
  const query = useQuery<Ride | null>({
    queryKey: keys.ride(rideId),
    queryFn: () => rideCache.refresh(rideId),
    initialData: () => rideCache.find(rideId),
    refetchInterval: POLL_MS,
  });
  useWatched(ridesIn(query.data));
  return query;
}

export function useMatches(search: SearchQuery): UseQueryResult<Matches> {
  const { api, rideCache } = useSession();
  const query = useQuery({
    queryKey: keys.search(search),
    async queryFn() {
      const matches = await api.rides.search(search);
      rideCache.absorb(ridesIn(matches));
      return matches;
    },
    refetchInterval: POLL_MS,
  });
  useWatched(ridesIn(query.data));
  useRefetchOnReturn(query.refetch);
  return query;
}

function usePagedRides(
  queryKey: readonly unknown[],
  fetchPage: (cursor: string | null) => Promise<Page>,
  refetchInterval?: number,
): PagedRides {
  const { rideCache } = useSession();
  const query = useInfiniteQuery<Page, Error, Ride[], readonly unknown[], string | null>({
    queryKey,
    async queryFn({ pageParam }) {
      const page = await fetchPage(pageParam);
      rideCache.absorb(page.rides);
      return page;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ridesIn as (data: InfiniteData<Page>) => Ride[],
    refetchInterval,
  });
  useWatched(query.data ?? []);
  return query;
}

export function useHistory(): PagedRides {
  const { api } = useSession();
  return usePagedRides(keys.history, (cursor) => api.rides.mine('history', cursor));
}

/** One board is cached, wherever it was fetched, so that it is still there offline after a move. */
export function useDriverBoard(near: Point | null): PagedRides {
  const { api, rideCache } = useSession();
  const query = usePagedRides(
    keys.driverBoard,
    (cursor) => api.rides.driverBoard(near, cursor),
    POLL_MS,
  );
  useEffect(() => {
    if (near) rideCache.refetch(keys.driverBoard);
  }, [near, rideCache]);
  useRefetchOnReturn(query.refetch);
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

/** All pages at once: these lists are short, and the overlap notice needs every ride in them. */
export function useUpcoming(segment: Exclude<Segment, 'history'>): UseQueryResult<Ride[]> {
  const { api, rideCache } = useSession();
  const query = useQuery({
    queryKey: keys.upcoming(segment),
    async queryFn() {
      const rides = await wholeSegment(api.rides, segment);
      rideCache.absorb(rides);
      return rides;
    },
    // Find keeps the other two in use, so events have kept them fresh.
    staleTime: segment === 'left' ? 0 : POLL_MS,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
  });
  useWatched(query.data ?? []);
  return query;
}

/** Every ride that has not ended and that the person sits in or drives. */
export function useCommitments(): Ride[] {
  const rides = [...ridesIn(useUpcoming('created').data), ...ridesIn(useUpcoming('joined').data)];
  return rides.filter((ride) => isMine(ride) && !hasEnded(ride.status));
}
