import type { SignIn } from '@seatfolk/core';
import type { QueryClient } from '@tanstack/react-query';
import type { Device } from '../device/types';
import { createApi, type Api } from './api';
import { createQueryClient } from './cache/queryClient';
import { createRideCache, type RideCache } from './cache/rideCache';
import { createConnectionMonitor, type ConnectionMonitor } from './connection';
import { openPersonalStorage, type PersonalStorage } from './personalStorage';
import { createRealtime, type Realtime } from './realtime';
import { createRideChanges, type RideChanges } from './rideChanges';

/** All that lives for one sign-in. The next person gets a new one, so nothing carries over. */
export interface Session {
  api: Api;
  queryClient: QueryClient;
  rideCache: RideCache;
  rideChanges: RideChanges;
  realtime: Realtime;
  connection: ConnectionMonitor;
  storage: PersonalStorage;
  /** Clears the device and returns to Welcome. */
  end(): void;
}

export function openSession(
  device: Device,
  { token, user }: SignIn,
  onEnded: (byServer: boolean) => void,
): Session {
  const storage = openPersonalStorage(device);
  const queryClient = createQueryClient();
  const connection = createConnectionMonitor(device.apiUrl);

  let hasEnded = false;
  function end(byServer: boolean): void {
    if (hasEnded) return;
    hasEnded = true;
    void storage.erase().finally(() => onEnded(byServer));
  }

  const link = { token, onUnauthenticated: () => end(true), onDoubt: connection.check };
  const api = createApi({ baseUrl: device.apiUrl, ...link });
  const rideCache = createRideCache(queryClient, api.rides);
  return {
    api,
    queryClient,
    rideCache,
    rideChanges: createRideChanges(api.rides, rideCache, queryClient, user.id),
    realtime: createRealtime({ apiUrl: device.apiUrl, rideCache, ...link }),
    connection,
    storage,
    end: () => end(false),
  };
}
