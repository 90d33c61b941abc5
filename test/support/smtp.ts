import type { SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { startMailbox } from '../../dev/stand-ins/mailbox';

/** A mailbox with demands of its own, until the test ends. */
export async function startMailServer(demands: SMTPServerOptions) {
  const mailbox = await startMailbox(undefined, demands);
  onTestFinished(mailbox.close);
  return mailbox;
}
