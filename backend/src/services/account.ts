import {
  enforce,
  profileLock,
  RefusalError,
  UNAUTHENTICATED,
  withoutPerson,
  type ProfileInput,
  type User,
} from '@seatfolk/core';
import type { Context } from './context';

export function saveProfile(
  { store }: Pick<Context, 'store'>,
  userId: string,
  input: ProfileInput,
): Promise<User> {
  return store.transaction(async (tx) => {
    // Joining and accepting lock the user too, so no commitment can slip in beside this change.
    const [user, commitments] = await Promise.all([tx.lockUser(userId), tx.commitmentsOf(userId)]);
    if (!user) throw new RefusalError(UNAUTHENTICATED);
    const profile = {
      ...input,
      pushEnabled: input.pushEnabled ?? user.profile?.pushEnabled ?? true,
    };
    if (user.profile) enforce(profileLock(user.profile, profile, commitments));
    tx.saveProfile(userId, profile);
    return { ...user, profile };
  });
}

export async function registerPushDevice(
  { store, notifier }: Context,
  userId: string,
  deviceInterest: string,
): Promise<void> {
  await store.users.savePushDevice(userId, deviceInterest);
  notifier.register(userId, deviceInterest);
}

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const changes = await context.store.transaction(async (tx) => {
    const [user, rides] = await Promise.all([tx.lockUser(userId), tx.lockRidesOf(userId)]);
    if (!user) return [];
    const now = context.clock();
    const erasures = rides.map((before) => ({
      before,
      after: withoutPerson(before, userId, now),
      actorId: userId,
    }));
    for (const { before, after } of erasures) tx.saveRide(before, after);
    tx.deleteUser(user);
    return erasures;
  });
  context.realtime.publish({ kind: 'signOut', userId });
  for (const change of changes) context.announce(change);
}
