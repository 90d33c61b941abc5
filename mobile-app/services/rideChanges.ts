import { isCreatedAs, resultStands, type NewRide, type RideAction } from '@seatfolk/core';
import type { QueryClient } from '@tanstack/react-query';
import { hasCode, outcomeIsUnknown, UNCONFIRMED } from './api/client';
import type { RidesApi } from './api/rides';
import { keys } from './cache/keys';
import type { RideCache } from './cache/rideCache';

/** After any failure these fetch the ride first, so that what the person is told is true. */
export interface RideChanges {
  act(rideId: string, action: RideAction): Promise<void>;
  /** `asAsked` is false when an earlier attempt had saved the ride with other details. */
  create(wanted: Required<NewRide>): Promise<{ asAsked: boolean }>;
}

export function createRideChanges(
  api: RidesApi,
  rideCache: RideCache,
  queryClient: QueryClient,
  userId: string,
): RideChanges {
  return {
    async act(rideId, action) {
      try {
        rideCache.place(await api.act(rideId, action));
      } catch (error) {
        const isUnknown = outcomeIsUnknown(error);
        const ride = await rideCache
          .refresh(rideId)
          .catch(() => Promise.reject(isUnknown ? UNCONFIRMED : error));
        // An earlier attempt whose reply was lost can also be what a refusal comes from.
        if (!ride || !resultStands(action, ride, userId)) throw error;
      }
    },

    async create(wanted) {
      const saved = await api.create(wanted).catch(async (error: unknown) => {
        if (!outcomeIsUnknown(error) && !hasCode(error, 'already_created')) throw error;
        return (
          (await api.read(wanted.id).catch(() => Promise.reject(UNCONFIRMED))) ??
          Promise.reject(error)
        );
      });
      queryClient.setQueryData(keys.ride(saved.id), rideCache.place(saved));
      return { asAsked: isCreatedAs(saved, wanted) };
    },
  };
}
