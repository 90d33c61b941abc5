import {
  earliestFirst,
  positionOf,
  segmentOf,
  SEGMENTS,
  type Page,
  type Ride,
} from '@seatfolk/core';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { RidesApi } from '../api/rides';
import { keys } from './keys';
import { refetch, refetchIfOvertaken } from './refetching';

/** Every shape in which rides are cached. */
export type CachedRides = Ride | Ride[] | InfiniteData<Page> | null | undefined;

export function ridesIn(data: CachedRides): Ride[] {
  if (!data) return [];
  if (Array.isArray(data)) return data;
  return 'pages' in data ? data.pages.flatMap((page) => page.rides) : [data];
}

export function mapRides(data: CachedRides, change: (rides: Ride[]) => Ride[]): CachedRides {
  if (!data) return data;
  if (Array.isArray(data)) return change(data);
  if ('pages' in data)
    return { ...data, pages: data.pages.map((page) => ({ ...page, rides: change(page.rides) })) };
  return change([data])[0] ?? null;
}

/** Keeps every cached copy of a ride alike, so no screen shows old seats or a lapsed number. */
export interface RideCache {
  find(rideId: string): Ride | undefined;
  /** Puts listed rides in the place of their older copies, and gives the newest copy of each. */
  absorb(rides: Ride[]): Ride[];
  /** Absorbs a ride that changed, and moves it to the one of the person's lists where it belongs. */
  place(ride: Ride): Ride;
  /** Fetches a ride and places it. A ride that is no longer available is dropped everywhere. */
  refresh(rideId: string): Promise<Ride | null>;
  /** Refetches whatever is on screen and holds one of these rides. */
  refetchHolders(rideIds: string[]): void;
}

export function createRideCache(queryClient: QueryClient, api: RidesApi): RideCache {
  const entries = (): [readonly unknown[], CachedRides][] =>
    queryClient.getQueriesData<CachedRides>({ queryKey: keys.rides });
  const everyCopy = (): Ride[] => entries().flatMap(([, data]) => ridesIn(data));
  const holders = (rideIds: string[]): ReturnType<typeof entries> =>
    entries().filter(([, data]) => ridesIn(data).some(({ id }) => rideIds.includes(id)));

  // One fresh ride does not make a whole list fresh, so the list keeps its age.
  function edit(key: readonly unknown[], change: (rides: Ride[]) => Ride[]): void {
    const { dataUpdatedAt: updatedAt, isInvalidated } = queryClient.getQueryState(key) ?? {};
    queryClient.setQueryData<CachedRides>(key, (data) => mapRides(data, change), { updatedAt });
    if (isInvalidated) void queryClient.invalidateQueries({ queryKey: key, refetchType: 'none' });
  }

  function absorb(arrivals: Ride[]): Ride[] {
    const newest = new Map(arrivals.map((ride) => [ride.id, ride]));
    // Replies can overtake each other.
    for (const copy of everyCopy()) {
      if (copy.updatedAt > (newest.get(copy.id) ?? copy).updatedAt) newest.set(copy.id, copy);
    }
    for (const [key] of holders([...newest.keys()]))
      edit(key, (rides) => rides.map((ride) => newest.get(ride.id) ?? ride));
    return [...newest.values()];
  }

  function place(arrival: Ride): Ride {
    const [ride = arrival] = absorb([arrival]);
    for (const segment of SEGMENTS) {
      const key = segment === 'history' ? keys.history : keys.upcoming(segment);
      const belongs = segmentOf(ride) === segment;
      if (belongs === ridesIn(queryClient.getQueryData(key)).some(({ id }) => id === ride.id))
        continue;
      if (!belongs) edit(key, (rides) => rides.filter(({ id }) => id !== ride.id));
      else if (segment === 'history') refetch(queryClient, key);
      else
        edit(key, (rides) =>
          [...rides, ride].sort((a, b) => earliestFirst(positionOf(a), positionOf(b))),
        );
      if (segment !== 'history') refetchIfOvertaken(queryClient, key);
    }
    return ride;
  }

  return {
    find: (rideId) => everyCopy().find(({ id }) => id === rideId),
    absorb,
    place,
    async refresh(rideId) {
      const ride = await api.read(rideId);
      if (ride) return place(ride);
      for (const [key] of holders([rideId]))
        edit(key, (rides) => rides.filter(({ id }) => id !== rideId));
      return null;
    },
    refetchHolders: (rideIds) => holders(rideIds).forEach(([key]) => refetch(queryClient, key)),
  };
}
