import {
  applyAction,
  DAY,
  NOT_AVAILABLE,
  refusal,
  RefusalError,
  type Ride,
  type RideAction,
} from '@seatfolk/core';
import type { Context } from './context';
import { showRide } from './findRides';
import { asActor } from './sessions';

/** Every change that a person makes to a ride: lock, let core decide, write, commit, announce. */
export async function actOnRide(
  context: Context,
  userId: string,
  rideId: string,
  action: RideAction,
): Promise<Ride> {
  const { store, clock, config } = context;
  const revealsContacts = action.type === 'join' || action.type === 'accept';

  const { actor, before, after } = await store.transaction(async (tx) => {
    const [user, dailyLimitFrom, commitments, before] = await Promise.all([
      tx.lockUser(userId),
      revealsContacts ? tx.nthLatestReveal(userId, config.joinsPerDay, clock() - DAY) : null,
      action.type === 'accept' ? tx.commitmentsOf(userId) : null,
      tx.lockRide(rideId),
    ]);
    const actor = asActor(user);
    if (!before) throw new RefusalError(NOT_AVAILABLE);

    const now = clock();
    const after = applyAction(before, actor, action, now);
    if (after === before) return { actor, before, after };

    if (commitments?.holdsRideAsDriver) {
      throw new RefusalError(
        refusal('driver_busy', 'You already hold a ride. Complete it or withdraw from it first.'),
      );
    }
    if (dailyLimitFrom !== null) {
      const message = `You can join or accept ${config.joinsPerDay} rides a day. Try again later.`;
      throw new RefusalError(refusal('rate_limited', message), {
        retryAfterMs: dailyLimitFrom + DAY - now,
      });
    }
    tx.saveRide(before, after);
    if (revealsContacts) tx.recordReveal(userId, now);
    return { actor, before, after };
  });

  context.announce({ before, after, actorId: userId });
  return showRide(after, actor, clock());
}
