import { useIsFocused } from '@react-navigation/native';
import type { Updates } from '@seatfolk/core';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { keys } from '../services/cache/keys';
import { POLL_MS } from '../services/cache/queryClient';
import { refetch } from '../services/cache/refetching';
import { editUpdates } from '../services/cache/updatesCache';
import type { Session } from '../services/session';
import { useIsInForeground } from './useIsInForeground';
import { useIsOnline } from './useIsOnline';

export function useUpdates(): UseInfiniteQueryResult<InfiniteData<Updates>> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: keys.updates,
    queryFn: ({ pageParam }) => api.notices.page(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: POLL_MS,
    refetchInterval: POLL_MS,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    subscribed: useIsFocused(),
  });
}

/** A screen that is open in a pocket has not been read. */
function useCanMarkRead(): boolean {
  return [useIsOnline(), useIsFocused(), useIsInForeground()].every(Boolean);
}

// A notice that could not be marked read stays unread, and is marked when it is next seen.
const staysUnread = (): void => {};

/** Marks all that Updates shows as read. The rows keep their dots until the next fetch. */
export function useMarkingAllRead(first: Updates | undefined): void {
  const { api, queryClient } = useSession();
  const upTo = useCanMarkRead() && first?.unread ? first.notices[0]?.id : undefined;
  useEffect(() => {
    if (!upTo) return;
    api.notices.markReadUpTo(upTo).then(() => {
      editUpdates(queryClient, ({ notices }) =>
        notices[0]?.id === upTo ? { unread: 0, lostRide: undefined } : {},
      );
      void queryClient.invalidateQueries({ queryKey: keys.updates, refetchType: 'none' });
    }, staysUnread);
  }, [api, queryClient, upTo]);
}

export function markRead({ api, queryClient }: Session, noticeId: string): void {
  api.notices.markRead(noticeId).then(() => refetch(queryClient, keys.updates), staysUnread);
}

/** Opening a ride that was lost takes its notice off Find. */
export function useMarkingLossRead(rideId: string): void {
  const session = useSession();
  const lostRide = useUpdates().data?.pages[0]?.lostRide;
  const noticeId = useCanMarkRead() && lostRide?.rideId === rideId ? lostRide.id : undefined;
  useEffect(() => {
    if (noticeId) markRead(session, noticeId);
  }, [session, noticeId]);
}
