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
  /** Takes the account from a request's reply, and reads it again if the request fails. */
  save(request: Promise<User>): Promise<void>;
}

export const [EntranceContext, useEntrance] = requiredContext<Entrance>('entrance');
export const [SessionContext, useSession] = requiredContext<Session>('session');
export const [AccountContext, useAccount] = requiredContext<Account>('account');

/** The signed-in person, on the screens that come after Profile Setup. */
export function useActor(): Pick<Actor, 'id' | 'profile'> {
  const { id, profile } = useAccount().user;
  if (!profile) throw new Error('This screen needs a profile.');
  return { id, profile };
}
