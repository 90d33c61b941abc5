import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { connectionTo } from '../database/pool';
import type { Logger } from '../lib/logger';
import { repeat, type Job } from '../lib/repeat';
import type { ClusterLink, Message } from './messages';

// A notification is not kept, so its commit need not wait for the disk.
const LISTEN = 'SET synchronous_commit = off; LISTEN seatfolk';
const NOTIFY = `SELECT count(pg_notify('seatfolk', payload)) FROM string_to_table($1, E'\\n') payload`;

/** A connection that only listens cannot tell a vanished database from a quiet one. */
const PROBE_EVERY_MS = 1000;
const GATHER_MS = 5;
/** With its label, a payload stays under the 8,000 bytes that PostgreSQL allows. */
const PAYLOAD_BYTES = 7900;

/** JSON arrays that hold the messages between them. */
function packed(messages: Message[]): string[] {
  const packs: string[][] = [];
  let room = 0;
  for (const text of messages.map((message) => JSON.stringify(message))) {
    const bytes = Buffer.byteLength(text) + 1;
    if (bytes > room) {
      packs.push([]);
      room = PAYLOAD_BYTES;
    }
    packs.at(-1)?.push(text);
    room -= bytes;
  }
  return packs.map((pack) => `[${pack.join()}]`);
}

/** One connection listens and sends. All that gathers during one round trip goes in the next. */
export function createPostgresLink(databaseUrl: string, logger: Logger): ClusterLink {
  const sender = randomUUID();
  let sentCount = 0;
  let waiting: Message[] = [];
  let client: pg.Client | undefined;
  let job: Job | undefined;

  async function listen(onMessage: (message: Message) => void): Promise<pg.Client> {
    client = new pg.Client(connectionTo(databaseUrl));
    client.on('error', () => void job?.run());
    client.on('notification', ({ payload }) => {
      if (!payload || payload.startsWith(sender)) return;
      (JSON.parse(payload.slice(payload.indexOf('['))) as Message[]).forEach((message) =>
        onMessage(message),
      );
    });
    await client.connect();
    await client.query(LISTEN);
    onMessage({ kind: 'eventsLost' });
    return client;
  }

  async function exchange(onMessage: (message: Message) => void): Promise<void> {
    const outgoing = waiting.splice(0);
    try {
      // Numbered, because PostgreSQL delivers equal payloads of one transaction only once.
      const payloads = packed(outgoing).map((pack) => `${sender} ${++sentCount} ${pack}`);
      await (client ?? (await listen(onMessage))).query(NOTIFY, [payloads.join('\n')]);
    } catch (error) {
      void client?.end();
      client = undefined;
      if (outgoing.length + waiting.length > 0) waiting = [{ kind: 'eventsLost' }];
      throw error;
    }
    if (outgoing.length > 0) await sleep(GATHER_MS);
  }

  return {
    open(onMessage) {
      job = repeat('link', PROBE_EVERY_MS, logger, () => exchange(onMessage));
      return job.run();
    },
    send(message) {
      waiting.push(message);
      void job?.run();
    },
    async close() {
      await job?.run();
      await job?.stop();
      await client?.end();
    },
  };
}
