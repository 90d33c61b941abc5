import {
  applyAction,
  boardingOf,
  DAY,
  giveUp,
  NOT_AVAILABLE,
  refusal,
  RefusalError,
  viewAfterActing,
  type Actor,
  type Ride,
  type RideAction,
  type RideRecord,
} from '@seatfolk/core';
import { asActor } from './actors';
import { announced } from './announcer';
import type { Context } from './context';

function existing(ride: RideRecord | null | undefined): RideRecord {
  if (!ride) throw new RefusalError(NOT_AVAILABLE);
  return ride;
}

function transact(
  context: Context,
  asker: Actor,
  rideId: string,
  action: RideAction,
): Promise<Ride> {
  const { clock, config } = context;
  const ownId = action.type === 'join' ? action.replaces : undefined;
  const rideIds = ownId ? [rideId, ownId] : [rideId];

  return announced(context, async (tx, announcer) => {
    const [{ user, rides, nthLatestReveal }, commitments] = await Promise.all([
      tx.lockForAction(asker.id, rideIds, { nth: config.joinsPerDay, since: clock() - DAY }),
      action.type === 'accept' ? tx.users.commitmentsOf(asker.id) : undefined,
    ]);
    const actor = asActor(user, asker.blockedIds);
    const now = clock();
    const before = existing(rides.find(({ id }) => id === rideId));
    const after = applyAction(before, actor, action, now, commitments);
    const reply = viewAfterActing(after, actor, now);
    if (after === before) return reply;

    if (nthLatestReveal !== null && boardingOf(before, after).revealedTo) {
      const message = `You can join or accept ${config.joinsPerDay} rides a day. Try again later.`;
      throw new RefusalError(refusal('rate_limited', message), {
        retryAfterMs: nthLatestReveal + DAY - now,
      });
    }
    if (ownId) {
      const own = rides.find(({ id }) => id === ownId) ?? null;
      announcer.save({ before: own, after: giveUp(own, actor, now), actorId: actor.id });
    }
    announcer.save({ before, after, actorId: actor.id });
    return reply;
  });
}

/** What a person does to a ride: wait their turn, lock, let core decide, write, commit, announce. */
export function actOnRide(
  context: Context,
  asker: Actor,
  rideId: string,
  action: RideAction,
): Promise<Ride> {
  const { inTurn, store, clock } = context;
  // Once the last seat has gone, a crowd is told so from one read, without a turn each.
  const isStillPossible = async (): Promise<unknown> =>
    applyAction(existing(await store.rides.byId(rideId)), asker, action, clock());
  return inTurn(asker.id, () =>
    inTurn(rideId, () => transact(context, asker, rideId, action), isStillPossible),
  );
}
