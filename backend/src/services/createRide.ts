import { randomUUID } from 'node:crypto';
import { confirmRepeatedCreate, openRide, type NewRide, type Ride } from '@seatfolk/core';
import type { Context } from './context';
import { showRide } from './findRides';
import { asActor } from './sessions';

export async function createRide(
  context: Context,
  userId: string,
  request: NewRide,
): Promise<{ ride: Ride; isNew: boolean }> {
  const { actor, before, after } = await context.store.transaction(async (tx) => {
    // The lock on the user puts a double tap's two requests one after the other.
    const [user, saved, waitingRides] = await Promise.all([
      tx.lockUser(userId),
      request.id ? tx.readRide(request.id) : null,
      tx.countWaitingRides(userId),
    ]);
    const actor = asActor(user);
    if (saved) {
      confirmRepeatedCreate(saved, request, actor);
      return { actor, before: saved, after: saved };
    }
    const ride = openRide({ ...request, id: request.id ?? randomUUID() }, actor, {
      now: context.clock(),
      waitingRides,
    });
    tx.insertRide(ride);
    return { actor, before: null, after: ride };
  });
  context.announce({ before, after, actorId: userId });
  return { ride: showRide(after, actor, context.clock()), isNew: before === null };
}
