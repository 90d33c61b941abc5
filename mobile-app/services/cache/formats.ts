import { hasEnded, type Matches, type Ride } from '@seatfolk/core';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { mapRides, type CachedRides } from './rideCache';

/** Raise it when the shape of a cached reply changes, and convert the format before it here. */
export const CACHE_FORMAT = '2';

function rideFromFormat1(ride: Ride): Ride {
  return {
    ...ride,
    timeZone: null,
    fare: null,
    members: ride.members.map((member) => ({ ...member, confirmed: true })),
    driver: ride.driver && { ...ride.driver, confirmed: true },
    viewerConfirmed: true,
    viewerBarred: ride.viewer === 'removed',
    endedAt: hasEnded(ride.status) ? ride.updatedAt : null,
  };
}

function fromFormat1(data: CachedRides | Matches): CachedRides {
  const rides = data && 'withDriver' in data ? [...data.rides, ...data.withDriver] : data;
  return mapRides(rides, (all) => all.map(rideFromFormat1));
}

export function readCache(stored: string): PersistedClient {
  const cache = JSON.parse(stored) as PersistedClient;
  if (cache.buster !== '1') return cache;
  for (const { state } of cache.clientState.queries)
    state.data = fromFormat1(state.data as CachedRides | Matches);
  return { ...cache, buster: CACHE_FORMAT };
}
