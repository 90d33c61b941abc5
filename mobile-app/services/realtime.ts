import {
  LIMITS,
  SOCKET_PATH,
  type ClientEvents,
  type Notice,
  type ServerEvents,
  type User,
} from '@seatfolk/core';
import type { QueryClient } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { keys } from './cache/keys';
import { refetch } from './cache/refetching';
import type { RideCache } from './cache/rideCache';
import { addNotice } from './cache/updatesCache';
import { createRefreshQueue, OTHER_RIDES, OWN_RIDES } from './refreshQueue';

/** What is on screen was nearly always just fetched, so it is drawn before it is checked. */
const CATCH_UP_AFTER_MS = 1000;
const RETRY_MS = 3000;

interface RealtimeOptions {
  apiUrl: string;
  token: string;
  queryClient: QueryClient;
  rideCache: RideCache;
  onUnauthenticated(): void;
  onDoubt(): void;
}

/** The one bridge from socket events to the query cache. */
export interface Realtime {
  /** Stays connected until the returned function is called. */
  start(onNotice: (notice: Notice) => void): () => void;
  /** Skips the wait before the next attempt to reconnect. */
  reconnectNow(): void;
  /** Follows other people's rides until the returned function is called. */
  watch(rideIds: string[]): () => void;
}

export function createRealtime(options: RealtimeOptions): Realtime {
  const { rideCache, queryClient } = options;
  const socket: Socket<ServerEvents, ClientEvents> = io(options.apiUrl, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: { token: options.token },
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: 15_000,
  });
  const watchLists = new Set<string[]>();
  let watching: string[] = [];
  let retry: ReturnType<typeof setTimeout> | undefined;
  let watchTimer: ReturnType<typeof setTimeout> | undefined;

  // Reconnecting refetches everything, so nothing need be kept for it.
  const refresh = async (rideId: string): Promise<unknown> =>
    socket.connected && rideCache.refresh(rideId);
  const otherRides = createRefreshQueue(refresh, OTHER_RIDES);
  const ownRides = createRefreshQueue((rideId) => {
    // With notifications off, no event brings the notice.
    if (queryClient.getQueryData<User>(keys.user)?.profile?.pushEnabled === false)
      refetch(queryClient, keys.updates);
    return refresh(rideId);
  }, OWN_RIDES);

  function sendWatchList(catchUp: (addedIds: string[]) => void): void {
    const wanted = [...new Set([...watchLists].flat())].slice(0, LIMITS.watchedRides);
    otherRides.keepOnly(wanted);
    socket.emit('watch', wanted, (reply) => {
      const before = watching;
      if ('watching' in reply) watching = reply.watching;
      // A change between a ride's fetch and this acknowledgement sent us no event.
      const addedIds = wanted.filter((rideId) => !before.includes(rideId));
      setTimeout(() => socket.connected && catchUp(addedIds), CATCH_UP_AFTER_MS);
    });
  }

  function sendWatchListSoon(): void {
    clearTimeout(watchTimer);
    watchTimer = setTimeout(() => socket.connected && sendWatchList(rideCache.refetchHolders), 0);
  }

  // Every change emits this event, so the four that name its kind need no handlers.
  socket.on('ride.updated', ({ rideId }) =>
    (watching.includes(rideId) ? otherRides : ownRides).add(rideId),
  );
  socket.on('watch.shortened', (left) => {
    watching.filter((rideId) => !left.watching.includes(rideId)).forEach(otherRides.add);
    watching = left.watching;
  });
  socket.on('notification', (notice) => {
    addNotice(queryClient, notice);
    if (notice.kind === 'ride_found') refetch(queryClient, keys.otherPeoplesLists);
  });
  socket.on('connect', () =>
    sendWatchList(() => [keys.rides, keys.updates].forEach((key) => refetch(queryClient, key))),
  );
  // Socket.IO retries a lost connection by itself, but not one that the server ended or refused.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
    else if (socket.active) options.onDoubt();
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthenticated') options.onUnauthenticated();
    else if (!socket.active)
      retry = setTimeout(() => socket.connect(), RETRY_MS * (1 + Math.random()));
  });

  return {
    start(onNotice) {
      socket.on('notification', onNotice).connect();
      return () => {
        clearTimeout(retry);
        socket.off('notification', onNotice).disconnect();
      };
    },
    reconnectNow() {
      if (!socket.connected) socket.disconnect().connect();
    },
    watch(rideIds) {
      watchLists.add(rideIds);
      sendWatchListSoon();
      return () => {
        watchLists.delete(rideIds);
        sendWatchListSoon();
      };
    },
  };
}
