import { LIMITS, type Updates } from '@seatfolk/core';
import type { Context } from './context';

export async function listUpdates(
  { store }: Context,
  userId: string,
  cursor?: string,
): Promise<Updates> {
  // The notice after the page is where the next one starts.
  const [found, { count, newestLostRideId }] = await Promise.all([
    store.notices.page(userId, cursor, LIMITS.pageSize + 1),
    store.notices.unread(userId),
  ]);
  const [lostRide] = newestLostRideId ? await store.notices.page(userId, newestLostRideId, 1) : [];
  return {
    notices: found.slice(0, LIMITS.pageSize),
    unread: count,
    nextCursor: found[LIMITS.pageSize]?.id ?? null,
    lostRide,
  };
}

export function markRead(
  { store }: Context,
  userId: string,
  upTo: string,
  from = '0',
): Promise<void> {
  return store.transaction(async (tx) => tx.notices.markRead(userId, { from, upTo }));
}
