import type { SignIn } from '@seatfolk/core';
import type { Passkeys } from '../../device/types';
import type { Send } from './client';

export interface AuthApi {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<SignIn>;
  /** Null if the person closed the system's prompt. */
  signInWithPasskey(passkeys: Passkeys): Promise<SignIn | null>;
  /** False if the person closed the system's prompt. */
  addPasskey(passkeys: Passkeys): Promise<boolean>;
  signOut(): Promise<void>;
}

export function authApi(send: Send): AuthApi {
  return {
    requestCode: (email) => send('POST', '/auth/code/request', { data: { email } }),
    verifyCode: (email, code) => send('POST', '/auth/code/verify', { data: { email, code } }),
    async signInWithPasskey(passkeys) {
      const data = await passkeys.get(await send<object>('POST', '/auth/passkey/assert/options'));
      return data && send<SignIn>('POST', '/auth/passkey/assert/verify', { data });
    },
    async addPasskey(passkeys) {
      const data = await passkeys.create(
        await send<object>('POST', '/auth/passkey/register/options'),
      );
      if (data) await send('POST', '/auth/passkey/register/verify', { data });
      return data !== null;
    },
    signOut: () => send('POST', '/auth/sign-out'),
  };
}
