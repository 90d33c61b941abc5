import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from '../lib/logger';
import { createPool } from '../repositories/pool';
import type { ClusterLink } from './cluster';

const PROBE_EVERY_MS = 2000;

/**
 * A connection that only listens cannot tell a vanished database from a quiet one, so it is asked
 * for a sign of life. Ending it makes the adapter connect again.
 */
async function endOnceSilent(client: PoolClient): Promise<void> {
  try {
    for (;;) {
      await sleep(PROBE_EVERY_MS, null, { ref: false });
      await client.query('SELECT');
    }
  } catch {
    await client.end();
  }
}

export function createPostgresLink(databaseUrl: string, logger: Logger): ClusterLink {
  // One sending connection keeps messages in order.
  const sender = createPool(databaseUrl, logger, { max: 1 });
  const listener = createPool(databaseUrl, logger, { max: 1 });

  return {
    connect: (io, hooks) =>
      new Promise((firstAttemptMade) => {
        async function connectListener(): Promise<PoolClient> {
          const client = await listener.connect().catch((error: unknown) => {
            firstAttemptMade();
            throw error;
          });
          // The adapter never gives a dead client back, which would leave the pool with none.
          client.once('end', () => {
            client.release(true);
            firstAttemptMade();
          });
          // The adapter's first query on this client is its LISTEN.
          client.once('drain', () => {
            hooks.onListening();
            firstAttemptMade();
          });
          void endOnceSilent(client);
          return client;
        }

        const pool = { connect: connectListener, query: sender.query.bind(sender) };
        io.adapter(
          createAdapter(pool as Pool, {
            errorHandler(err) {
              logger.warn({ err }, 'could not reach the other servers');
              hooks.onSendFailed();
            },
          }),
        );
      }),
    async close() {
      // Ending a pool abandons the queries that wait in it, so this one waits behind them.
      await sender.query('SELECT').catch(() => {});
      await Promise.all([sender.end(), listener.end()]);
    },
  };
}
