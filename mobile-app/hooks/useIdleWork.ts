import { useEffect } from 'react';
import { usePlaceService } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { historyOf } from './useRides';

const SETTLED_AFTER_MS = 1000;

/** Once Home has settled: readies the places, and fetches History so that it reads offline. */
export function useIdleWork(): void {
  const placeService = usePlaceService();
  const session = useSession();
  useEffect(() => {
    const timer = setTimeout(() => {
      // A failure shows itself at the first keystroke.
      placeService.prepare().catch(() => {});
      void session.queryClient.prefetchInfiniteQuery({ ...historyOf(session), pages: 1 });
    }, SETTLED_AFTER_MS);
    return () => clearTimeout(timer);
  }, [placeService, session]);
}
