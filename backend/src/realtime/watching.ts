import {
  invalidFields,
  LIMITS,
  readUuid,
  RefusalError,
  viewOf,
  type WatchReply,
} from '@seatfolk/core';
import { createRateLimiter } from '../lib/rateLimiter';
import type { Parts } from '../parts';
import { findActor } from '../services/actors';
import { makeReconnect, rideRoom, type UserSocket } from './sockets';

const BAD_LIST = invalidFields({
  rideIds: `Send a list of up to ${LIMITS.watchedRides} ride ids.`,
});

export function setWatching(socket: UserSocket, rideIds: string[]): { watching: string[] } {
  for (const rideId of socket.data.watching) void socket.leave(rideRoom(rideId));
  socket.data.watching = rideIds;
  void socket.join(rideIds.map(rideRoom));
  return { watching: rideIds };
}

async function visibleAmong(
  { store, clock }: Parts,
  userId: string,
  wanted: unknown[],
): Promise<string[]> {
  const rideIds = [...new Set(wanted.flatMap((id) => readUuid(id) ?? []))];
  const [actor, ...rides] = await Promise.all([
    findActor(store, userId),
    ...rideIds.map((id) => store.rides.byId(id)),
  ]);
  return rides.flatMap((ride) => (actor && ride && viewOf(ride, actor, clock()) ? ride.id : []));
}

/** Gives the function that makes a socket answer `watch`. */
export function createWatching(parts: Parts): (socket: UserSocket) => void {
  const count = createRateLimiter(parts.config.requestsPerMinute);

  async function watch(socket: UserSocket, wanted: unknown): Promise<WatchReply> {
    const tooMany = await count(socket.data.userId).catch((error: RefusalError) => error.refusal);
    if (tooMany) return tooMany;
    if (!Array.isArray(wanted) || wanted.length > LIMITS.watchedRides) return BAD_LIST;
    return setWatching(socket, await visibleAmong(parts, socket.data.userId, wanted));
  }

  return (socket) => {
    // One at a time, so that the list sent last is the one that stays.
    let queue: Promise<unknown> = Promise.resolve();
    socket.on('watch', (wanted, acknowledge) => {
      queue = queue
        .then(() => watch(socket, wanted))
        .then(
          (reply) => typeof acknowledge === 'function' && acknowledge(reply),
          () => makeReconnect(socket),
        );
    });
  };
}
