import { createHmac, randomInt, randomUUID } from 'node:crypto';
import {
  CODE_INVALID,
  HOUR,
  LIMITS,
  MINUTE,
  refusal,
  RefusalError,
  TIMING,
  type SignIn,
} from '@seatfolk/core';
import type { Context } from './context';
import { startSession } from './sessions';

// Keyed, because a plain hash of six digits is undone by trying all million.
function hashCode({ config }: Context, email: string, code: string): string {
  return createHmac('sha256', config.authSecret).update(`${email} ${code}`).digest('base64url');
}

export async function mailCode(context: Context, email: string): Promise<void> {
  const { store, mailer, clock } = context;
  const slot = await store.codes.reserve(email, clock());
  if ('oldestRequestAt' in slot) {
    const retryAfterMs = slot.oldestRequestAt + HOUR - clock();
    const message = `Too many codes for this email. Try again in ${Math.ceil(retryAfterMs / MINUTE)} min.`;
    throw new RefusalError(refusal('rate_limited', message), { retryAfterMs });
  }

  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  try {
    await mailer.send({
      to: email,
      subject: 'Your Seatfolk sign-in code',
      text: [
        `Your Seatfolk sign-in code is ${code}`,
        `It works once, for ${TIMING.codeLifetime / MINUTE} minutes.`,
        'If you did not ask for it, you can ignore this email.',
      ].join('\n\n'),
    });
  } catch (cause) {
    // A code that never left uses up no request, and the one before it keeps working.
    await store.codes.discard(slot.id);
    throw new RefusalError(
      refusal('unavailable', 'We could not send the email. Try again in a moment.'),
      { cause },
    );
  }
  await store.codes.activate(slot.id, hashCode(context, email, code));
}

export async function redeemCode(context: Context, email: string, code: string): Promise<SignIn> {
  const { store, clock } = context;
  const isRight = await store.codes.attempt(email, hashCode(context, email, code), clock());
  if (!isRight) throw new RefusalError(CODE_INVALID);
  return startSession(context, await store.users.findOrCreate(email, randomUUID(), clock()));
}
