import pg from 'pg';

// SQLSTATEs for a lost connection, a standby, a deadlock, no resources, a stuck lock and a shutdown.
const AWAY = /^(08|25006|25P03|40P01|53|55P03|57)/;

/** The failure lies with the database or the way to it, and not with the statement. */
export class DatabaseAway extends Error {
  readonly isReadOnly: boolean;
  readonly isDeadlock: boolean;

  constructor(cause: unknown) {
    super('The database is away.', { cause });
    const state = cause instanceof pg.DatabaseError ? cause.code : undefined;
    this.isReadOnly = state === '25006';
    this.isDeadlock = state === '40P01';
  }
}

/** Takes what a call of pg failed with. */
export function classify(error: unknown): never {
  const isAway =
    error instanceof pg.DatabaseError
      ? error.severity === 'FATAL' || AWAY.test(error.code ?? '')
      : // pg and the network report their trouble as plain errors.
        !(error instanceof TypeError || error instanceof RangeError);
  throw isAway ? new DatabaseAway(error) : error;
}
