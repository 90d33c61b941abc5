import { hash } from 'node:crypto';
import type { Parts } from '../parts';
import type { StoredSession } from '../store';

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function findSession(
  { store, clock }: Parts,
  token: unknown,
): Promise<StoredSession | null> {
  if (typeof token !== 'string') return null;
  const session = await store.sessions.byTokenHash(hashToken(token));
  return session && clock() <= session.expiresAt ? session : null;
}
