import type { Actor, SignIn, User } from '@seatfolk/core';
import type { AuthApi } from '../services/api/auth';
import type { Session } from '../services/session';
import { requiredContext } from './requiredContext';

/** What the screens before sign-in work with. */
export interface Entrance {
  auth: AuthApi;
  enter(signIn: SignIn): Promise<void>;
}

export interface Account {
  user: User;
  setUser(user: User): void;
}

export const [EntranceContext, useEntrance] = requiredContext<Entrance>('entrance');
export const [SessionContext, useSession] = requiredContext<Session>('session');
export const [AccountContext, useAccount] = requiredContext<Account>('account');

/** The signed-in person, on the screens that come after Profile Setup. */
export function useActor(): Actor {
  const { id, profile } = useAccount().user;
  if (!profile) throw new Error('This screen needs a profile.');
  return { id, profile };
}
