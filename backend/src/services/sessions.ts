import { hash, randomBytes } from 'node:crypto';
import {
  refusal,
  RefusalError,
  TIMING,
  UNAUTHENTICATED,
  type Actor,
  type SignIn,
  type User,
} from '@seatfolk/core';
import type { Parts } from '../parts';
import type { StoredSession } from '../store';
import type { Context } from './context';

type SessionParts = Pick<Parts, 'store' | 'clock'>;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function startSession({ store, clock }: SessionParts, user: User): Promise<SignIn> {
  const token = randomBytes(32).toString('base64url');
  await store.sessions.create(hashToken(token), user.id, clock() + TIMING.signInLifetime);
  return { token, user };
}

export async function findSession(
  { store, clock }: SessionParts,
  token: unknown,
): Promise<StoredSession | null> {
  if (typeof token !== 'string') return null;
  const session = await store.sessions.byTokenHash(hashToken(token));
  return session && clock() <= session.expiresAt ? session : null;
}

export async function endSession(
  { store, realtime }: Context,
  { tokenHash, user }: StoredSession,
): Promise<void> {
  await store.sessions.delete(tokenHash);
  realtime.publish({ kind: 'signOut', userId: user.id, tokenHash });
}

/** A null user is one whose account was deleted while their request waited for its lock. */
export function asActor(user: User | null): Actor {
  if (!user) throw new RefusalError(UNAUTHENTICATED);
  if (!user.profile)
    throw new RefusalError(refusal('profile_required', 'Set up your profile first.'));
  return { id: user.id, profile: user.profile };
}
