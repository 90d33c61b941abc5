import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with a `MailError`. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

export const SMTP_CONNECTIONS = 8;

const CLOSING_DOWN = 421;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** It leaves out the mail server's own words, which quote addresses. */
export class MailError extends Error {
  /** The mail server could not be used at all, so this mail is not at fault. */
  readonly isOutage: boolean;
  readonly isBadAddress: boolean;

  constructor({ code, command, responseCode = 0 }: SmtpFailure) {
    super(`Mail was not sent: ${[code, command, responseCode].filter(Boolean).join(', ')}.`);
    this.isOutage = responseCode === CLOSING_DOWN || (code !== 'EENVELOPE' && code !== 'EMESSAGE');
    this.isBadAddress = command === 'RCPT TO' && responseCode >= 500;
  }
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      // Otherwise a server that offers no STARTTLS is sent the password and the codes in clear.
      requireTLS: !LOOPBACK.test(new URL(smtpUrl).hostname),
      pool: true,
      maxConnections: SMTP_CONNECTIONS,
      maxRequeues: 1,
      connectionTimeout: 3000,
      greetingTimeout: 3000,
      socketTimeout: 20_000,
    },
    { from },
  );
  return {
    async send({ to, subject, text }) {
      await transport
        .sendMail({ to: { name: '', address: to }, subject, text })
        .catch((failure: SmtpFailure) => Promise.reject(new MailError(failure)));
    },
    close: () => transport.close(),
  };
}
