import type { Pool, PoolClient } from 'pg';
import type { Logger } from '../lib/logger';
import { atEndOfTurn } from './batching';
import { classify, DatabaseAway } from './failures';
import { createPool } from './pool';
import { valuesFor, type Run } from './statement';

export interface Database {
  run: Run;
  /**
   * Statements run in the order in which they are sent, so `work` need not wait for each. If any
   * of them fails, so does the transaction, whether or not `work` noticed.
   */
  transaction<T>(work: (run: Run) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

function runOn(connection: Pool | PoolClient): Run {
  // Not async: a missing value has to throw before a commit is sent behind the other writes.
  return (statement, values) =>
    connection
      .query(statement.query, valuesFor(statement, values))
      .then(({ rows }) => atEndOfTurn(rows), classify);
}

// The connection is pipelined: BEGIN travels with the reads, and COMMIT with the writes.
async function transact<T>(pool: Pool, work: (run: Run) => Promise<T>): Promise<T> {
  const client = await pool.connect().catch(classify);
  const run = runOn(client);
  const sent: Promise<unknown>[] = [];
  function track<Reply>(reply: Promise<Reply>): Promise<Reply> {
    reply.catch(() => {});
    sent.push(reply);
    return reply;
  }

  try {
    void track(client.query('BEGIN').catch(classify));
    const result = await work((statement, values) => track(run(statement, values)));
    await Promise.all([...sent, client.query('COMMIT').then(atEndOfTurn, classify)]);
    client.release();
    return result;
  } catch (error) {
    client.query('ROLLBACK').then(
      () => client.release(error instanceof DatabaseAway && error.isReadOnly),
      () => client.release(true),
    );
    throw error;
  }
}

/** `explain` is given each failure, and throws what the caller should see of it. */
export function openDatabase(
  databaseUrl: string,
  logger: Logger,
  explain: (error: unknown) => never,
): Database {
  // Two pools, so that transactions queued behind a lock leave reading unharmed.
  const reading = createPool(databaseUrl, logger, 6);
  const writing = createPool(databaseUrl, logger, 12);
  const read = runOn(reading);

  return {
    run: (statement, values) => read(statement, values).catch(explain),
    transaction: (work) =>
      transact(writing, work)
        .catch((error: unknown) =>
          error instanceof DatabaseAway && error.isDeadlock
            ? transact(writing, work)
            : Promise.reject(error),
        )
        .catch(explain),
    async close() {
      await Promise.all([reading.end(), writing.end()]);
    },
  };
}
