import { refusal, RefusalError, UNAUTHENTICATED, type Actor, type User } from '@seatfolk/core';
import type { Store } from '../store';

/** A null user is one whose account was deleted while their request waited for its lock. */
export function asActor(user: Pick<User, 'id' | 'profile'> | null, blockedIds: string[]): Actor {
  if (!user) throw new RefusalError(UNAUTHENTICATED);
  if (!user.profile)
    throw new RefusalError(refusal('profile_required', 'Set up your profile first.'));
  return { id: user.id, profile: user.profile, blockedIds };
}

export async function findActor(store: Store, userId: string): Promise<Actor | null> {
  const found = await store.users.byId(userId);
  return found?.user.profile ? asActor(found.user, found.blockedIds) : null;
}
