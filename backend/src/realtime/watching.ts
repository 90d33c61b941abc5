import {
  invalidFields,
  LIMITS,
  MINUTE,
  readUuid,
  TOO_MANY_REQUESTS,
  viewOf,
  type WatchReply,
} from '@seatfolk/core';
import { MemoryStore, type Options } from 'express-rate-limit';
import type { Parts } from '../parts';
import { makeReconnect } from './delivery';
import { rideRoom, type UserSocket } from './messages';

const BAD_LIST = invalidFields({
  rideIds: `Send a list of up to ${LIMITS.watchedRides} ride ids.`,
});

async function visibleAmong(
  { store, clock }: Parts,
  userId: string,
  wanted: unknown[],
): Promise<string[]> {
  const rideIds = [...new Set(wanted.flatMap((id) => readUuid(id) ?? []))];
  const [user, ...rides] = await Promise.all([
    store.users.byId(userId),
    ...rideIds.map((id) => store.rides.byId(id)),
  ]);
  const profile = user?.profile;
  if (!profile) return [];
  return rides.flatMap((ride) =>
    ride && viewOf(ride, { id: userId, profile }, clock()) ? ride.id : [],
  );
}

/** Gives the function that makes a socket answer `watch`. */
export function createWatching(parts: Parts): (socket: UserSocket) => void {
  const requestCounts = new MemoryStore();
  requestCounts.init({ windowMs: MINUTE } as Options);

  return (socket) => {
    let watching: string[] = [];
    let queue: Promise<unknown> = Promise.resolve();

    async function watch(wanted: unknown): Promise<WatchReply> {
      const { totalHits } = await requestCounts.increment(socket.data.userId);
      if (totalHits > parts.config.requestsPerMinute) return TOO_MANY_REQUESTS;
      if (!Array.isArray(wanted) || wanted.length > LIMITS.watchedRides) return BAD_LIST;

      const visible = await visibleAmong(parts, socket.data.userId, wanted);
      for (const rideId of watching) void socket.leave(rideRoom(rideId));
      watching = visible;
      await socket.join(watching.map(rideRoom));
      return { watching };
    }

    // One at a time, so that the list sent last is the one that stays.
    socket.on('watch', (wanted, acknowledge) => {
      queue = queue
        .then(() => watch(wanted))
        .then(
          (reply) => typeof acknowledge === 'function' && acknowledge(reply),
          () => makeReconnect(socket),
        );
    });
  };
}
