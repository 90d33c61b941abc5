import { DAY } from '@seatfolk/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, QueryClient } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../../device/types';
import { outcomeIsUnknown } from '../api/client';
import { STORAGE_KEYS } from '../personalStorage';
import { CACHE_FORMAT, readCache } from './formats';
import { keys } from './keys';

const KEPT_MS = 7 * DAY;
const SAVED_AFTER_MS = 500;

/** New rides announce themselves to few, and a server that crashes can take an event with it. */
export const POLL_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: KEPT_MS,
        retry: (failures, error) => failures < 1 && outcomeIsUnknown(error),
      },
      // Nothing is queued while offline: a seat that is asked for late may be gone.
      mutations: { networkMode: 'always' },
    },
  });
}

export function persistenceIn(
  storage: KeyValueStore,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEYS.cache,
      // A change to the cache is usually a screen that is being drawn, which should not wait for this.
      serialize: (cache) =>
        new Promise((resolve) => setTimeout(() => resolve(JSON.stringify(cache)), SAVED_AFTER_MS)),
      deserialize: readCache,
      retry: removeOldestQuery,
    }),
    maxAge: KEPT_MS,
    buster: CACHE_FORMAT,
    dehydrateOptions: {
      // Unlike the default, this keeps rides whose last refresh failed: offline needs them most.
      shouldDehydrateQuery: (query) =>
        [keys.rides, keys.updates].some((queryKey) => matchQuery({ queryKey }, query)) &&
        query.state.dataUpdatedAt > Date.now() - KEPT_MS,
    },
  };
}
