import { hasEnded, type Matches, type Page, type Ride } from '@seatfolk/core';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { RidesApi } from '../api/rides';
import { keys } from './keys';

/** Every shape in which rides are cached. */
type Cached = Ride | Ride[] | Matches | InfiniteData<Page> | null | undefined;

export function ridesIn(data: Cached): Ride[] {
  if (!data) return [];
  if (Array.isArray(data)) return data;
  if ('pages' in data) return data.pages.flatMap((page) => page.rides);
  return 'withDriver' in data ? [...data.rides, ...data.withDriver] : [data];
}

function mapRides(data: Cached, change: <R extends Ride>(rides: R[]) => R[]): Cached {
  if (!data) return data;
  if (Array.isArray(data)) return change(data);
  if ('pages' in data)
    return { ...data, pages: data.pages.map((page) => ({ ...page, rides: change(page.rides) })) };
  if ('withDriver' in data)
    return { rides: change(data.rides), withDriver: change(data.withDriver) };
  return change([data])[0] ?? null;
}

/** Keeps every cached copy of a ride alike, so no screen shows old seats or a lapsed number. */
export interface RideCache {
  find(rideId: string): Ride | undefined;
  /** Puts rides that just arrived in the place of their older copies. */
  absorb(rides: Ride[]): void;
  /** Fetches a ride and absorbs it. A ride that is no longer available is dropped everywhere. */
  refresh(rideId: string): Promise<Ride | null>;
  /** Refetches the queries under a key, with requests that start after this call. */
  refetch(queryKey: readonly unknown[]): void;
  /** Refetches the lists that these changed rides may have entered or left. */
  relist(rides: (Ride | null)[]): void;
}

export function createRideCache(queryClient: QueryClient, api: RidesApi): RideCache {
  const entries = (): [readonly unknown[], Cached][] =>
    queryClient.getQueriesData<Cached>({ queryKey: keys.rides });

  function replace(fresh: Map<string, Ride | null>): void {
    const update = <R extends Ride>(rides: R[]): R[] =>
      rides.flatMap((old) => {
        const ride = fresh.get(old.id);
        if (ride === null) return [];
        return ride && ride.updatedAt >= old.updatedAt ? { ...old, ...ride } : old;
      });
    for (const [key, data] of entries()) {
      if (ridesIn(data).some(({ id }) => fresh.has(id))) {
        queryClient.setQueryData(key, mapRides(data, update));
      }
    }
  }

  function find(rideId: string): Ride | undefined {
    return entries()
      .flatMap(([, data]) => ridesIn(data))
      .find(({ id }) => id === rideId);
  }

  function refetch(queryKey: readonly unknown[]): void {
    // react-query lets a first load run on, and its reply may be from before the change.
    const isFirstLoad =
      queryClient.isFetching({ queryKey, predicate: ({ state }) => state.data === undefined }) > 0;
    const invalidate = (): Promise<void> => queryClient.invalidateQueries({ queryKey });
    void invalidate().then(() => (isFirstLoad ? invalidate() : undefined));
  }

  return {
    find,
    refetch,
    absorb: (rides) => replace(new Map(rides.map((ride) => [ride.id, ride]))),
    async refresh(rideId) {
      const ride = await api.read(rideId);
      replace(new Map([[rideId, ride]]));
      // Replies can overtake each other, and the cache has kept the newer one.
      return find(rideId) ?? ride;
    },
    relist(rides) {
      const own = rides.filter((ride) => ride?.viewer !== 'none');

      refetch(keys.otherPeoplesLists);
      if (own.length > 0) refetch(keys.ownLists);
      if (own.some((ride) => ride && hasEnded(ride.status))) refetch(keys.history);
    },
  };
}
