import { createHmac, randomInt, randomUUID } from 'node:crypto';
import {
  checkCodeLimits,
  CODE_INVALID,
  LIMITS,
  mailboxOf,
  RefusalError,
  spanInWords,
  TIMING,
  type CodeAttempt,
  type CodeRequest,
  type SignIn,
} from '@seatfolk/core';
import type { CodeOwner } from '../store';
import { deleteAccount } from './account';
import { checkNotBanned } from './bans';
import type { Context } from './context';
import { mailRefusal, promptly } from './promptMail';
import { startSession } from './sessions';

// Keyed, because a plain hash of six digits or of an IP address is undone by trying them all.
function keyedHash({ config }: Context, text: string): string {
  return createHmac('sha256', config.authSecret).update(text).digest('base64url');
}

function ownerOf(context: Context, { email, requester }: CodeRequest): CodeOwner {
  return { email, requester: requester ? keyedHash(context, requester) : '' };
}

async function deliverCode(context: Context, email: string, requestId: string): Promise<void> {
  const { store, mailer } = context;
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  try {
    await mailer.send({
      to: email,
      subject: 'Your Seatfolk sign-in code',
      text: [
        `Your Seatfolk sign-in code is ${code}`,
        `It works once, for ${spanInWords(TIMING.codeLifetime)}, on the device that asked for it.`,
        'If you did not ask for it, you can ignore this email.',
      ].join('\n\n'),
    });
  } catch (cause) {
    // A code that never left uses up no request, and the one before it keeps working.
    await store.codes.discard(requestId);
    throw mailRefusal(cause, { toAsker: true });
  }
  await store.codes.activate(requestId, keyedHash(context, `${email} ${code}`));
}

export async function mailCode(
  context: Context,
  request: CodeRequest,
  address: string,
): Promise<void> {
  const network = keyedHash(context, address);
  const requestId = await context.store.transaction(async (tx) => {
    const past = await tx.codes.lockMailbox(mailboxOf(request.email));
    const at = context.clock();
    checkCodeLimits(past, network, at);
    return tx.codes.reserve(ownerOf(context, request), { network, at });
  });
  await promptly(deliverCode(context, request.email, requestId));
}

async function spendCode(context: Context, attempt: CodeAttempt): Promise<void> {
  const codeHash = keyedHash(context, `${attempt.email} ${attempt.code}`);
  const isRight = await context.store.codes.attempt(
    ownerOf(context, attempt),
    codeHash,
    context.clock(),
  );
  if (!isRight) throw new RefusalError(CODE_INVALID);
}

export async function signInWithCode(context: Context, attempt: CodeAttempt): Promise<SignIn> {
  const { store, clock } = context;
  await spendCode(context, attempt);
  await checkNotBanned(store, attempt.email);
  return startSession(
    context,
    await store.users.findOrCreate(attempt.email, randomUUID(), clock()),
  );
}

/** It takes no sign-in, so it also works for someone who is banned. */
export async function deleteAccountWithCode(context: Context, attempt: CodeAttempt): Promise<void> {
  await spendCode(context, attempt);
  // Deleting is also what erases the codes of an address that had no account.
  const user = await context.store.users.findOrCreate(attempt.email, randomUUID(), context.clock());
  await deleteAccount(context, user.id);
}
