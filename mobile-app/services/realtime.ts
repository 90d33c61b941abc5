import {
  LIMITS,
  SOCKET_PATH,
  type ClientEvents,
  type Notice,
  type ServerEvents,
} from '@seatfolk/core';
import { io, type Socket } from 'socket.io-client';
import { keys } from './cache/keys';
import type { RideCache } from './cache/rideCache';

const GATHER_MS = 250;
const RETRY_MS = 3000;

interface RealtimeOptions {
  apiUrl: string;
  token: string;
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
  /** Follows these rides until the returned function is called. */
  watch(rideIds: string[]): () => void;
}

/** Refetches a changed ride at once, and a burst of changes together. */
function createRefresher(
  rideCache: RideCache,
  isConnected: () => boolean,
): (rideId: string) => void {
  const changed = new Set<string>();
  let isBusy = false;

  async function refreshChanged(): Promise<void> {
    const rideIds = [...changed];
    changed.clear();
    // Reconnecting refetches everything, so nothing need be kept for it.
    isBusy = rideIds.length > 0 && isConnected();
    if (!isBusy) return;
    try {
      rideCache.relist(await Promise.all(rideIds.map(rideCache.refresh)));
      setTimeout(refreshChanged, GATHER_MS);
    } catch {
      for (const rideId of rideIds) changed.add(rideId);
      setTimeout(refreshChanged, RETRY_MS);
    }
  }

  return (rideId) => {
    changed.add(rideId);
    if (!isBusy) void refreshChanged();
  };
}

export function createRealtime(options: RealtimeOptions): Realtime {
  const { rideCache } = options;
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

  function sendWatchList(then?: () => void): void {
    // The screen that opened last comes first, in case there are too many.
    const wanted = [...new Set([...watchLists].reverse().flat())].slice(0, LIMITS.watchedRides);
    socket.emit('watch', wanted, (reply) => {
      const before = watching;
      if ('watching' in reply) watching = reply.watching;
      if (then) return then();
      // A change between a ride's fetch and this acknowledgement sent us no event.
      const added = watching.filter((rideId) => !before.includes(rideId));
      const stale = added.length > 0 ? [keys.otherPeoplesLists, ...added.map(keys.ride)] : [];
      stale.forEach(rideCache.refetch);
    });
  }

  function sendWatchListSoon(): void {
    clearTimeout(watchTimer);
    watchTimer = setTimeout(() => socket.connected && sendWatchList(), 0);
  }

  const refresh = createRefresher(rideCache, () => socket.connected);
  // Every change emits this event, so the four that name its kind need no handlers.
  socket.on('ride.updated', ({ rideId }) => refresh(rideId));
  socket.on('connect', () => sendWatchList(() => rideCache.refetch(keys.rides)));
  // Socket.IO retries a lost connection by itself, but not one that the server ended or refused.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
    else if (socket.active) options.onDoubt();
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthenticated') options.onUnauthenticated();
    else if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_MS);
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
