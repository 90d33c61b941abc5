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
import { keys } from './keys';

const KEPT_MS = 7 * DAY;

/** Raise it when the shape of a cached reply changes: older caches are then dropped. */
const CACHE_FORMAT = '1';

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
      retry: removeOldestQuery,
    }),
    maxAge: KEPT_MS,
    buster: CACHE_FORMAT,
    dehydrateOptions: {
      // Unlike the default, this keeps rides whose last refresh failed: offline needs them most.
      shouldDehydrateQuery: (query) =>
        matchQuery({ queryKey: keys.rides }, query) &&
        query.state.dataUpdatedAt > Date.now() - KEPT_MS,
    },
  };
}
