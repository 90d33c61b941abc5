import pLimit from 'p-limit';
import { SMTP_CONNECTIONS, type Mailer } from '../lib/mailer';
import type { Store } from '../store';
import type { PushGateway } from './gateway';

const LONGEST_BACKLOG = 10_000;
const CONNECTIONS_KEPT_FOR_CODES = 2;

/** Reaches a person whose app is closed. Mail goes by account, so devices need no registering. */
export function createEmailGateway(store: Store, mailer: Mailer): PushGateway {
  const inTurn = pLimit(SMTP_CONNECTIONS - CONNECTIONS_KEPT_FOR_CODES);
  return {
    register: async () => {},
    async send(userId, title, body) {
      if (inTurn.pendingCount >= LONGEST_BACKLOG) {
        throw Object.assign(new Error('The mail backlog is full.'), { code: 'MAIL_BACKLOG_FULL' });
      }
      await inTurn(async () => {
        const user = await store.users.byId(userId);
        if (!user) return;
        const footer = 'Open Seatfolk for the details. You can switch these emails off in Profile.';
        await mailer.send({ to: user.email, subject: title, text: `${body}\n\n${footer}` });
      });
    },
  };
}
