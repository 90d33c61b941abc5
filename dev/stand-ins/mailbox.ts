import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { Mail } from '../../backend/src/lib/mailer';

export interface Mailbox {
  url: string;
  /** Oldest first. */
  mail: Mail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(
  onMail?: (mail: Mail) => void,
  demands?: SMTPServerOptions,
): Promise<Mailbox> {
  const mail: Mail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onData(stream, session, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          const received = {
            to: session.envelope.rcptTo.map(({ address }) => address).join(),
            subject,
            text,
          };
          mail.push(received);
          onMail?.(received);
          done();
        }, done);
    },
    ...demands,
  });
  // A sender that is killed resets its connections, which is no fault of the mailbox.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mail,
    close: () => new Promise((closed) => server.close(closed)),
  };
}
