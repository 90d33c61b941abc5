import {
  isoAt,
  parse,
  passkeyIdSchema,
  refusal,
  RefusalError,
  TIMING,
  type PasskeySummary,
  type SignIn,
  type User,
} from '@seatfolk/core';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import type { Config } from '../parts';
import type { Context } from './context';
import { startSession } from './sessions';

const PASSKEY_INVALID = refusal('passkey_invalid', 'That passkey was not accepted.');

interface Expectations {
  expectedRPID: string;
  expectedOrigin: string[];
  expectedChallenge(challenge: unknown): Promise<boolean>;
}

function relyingPartyId(config: Config): string {
  return new URL(config.publicUrl).hostname;
}

/** An Android app presents its signing certificate's hash where a page presents its origin. */
function androidOrigin(fingerprint: string): string {
  return `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;
}

function expectations({ config, store, clock }: Context, userId: string | null): Expectations {
  return {
    expectedRPID: relyingPartyId(config),
    expectedOrigin: [
      new URL(config.publicUrl).origin,
      ...config.browserOrigins,
      ...config.androidCertificates.map(androidOrigin),
    ],
    // The library hands on whatever JSON the client put there.
    expectedChallenge: async (challenge) =>
      typeof challenge === 'string' && store.passkeys.takeChallenge(challenge, userId, clock()),
  };
}

/** The library throws a plain error at each kind of bad response; they all mean one refusal. */
async function orRefuse<T>(ceremony: () => Promise<T | null | false>): Promise<T> {
  const result = await ceremony().catch((error: unknown) => {
    if (error instanceof RefusalError && error.refusal.code === 'unavailable') throw error;
    return null;
  });
  if (!result) throw new RefusalError(PASSKEY_INVALID);
  return result;
}

export async function optionsToAddPasskey(
  { config, store, clock }: Context,
  user: User,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const existing = await store.passkeys.ofUser(user.id);
  const options = await generateRegistrationOptions({
    rpName: 'Seatfolk',
    rpID: relyingPartyId(config),
    userID: Buffer.from(user.id),
    userName: user.email,
    userDisplayName: user.profile?.name ?? user.email,
    excludeCredentials: existing.map(({ id }) => ({ id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await store.passkeys.saveChallenge(
    options.challenge,
    user.id,
    clock() + TIMING.challengeLifetime,
  );
  return options;
}

export async function addPasskey(
  context: Context,
  userId: string,
  response: RegistrationResponseJSON,
): Promise<void> {
  await orRefuse(async () => {
    const { registrationInfo } = await verifyRegistrationResponse({
      response,
      ...expectations(context, userId),
    });
    if (!registrationInfo) return null;
    const { publicKey, counter } = registrationInfo.credential;
    const { id } = parse(passkeyIdSchema, registrationInfo.credential);
    return context.store.passkeys.add({
      id,
      userId,
      publicKey,
      counter,
      createdAt: isoAt(context.clock()),
    });
  });
}

export async function optionsToSignIn({
  config,
  store,
  clock,
}: Context): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({
    rpID: relyingPartyId(config),
    userVerification: 'required',
  });
  await store.passkeys.saveChallenge(options.challenge, null, clock() + TIMING.challengeLifetime);
  return options;
}

export async function signInWithPasskey(
  context: Context,
  response: AuthenticationResponseJSON,
): Promise<SignIn> {
  const { store } = context;
  const { user } = await orRefuse(async () => {
    const credential = await store.passkeys.byId(parse(passkeyIdSchema, response).id);
    if (!credential) return null;
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      response,
      credential,
      ...expectations(context, null),
    });
    if (!verified) return null;
    await store.passkeys.saveCounter(credential.id, authenticationInfo.newCounter);
    return store.users.byId(credential.userId);
  });
  return startSession(context, user);
}

export function listPasskeys({ store }: Context, userId: string): Promise<PasskeySummary[]> {
  return store.passkeys.ofUser(userId);
}

export function removePasskey(
  { store }: Context,
  userId: string,
  passkeyId: string,
): Promise<void> {
  return store.passkeys.remove(passkeyId, userId);
}
