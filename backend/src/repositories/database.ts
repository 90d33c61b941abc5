import { refusal, RefusalError, RIDE_ID_TAKEN, UNAUTHENTICATED } from '@seatfolk/core';
import pg, { type QueryResultRow } from 'pg';
import type { Logger } from '../lib/logger';
import { createPool } from './pool';

export interface Statement<Row> {
  name: string;
  text: string;
  rowMode?: 'array';
  /** Never set: it carries the row's type to `run`. */
  row?: Row;
}

export type Run = <Row extends QueryResultRow>(
  statement: Statement<Row>,
  values?: unknown[],
) => Promise<Row[]>;

/** Sends a statement without waiting for it. If it fails, so does the commit. */
export type Write = (statement: Statement<QueryResultRow>, values: unknown[]) => void;

export interface Database {
  run: Run;
  transaction<T>(work: (run: Run, write: Write) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

let statementCount = 0;

/** Declares a statement, which each connection prepares once. */
export function sql<Row extends QueryResultRow = QueryResultRow>(text: string): Statement<Row> {
  return { name: `s${++statementCount}`, text };
}

/** As `sql`, with each row as an array, which pg builds faster than an object. */
export function tupleSql<Row extends unknown[]>(text: string): Statement<Row> {
  return { ...sql<Row>(text), rowMode: 'array' };
}

const BEGIN = sql('BEGIN ISOLATION LEVEL READ COMMITTED');

// SQLSTATEs for a lost connection, a read-only standby, no resources, a stuck lock and a shutdown.
const DATABASE_IS_AWAY = /^(08|25006|25P03|53|55P03|57)/;

function unavailable(cause: unknown): never {
  throw new RefusalError(
    refusal('unavailable', 'Seatfolk is unavailable right now. Try again in a moment.'),
    { cause },
  );
}

function explain(error: unknown): never {
  if (
    !(error instanceof pg.DatabaseError) ||
    error.severity === 'FATAL' ||
    DATABASE_IS_AWAY.test(error.code ?? '')
  ) {
    unavailable(error);
  }
  // Two races end in a constraint: an account deleted mid-request, and two people with one ride id.
  if (error.constraint?.endsWith('_user_id_fkey') && error.table !== 'memberships')
    throw new RefusalError(UNAUTHENTICATED);
  if (error.constraint === 'rides_pkey') throw new RefusalError(RIDE_ID_TAKEN);
  throw error;
}

function runOn(connection: pg.Pool | pg.PoolClient): Run {
  return (statement, values) =>
    connection.query(statement, values).then((result) => result.rows, explain);
}

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  // Two pools, so that transactions queued behind a lock leave reading unharmed.
  const reading = createPool(databaseUrl, logger, { max: 6 });
  const writing = createPool(databaseUrl, logger, { max: 12 });

  return {
    run: runOn(reading),

    // The connection is pipelined: BEGIN travels with the reads, and COMMIT with the writes.
    async transaction(work) {
      const client = await writing.connect().catch(unavailable);
      const run = runOn(client);
      const sent: Promise<unknown>[] = [];
      const send = (reply: Promise<unknown>): void => {
        reply.catch(() => {});
        sent.push(reply);
      };
      try {
        send(run(BEGIN));
        const result = await work(run, (statement, values) => send(run(statement, values)));
        await Promise.all([...sent, client.query('COMMIT').catch(explain)]);
        client.release();
        return result;
      } catch (error) {
        client.query('ROLLBACK').then(
          () => client.release(),
          () => client.release(true),
        );
        throw error;
      }
    },

    async close() {
      await Promise.all([reading.end(), writing.end()]);
    },
  };
}
