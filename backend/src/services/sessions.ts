import { randomBytes } from 'node:crypto';
import { TIMING, type SignIn, type User } from '@seatfolk/core';
import type { StoredSession } from '../store';
import { checkNotBanned } from './bans';
import type { Context } from './context';
import { hashToken } from './tokens';

export async function startSession(
  { store, clock }: Pick<Context, 'store' | 'clock'>,
  user: User,
): Promise<SignIn> {
  const token = randomBytes(32).toString('base64url');
  await store.sessions.create(hashToken(token), user.id, clock() + TIMING.signInLifetime);
  // In this order, a ban that arrives meanwhile either ends the session or withholds its token.
  await checkNotBanned(store, user.email);
  return { token, user };
}

export async function endSession(
  { store, publish }: Context,
  { tokenHash, user }: StoredSession,
): Promise<void> {
  await store.sessions.delete(tokenHash);
  publish({ kind: 'signOut', userId: user.id, tokenHash });
}
