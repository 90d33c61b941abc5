import { randomBytes, randomUUID } from 'node:crypto';
import type { SignIn } from '@seatfolk/core';
import { createLogger } from '../backend/src/lib/logger';
import { createSmtpMailer } from '../backend/src/lib/mailer';
import type { Config, Parts } from '../backend/src/parts';
import { createPostgresStore } from '../backend/src/postgresStore';
import { createPostgresLink } from '../backend/src/realtime/postgresLink';
import { startServer, type RunningServer } from '../backend/src/server';
import { saveProfile } from '../backend/src/services/account';
import { startSession } from '../backend/src/services/sessions';
import type { Login } from './logins';
import { startMailbox, type Mailbox } from './stand-ins/mailbox';
import { createMemoryStore } from './stand-ins/memory-store';
import { createFakePushGateway, type FakePushGateway } from './stand-ins/pushGateway';

export interface StackOptions {
  storage: { databaseUrl: string } | 'memory';
  config?: Partial<Config>;
  /** Parts to hand in instead of the usual ones. */
  parts?: Partial<Pick<Parts, 'clock' | 'logger' | 'mailer' | 'pushGateway'>>;
  /** Gets a line for each mail and push. */
  log?: (line: string) => void;
}

export interface Stack extends RunningServer, Pick<Parts, 'store'> {
  url: string;
  mailbox: Mailbox;
  push: FakePushGateway;
  /** Signs someone in without a code, making their account and profile if they have none. */
  signIn(login: Login): Promise<SignIn>;
  /** Calls the API, and throws if it refuses. */
  call<Reply>(token: string, method: string, path: string, body?: object): Promise<Reply>;
}

/** The real server, with the stand-ins handed in. */
export async function startStack({ storage, config, parts, log }: StackOptions): Promise<Stack> {
  const { logger = createLogger('warn'), clock = Date.now } = parts ?? {};
  const mailbox = await startMailbox(({ to, text }) =>
    log?.(`Mail to ${to}: ${text.split('\n')[0]}`),
  );
  const push = createFakePushGateway(log);
  const store =
    storage === 'memory' ? createMemoryStore() : createPostgresStore(storage.databaseUrl, logger);

  const server = await startServer({
    store,
    logger,
    clock,
    mailer: createSmtpMailer(mailbox.url, 'Seatfolk <rides@example.com>'),
    pushGateway: push,
    clusterLink: storage === 'memory' ? undefined : createPostgresLink(storage.databaseUrl, logger),
    ...parts,
    config: {
      port: 0,
      host: '127.0.0.1',
      publicUrl: 'http://localhost',
      browserOrigins: [],
      authSecret: randomBytes(32).toString('hex'),
      requestsPerMinute: 300,
      joinsPerDay: 30,
      operatorName: 'Seatfolk Dev',
      supportEmail: 'support@example.com',
      appleAppIds: [],
      androidPackage: 'app.seatfolk',
      androidCertificates: [],
      ...config,
    },
  });

  const url = `http://127.0.0.1:${server.port}`;
  return {
    ...server,
    url,
    store,
    mailbox,
    push,
    async signIn({ email, profile }) {
      const user = await store.users.findOrCreate(email, randomUUID(), clock());
      return startSession(
        { store, clock },
        user.profile
          ? user
          : await saveProfile({ store, clock, publish: () => {} }, user.id, profile),
      );
    },
    async call(token, method, path, body) {
      const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
      const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
      const text = await response.text();
      if (!response.ok) throw new Error(text);
      return text && JSON.parse(text);
    },
    async stop() {
      await server.stop();
      await mailbox.close();
    },
  };
}
