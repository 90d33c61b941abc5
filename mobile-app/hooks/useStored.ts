import type { Place } from '@seatfolk/core';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import type { Search } from '../navigation/routes';
import { keys } from '../services/cache/keys';
import { readJson, STORAGE_KEYS } from '../services/personalStorage';

const RECENT_PLACES_KEPT = 6;

/** The value is undefined while it is read, and null if none is stored. */
type Stored<T> = [value: T | null | undefined, save: (value: T) => void];

function useStored<T>(key: string): Stored<T> {
  const { storage, queryClient } = useSession();
  const queryKey = keys.device(key);
  const { data } = useQuery({
    queryKey,
    queryFn: () => readJson<T>(storage, key).catch(() => null),
    networkMode: 'always',
    staleTime: Infinity,
  });
  function save(value: T): void {
    queryClient.setQueryData(queryKey, value);
    void storage.setItem(key, JSON.stringify(value));
  }
  return [data, save];
}

export function useLastSearch(): Stored<Search> {
  return useStored(STORAGE_KEYS.lastSearch);
}

export function useRecentPlaces(): [places: Place[], remember: (place: Place) => void] {
  const [stored, save] = useStored<Place[]>(STORAGE_KEYS.recentPlaces);
  const places = stored ?? [];
  const remember = (place: Place): void =>
    save(
      [place, ...places.filter(({ sourceId }) => sourceId !== place.sourceId)].slice(
        0,
        RECENT_PLACES_KEPT,
      ),
    );
  return [places, remember];
}
