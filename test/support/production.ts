import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { afterAll, beforeAll, vi } from 'vitest';
import type { ThrowawayDatabase } from '../../dev/database';
import { startMailbox, type Mailbox } from '../../dev/stand-ins/mailbox';
import { signInByCode } from './codes';
import { ok } from './http';
import { times } from './lists';
import { peopleFrom, type People } from './people';
import { Person } from './person';
import { createTestDatabase } from './sql';

const BUILD = join(import.meta.dirname, '../../backend/dist');

type Settings = Record<string, string | undefined>;

/** Runs a file of the production build, with no settings but these and PostgreSQL's own. */
export function launch(
  file: 'index.js' | 'migrate.js' | 'ban.js',
  settings: Settings,
  ...args: string[]
) {
  const inherited = Object.entries(process.env).filter(([name]) => /^(PG|HOME$)/.test(name));
  const env = { ...Object.fromEntries(inherited), ...settings };
  const child = spawn(process.execPath, [join(BUILD, file), ...args], { env });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  return {
    exitCode,
    output: () => output,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    signal(name: NodeJS.Signals) {
      child.kill(name);
      return exitCode;
    },
  };
}

export type ServerProcess = ReturnType<typeof launch> & {
  url: string;
  now(): number;
  mailbox: Mailbox;
};

export interface Production extends People {
  databaseUrl: string;
  mailbox: Mailbox;
  settings: Settings;
  /** New people sign in through the first. */
  servers: ServerProcess[];
  start(settings?: Settings): Promise<ServerProcess>;
}

/** Processes of the production build on one database. It is filled in before the tests run. */
export function setUpProduction(serverCount: number): Production {
  const production = peopleFrom(async ({ email, profile }) => {
    const person = await signInByCode(production.servers[0] as ServerProcess, email);
    const user = await ok(person.saveProfile(profile));
    return new Person(person.server, { token: person.token, user });
  }) as Production;
  const launched: ReturnType<typeof launch>[] = [];
  let database: ThrowawayDatabase | undefined;

  production.start = async (settings) => {
    const server = launch('index.js', { ...production.settings, ...settings });
    launched.push(server);
    const port = () => /"port":(\d+)\D/.exec(server.output())?.[1];
    await vi.waitUntil(() => port() ?? !server.isRunning(), { timeout: 60_000, interval: 10 });
    if (!server.isRunning()) throw new Error(`The server did not start: ${server.output()}`);
    return {
      ...server,
      url: `http://127.0.0.1:${port()}`,
      now: Date.now,
      mailbox: production.mailbox,
    };
  };

  beforeAll(async () => {
    database = await createTestDatabase();
    production.databaseUrl = database.url;
    production.mailbox = await startMailbox();
    production.settings = {
      DATABASE_URL: database.url,
      SMTP_URL: production.mailbox.url,
      MAIL_FROM: 'rides@example.com',
      AUTH_SECRET: 's'.repeat(32),
      PUBLIC_URL: 'http://localhost',
      HOST: '127.0.0.1',
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '1000000',
      JOINS_PER_DAY: '1000000',
    };
    production.servers = await Promise.all(times(serverCount, () => production.start()));
  });

  afterAll(async () => {
    await Promise.all(launched.map((server) => server.signal('SIGKILL')));
    await production.mailbox?.close();
    await database?.drop();
  });
  return production;
}
