import {
  planChanges,
  resultStands,
  type NewRide,
  type Ride,
  type RideAction,
} from '@seatfolk/core';
import type { QueryClient } from '@tanstack/react-query';
import { ApiError, hasCode, outcomeIsUnknown } from './api/client';
import type { RidesApi } from './api/rides';
import { keys } from './cache/keys';
import type { RideCache } from './cache/rideCache';

/** After any failure these fetch the ride first, so that what the person is told is true. */
export interface RideChanges {
  act(rideId: string, action: RideAction): Promise<Ride>;
  /** `asAsked` is false when an earlier attempt had saved the ride with other details. */
  create(wanted: Required<NewRide>): Promise<{ ride: Ride; asAsked: boolean }>;
}

const UNCONFIRMED = new ApiError({
  code: 'no_answer',
  message: 'We could not confirm that. Check the ride once you are back online.',
});

export function createRideChanges(
  api: RidesApi,
  rideCache: RideCache,
  queryClient: QueryClient,
  userId: string,
): RideChanges {
  function show(ride: Ride): Ride {
    rideCache.absorb([ride]);
    queryClient.setQueryData<Ride | null>(keys.ride(ride.id), (absorbed) => absorbed ?? ride);
    rideCache.relist([ride]);
    return ride;
  }

  return {
    async act(rideId, action) {
      try {
        return show(await api.act(rideId, action));
      } catch (error) {
        const isUnknown = outcomeIsUnknown(error);
        const ride = await rideCache
          .refresh(rideId)
          .catch(() => Promise.reject(isUnknown ? UNCONFIRMED : error));
        if (isUnknown && ride && resultStands(action, ride, userId)) return show(ride);
        rideCache.relist([ride]);
        throw error;
      }
    },

    async create(wanted) {
      try {
        return { ride: show(await api.create(wanted)), asAsked: true };
      } catch (error) {
        if (!outcomeIsUnknown(error) && !hasCode(error, 'already_created')) throw error;
        const saved = await api.read(wanted.id).catch(() => null);
        if (!saved) throw error;
        const asAsked =
          Object.keys(planChanges(saved, wanted)).length === 0 &&
          saved.members[0]?.partySize === wanted.partySize;
        return { ride: show(saved), asAsked };
      }
    },
  };
}
