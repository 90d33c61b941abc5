import pg from 'pg';
import { destination, pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error, message: String(error) };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
  return {
    type: error.constructor.name,
    // PostgreSQL's messages quote rows.
    message: error instanceof pg.DatabaseError ? undefined : error.message,
    code,
    constraint,
    frames: frames.map((frame) => frame.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLogger(
  level: string,
  stream: DestinationStream = destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: describeError } }, stream);
}
