import { parseArgs } from 'node:util';
import { codeRequestSchema, mailboxOf, parse, plural } from '@seatfolk/core';
import { createLogger } from './lib/logger';
import { databaseSettings, readSettings } from './lib/settings';
import { createPostgresStore } from './postgresStore';
import { createPostgresLink } from './realtime/postgresLink';
import { ban, liftBan } from './services/bans';

const { DATABASE_URL } = readSettings(databaseSettings);
const logger = createLogger('warn');
const store = createPostgresStore(DATABASE_URL, logger);
const link = createPostgresLink(DATABASE_URL, logger);

async function carryOut(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { lift: { type: 'boolean' } },
  });
  const { email } = parse(codeRequestSchema, { email: positionals.join(' ') });
  const mailbox = mailboxOf(email);
  if (values.lift)
    return `${mailbox} ${(await liftBan(store, email)) ? 'can sign in again' : 'was not banned'}.`;
  // The running servers close the sockets and send the mail.
  await link.open(() => {});
  const accounts = await ban({ store, clock: Date.now, publish: link.send }, email);
  return `Banned ${mailbox}, which has ${plural(accounts, 'account')}.`;
}

try {
  console.log(await carryOut());
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
} finally {
  await Promise.all([link.close(), store.close()]);
}
