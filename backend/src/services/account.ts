import {
  changedProfile,
  enforce,
  hasEnded,
  profileChanges,
  profileLock,
  RefusalError,
  TIMING,
  UNAUTHENTICATED,
  withoutPerson,
  withProfile,
  type Profile,
  type ProfileInput,
  type User,
} from '@seatfolk/core';
import { asActor } from './actors';
import { announced, type AnnouncingContext } from './announcer';
import type { Context } from './context';

function replaceProfile(
  context: AnnouncingContext,
  userId: string,
  profileFor: (user: User) => Profile,
): Promise<User> {
  return announced(context, async (tx, announcer) => {
    const now = context.clock();
    // Joining and accepting lock the user too, so no commitment can slip in beside this change.
    const [user, rides, commitments] = await Promise.all([
      tx.users.lock(userId),
      tx.rides.lockOf(userId, now),
      tx.users.commitmentsOf(userId),
    ]);
    if (!user) throw new RefusalError(UNAUTHENTICATED);
    const profile = profileFor(user);
    if (user.profile) {
      if (Object.keys(profileChanges(user.profile, profile)).length === 0) return user;
      enforce(profileLock(user.profile, profile, commitments));
    }

    tx.users.saveProfile(userId, profile);
    for (const before of rides.filter(({ status }) => !hasEnded(status)))
      announcer.save({
        before,
        after: withProfile(before, { id: userId, profile }, now),
        actorId: userId,
      });
    return { ...user, profile };
  });
}

export function saveProfile(
  context: AnnouncingContext,
  userId: string,
  input: ProfileInput,
): Promise<User> {
  return replaceProfile(context, userId, ({ profile }) => ({
    ...input,
    pushEnabled: input.pushEnabled ?? profile?.pushEnabled ?? true,
  }));
}

export function editProfile(
  context: Context,
  userId: string,
  changes: Partial<Profile>,
): Promise<User> {
  return replaceProfile(context, userId, (user) =>
    changedProfile(asActor(user, []).profile, changes),
  );
}

export async function registerPushDevice(
  { store, pushGateway, logger }: Context,
  userId: string,
  deviceInterest: string,
): Promise<void> {
  await store.users.savePushDevice(userId, deviceInterest);
  // The app registers at every start, so a failure needs no retry here.
  pushGateway
    .register(userId, deviceInterest)
    .catch((err: unknown) => logger.warn({ err }, 'a push device was not registered'));
}

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const { store, clock, publish } = context;
  // Nobody hears of rides whose numbers have lapsed, so those go in batches, however many there are.
  const longAgo = clock() - TIMING.contactAfterEnd;
  for (let isMoreLeft = true; isMoreLeft;)
    isMoreLeft = await store.transaction((tx) => tx.rides.eraseFromPast(userId, longAgo, clock()));

  await announced(context, async (tx, announcer) => {
    const [user, rides] = await Promise.all([
      tx.users.lock(userId),
      tx.rides.lockOf(userId, longAgo),
    ]);
    for (const before of rides)
      announcer.save({ before, after: withoutPerson(before, userId, clock()), actorId: userId });
    if (user) tx.users.delete(user);
  });
  publish({ kind: 'signOut', userId });
}
