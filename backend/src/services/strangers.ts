import {
  LIMITS,
  NOT_AVAILABLE,
  refusal,
  RefusalError,
  type Actor,
  type Person,
  type TrackRecord,
} from '@seatfolk/core';
import { findActor } from './actors';
import type { Context } from './context';
import { readRide } from './findRides';

export async function trackRecordOf(
  context: Context,
  actor: Actor,
  rideId: string,
  userId: string,
): Promise<TrackRecord> {
  const { members, leavers, driver } = await readRide(context, actor, rideId);
  const isNamed = [...members, ...leavers, driver].some((person) => person?.userId === userId);
  const found = isNamed ? await context.store.users.byId(userId) : null;
  if (!found) throw new RefusalError(NOT_AVAILABLE);
  return {
    since: found.user.createdAt.slice(0, 'yyyy-mm'.length),
    completedRides: await context.store.rides.countCompleted(userId),
  };
}

export function listBlocks({ store }: Context, actor: Actor): Promise<Person[]> {
  return store.blocks.madeBy(actor.id);
}

export async function block({ store }: Context, actor: Actor, userId: string): Promise<void> {
  if (userId === actor.id)
    throw new RefusalError(refusal('not_allowed', 'You cannot block yourself.'));
  if (!(await findActor(store, userId))) throw new RefusalError(NOT_AVAILABLE);
  await store.transaction(async (tx) => {
    const [, blocked] = await Promise.all([tx.users.lock(actor.id), tx.blocks.madeBy(actor.id)]);
    if (blocked.filter((person) => person.userId !== userId).length >= LIMITS.blocksPerUser) {
      const message = `You have blocked ${LIMITS.blocksPerUser} people. Unblock someone in Profile first.`;
      throw new RefusalError(refusal('block_limit', message));
    }
    tx.blocks.add(actor.id, userId);
  });
}

export function unblock({ store }: Context, actor: Actor, userId: string): Promise<void> {
  return store.transaction(async (tx) => tx.blocks.remove(actor.id, userId));
}
