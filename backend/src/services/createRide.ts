import { randomUUID } from 'node:crypto';
import {
  confirmRepeatedCreate,
  openRide,
  viewAfterActing,
  type Actor,
  type NewRide,
  type Ride,
} from '@seatfolk/core';
import { asActor } from './actors';
import { announced } from './announcer';
import type { Context } from './context';

export function createRide(
  context: Context,
  asker: Actor,
  request: NewRide,
): Promise<{ ride: Ride; isNew: boolean }> {
  return context.inTurn(asker.id, () =>
    announced(context, async (tx, announcer) => {
      // The lock on the user puts a double tap's two requests one after the other.
      const [user, saved, waitingRides] = await Promise.all([
        tx.users.lock(asker.id),
        request.id ? tx.rides.read(request.id) : null,
        tx.rides.countWaiting(asker.id),
      ]);
      const actor = asActor(user, asker.blockedIds);
      const now = context.clock();
      if (saved) {
        const ride = viewAfterActing(saved, actor, now);
        confirmRepeatedCreate(ride, request);
        return { ride, isNew: false };
      }

      const after = openRide({ ...request, id: request.id ?? randomUUID() }, actor, {
        now,
        waitingRides,
      });
      announcer.save({ before: null, after, actorId: actor.id });
      return { ride: viewAfterActing(after, actor, now), isNew: true };
    }),
  );
}
