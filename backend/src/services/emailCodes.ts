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

// Mail queues up behind a silent server, and the app stops waiting for a reply after 10 seconds.
const MAIL_DEADLINE_MS = 8000;
const MAIL_IS_AWAY = refusal('unavailable', 'We could not send the email. Try again in a moment.');

// Keyed, because a plain hash of six digits is undone by trying all million.
function hashCode({ config }: Context, email: string, code: string): string {
  return createHmac('sha256', config.authSecret).update(`${email} ${code}`).digest('base64url');
}

async function deliverCode(context: Context, email: string, slotId: string): Promise<void> {
  const { store, mailer } = context;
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
    await store.codes.discard(slotId);
    throw new RefusalError(MAIL_IS_AWAY, { cause });
  }
  await store.codes.activate(slotId, hashCode(context, email, code));
}

export async function mailCode(context: Context, email: string): Promise<void> {
  const { store, clock } = context;
  const slot = await store.codes.reserve(email, clock());
  if ('oldestRequestAt' in slot) {
    const retryAfterMs = slot.oldestRequestAt + HOUR - clock();
    const message = `Too many codes for this email. Try again in ${Math.ceil(retryAfterMs / MINUTE)} min.`;
    throw new RefusalError(refusal('rate_limited', message), { retryAfterMs });
  }

  // The delivery goes on past the deadline, so a mail that is merely late still holds a good code.
  await new Promise<void>((resolve, reject) => {
    const deadline = setTimeout(() => reject(new RefusalError(MAIL_IS_AWAY)), MAIL_DEADLINE_MS);
    deliverCode(context, email, slot.id)
      .finally(() => clearTimeout(deadline))
      .then(resolve, reject);
  });
}

export async function redeemCode(context: Context, email: string, code: string): Promise<SignIn> {
  const { store, clock } = context;
  const isRight = await store.codes.attempt(email, hashCode(context, email, code), clock());
  if (!isRight) throw new RefusalError(CODE_INVALID);
  return startSession(context, await store.users.findOrCreate(email, randomUUID(), clock()));
}
