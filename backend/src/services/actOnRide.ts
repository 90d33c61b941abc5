import {
  applyAction,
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
import type { Transaction } from '../store';
import { asActor } from './actors';
import { announced } from './announcer';
import type { Context } from './context';

function existing(ride: RideRecord | null | undefined): RideRecord {
  if (!ride) throw new RefusalError(NOT_AVAILABLE);
  return ride;
}

function lockInOrder(tx: Transaction, rideIds: string[]): Promise<(RideRecord | null)[]> {
  return Promise.all(rideIds.toSorted().map((rideId) => tx.rides.lock(rideId)));
}

function transact(
  context: Context,
  asker: Actor,
  rideId: string,
  action: RideAction,
): Promise<Ride> {
  const { clock, config } = context;
  const revealsContacts = action.type === 'join' || action.type === 'accept';
  const ownId = action.type === 'join' ? action.replaces : undefined;

  return announced(context, async (tx, announcer) => {
    const [user, dailyLimitFrom, commitments, rides] = await Promise.all([
      tx.users.lock(asker.id),
      revealsContacts
        ? tx.users.nthLatestReveal(asker.id, config.joinsPerDay, clock() - DAY)
        : null,
      action.type === 'accept' ? tx.users.commitmentsOf(asker.id) : undefined,
      lockInOrder(tx, ownId ? [rideId, ownId] : [rideId]),
    ]);
    const actor = asActor(user, asker.blockedIds);
    const now = clock();
    const before = existing(rides.find((ride) => ride?.id === rideId));
    const after = applyAction(before, actor, action, now, commitments);
    const reply = viewAfterActing(after, actor, now);
    if (after === before) return reply;

    if (dailyLimitFrom !== null) {
      const message = `You can join or accept ${config.joinsPerDay} rides a day. Try again later.`;
      throw new RefusalError(refusal('rate_limited', message), {
        retryAfterMs: dailyLimitFrom + DAY - now,
      });
    }
    if (ownId) {
      const own = rides.find((ride) => ride?.id === ownId) ?? null;
      announcer.save({ before: own, after: giveUp(own, actor, now), actorId: actor.id });
    }
    announcer.save({ before, after, actorId: actor.id });
    if (revealsContacts) tx.users.recordReveal(actor.id, now);
    if (action.type === 'join') tx.alerts.removeFitting(actor.id, after);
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
