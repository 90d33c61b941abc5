import { sql, type Run } from '../database/statement';
import type { BanQueries } from '../store';

const HAS = sql('SELECT FROM bans WHERE mailbox_hash = $mailboxHash');
const ADD = sql('INSERT INTO bans (mailbox_hash) VALUES ($mailboxHash) ON CONFLICT DO NOTHING');
const REMOVE = sql('DELETE FROM bans WHERE mailbox_hash = $mailboxHash');

export function banQueries(run: Run): BanQueries {
  return {
    has: async (mailboxHash) => (await run(HAS, { mailboxHash })).length > 0,
    async add(mailboxHash) {
      await run(ADD, { mailboxHash });
    },
    async remove(mailboxHash) {
      await run(REMOVE, { mailboxHash });
    },
  };
}
