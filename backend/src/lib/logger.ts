import { destination, pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Messages from PostgreSQL and mail servers quote rows and addresses, so none is logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  const stack = error.stack ?? '';
  return {
    type: error.constructor.name,
    code,
    constraint,
    frames: stack
      .replace(error.message, '')
      .split('\n')
      .slice(1, 9)
      .map((frame) => frame.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLogger(
  level: string,
  stream: DestinationStream = destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: describeError } }, stream);
}
