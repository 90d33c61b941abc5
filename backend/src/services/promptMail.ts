import { invalidFields, refusal, RefusalError } from '@seatfolk/core';
import { MailError } from '../lib/mailer';

// Mail queues up behind a silent server, and after 8 seconds the app would count itself offline.
const DEADLINE_MS = 7000;

const MAIL_IS_AWAY = refusal('unavailable', 'We could not send the email. Try again in a moment.');
const MAIL_IS_LATE = refusal(
  'unavailable',
  'The email is taking longer than usual. It may still arrive.',
);
const BAD_ADDRESS = invalidFields({ email: 'Mail to this address is refused. Check the address.' });

export function mailRefusal(cause: unknown, { toAsker }: { toAsker: boolean }): RefusalError {
  const isTheirs = toAsker && cause instanceof MailError && cause.isBadAddress;
  return new RefusalError(isTheirs ? BAD_ADDRESS : MAIL_IS_AWAY, { cause });
}

/** Waits for a mail that someone is waiting on. Past the deadline it refuses, and the mail goes on. */
export function promptly(delivery: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const deadline = setTimeout(() => reject(new RefusalError(MAIL_IS_LATE)), DEADLINE_MS);
    delivery.finally(() => clearTimeout(deadline)).then(resolve, reject);
  });
}
