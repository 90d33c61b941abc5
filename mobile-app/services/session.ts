import type { SignIn } from '@seatfolk/core';
import type { QueryClient } from '@tanstack/react-query';
import type { Device } from '../device/types';
import { createApi, type Api } from './api';
import { hasCode, outcomeIsUnknown, UNCONFIRMED } from './api/client';
import { createQueryClient } from './cache/queryClient';
import { createRideCache, type RideCache } from './cache/rideCache';
import { createConnectionMonitor, type ConnectionMonitor } from './connection';
import { openPersonalStorage, type PersonalStorage } from './personalStorage';
import { createRealtime, type Realtime } from './realtime';
import { revokeEventually } from './revocations';
import { createRideChanges, type RideChanges } from './rideChanges';

export type Ending = 'signedOut' | 'endedByServer' | 'deleted';

/** All that lives for one sign-in. The next person gets a new one, so nothing carries over. */
export interface Session {
  api: Api;
  queryClient: QueryClient;
  rideCache: RideCache;
  rideChanges: RideChanges;
  realtime: Realtime;
  connection: ConnectionMonitor;
  storage: PersonalStorage;
  /** Clears the phone at once, also when the server cannot be told yet. */
  signOut(): void;
  deleteAccount(): Promise<void>;
}

export function openSession(
  device: Device,
  { token, user }: SignIn,
  onEnded: (ending: Ending) => void,
): Session {
  const storage = openPersonalStorage(device);
  const queryClient = createQueryClient();
  const connection = createConnectionMonitor(device.apiUrl);
  let hasEnded = false;
  // While a deletion may have happened, a token that stops working is the sign that it did.
  let mayBeDeleted = false;

  function end(ending: Ending, first?: Promise<void>): void {
    if (hasEnded) return;
    hasEnded = true;
    void Promise.allSettled([first])
      .then(() => Promise.all([storage.erase(), device.notifications.clear()]))
      .finally(() => onEnded(ending));
  }

  const link = {
    token,
    onUnauthenticated: () => end(mayBeDeleted ? 'deleted' : 'endedByServer'),
    onDoubt: connection.onDoubt,
  };
  const api = createApi({ baseUrl: device.apiUrl, onSilence: connection.onSilence, ...link });
  const rideCache = createRideCache(queryClient, api.rides);

  async function deleteAccount(): Promise<void> {
    mayBeDeleted = true;
    try {
      await api.account.delete();
      end('deleted');
    } catch (error) {
      const doubt: unknown =
        outcomeIsUnknown(error) &&
        (await api.account.read().then(
          () => null,
          (failure: unknown) => failure,
        ));
      if (hasCode(doubt, 'unauthenticated')) return;
      mayBeDeleted = Boolean(doubt);
      throw doubt ? UNCONFIRMED : error;
    }
  }

  return {
    api,
    queryClient,
    rideCache,
    rideChanges: createRideChanges(api.rides, rideCache, queryClient, user.id),
    realtime: createRealtime({ apiUrl: device.apiUrl, queryClient, rideCache, ...link }),
    connection,
    storage,
    signOut: () => end('signedOut', revokeEventually(device, token)),
    deleteAccount,
  };
}
