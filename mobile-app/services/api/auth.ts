import type { CodeAttempt, CodeRequest, SignIn } from '@seatfolk/core';
import type { Passkeys } from '../../device/types';
import type { Send } from './client';

export interface AuthApi {
  requestCode(request: CodeRequest): Promise<void>;
  verifyCode(attempt: CodeAttempt): Promise<SignIn>;
  /** Null if the person closed the system's prompt. */
  signInWithPasskey(passkeys: Passkeys): Promise<SignIn | null>;
  optionsToAddPasskey(): Promise<object>;
  addPasskey(response: object): Promise<void>;
  signOut(): Promise<void>;
}

export function authApi(send: Send): AuthApi {
  return {
    requestCode: (data) => send('POST', '/auth/code/request', { data }),
    verifyCode: (data) => send('POST', '/auth/code/verify', { data }),
    async signInWithPasskey(passkeys) {
      const data = await passkeys.get(await send<object>('POST', '/auth/passkey/assert/options'));
      return data && send<SignIn>('POST', '/auth/passkey/assert/verify', { data });
    },
    optionsToAddPasskey: () => send('POST', '/auth/passkey/register/options'),
    addPasskey: (data) => send('POST', '/auth/passkey/register/verify', { data }),
    signOut: () => send('POST', '/auth/sign-out'),
  };
}
