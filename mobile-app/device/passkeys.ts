import { requireOptionalNativeModule } from 'expo';
import type * as Library from 'react-native-passkeys';
import { ApiError } from '../services/api/client';
import type { Passkeys } from './types';

type Options<Call extends 'create' | 'get'> = Parameters<(typeof Library)[Call]>[0];

// iOS names the cause in the error's code, and Android in its message. An iPhone without a passkey
// says so in its own sheet, and closing that counts as cancelling.
const CANCELLED = /ERR_USER_CANCELLED|UserCancelled|NotAllowedError/;

/** Failures that the system shows nothing for. */
const ADVICE: [cause: RegExp, message: string][] = [
  [/NoCredentials/, 'This phone has no Seatfolk passkey. Continue with email, then add one.'],
  [/InvalidStateError/, 'This phone already has a passkey for your account.'],
  [/ERR_BIOMETRIC/, 'Set up Face ID or Touch ID to use a passkey.'],
];

async function answerOf(prompt: Promise<{ id: string } | null>): Promise<{ id: string } | null> {
  try {
    return await prompt;
  } catch (error) {
    const { code, message } = error as Error & { code?: string };
    const reported = `${code} ${message}`;
    if (CANCELLED.test(reported)) return null;
    const advice = ADVICE.find(([cause]) => cause.test(reported))?.[1];
    throw advice ? new ApiError({ code: 'passkey_invalid', message: advice }) : error;
  }
}

export function loadPasskeys(): Passkeys | null {
  // The library throws at import where its native half is missing, as in Expo Go.
  if (!requireOptionalNativeModule('ReactNativePasskeys')) return null;
  const library: typeof Library = require('react-native-passkeys');
  if (!library.isSupported()) return null;
  return {
    create: (options) => answerOf(library.create(options as Options<'create'>)),
    get: (options) => answerOf(library.get(options as Options<'get'>)),
  };
}
