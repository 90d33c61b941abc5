import type { Mailer } from '../lib/mailer';
import type { Store } from '../store';
import type { PushGateway } from './gateway';

const FOOTER =
  'Times are local to the pickup unless marked. You can switch these emails off in Profile.';

/** Reaches a person whose app is closed. Mail goes by account, so devices need no registering. */
export function createEmailGateway(store: Store, mailer: Mailer): PushGateway {
  return {
    register: async () => {},
    async send(userId, title, body) {
      const found = await store.users.byId(userId);
      if (found)
        await mailer.send({ to: found.user.email, subject: title, text: `${body}\n\n${FOOTER}` });
    },
  };
}
