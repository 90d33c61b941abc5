import { RefusalError, UNAVAILABLE } from '@seatfolk/core';

// One holds the row's lock, and one is ready to take it over.
const AT_ONCE = 2;
const LONGEST_WAIT_MS = 2000;
const CHECK_EVERY_MS = 100;

interface Line {
  running: number;
  waiting: Set<() => void>;
}

/**
 * Work on one row waits here and not on a database connection, so a crowd on that row leaves the
 * pool to everyone else. `check` is called during the wait, and ends it by throwing.
 */
export type InTurn = <T>(
  key: string,
  work: () => Promise<T>,
  check?: () => Promise<unknown>,
) => Promise<T>;

function waitIn({ waiting }: Line, check?: () => Promise<unknown>): Promise<void> {
  return new Promise((resolve, reject) => {
    const deadline = setTimeout(() => leave(new RefusalError(UNAVAILABLE)), LONGEST_WAIT_MS);
    const checks = check && setInterval(() => check().catch(leave), CHECK_EVERY_MS);
    function leave(refusal?: unknown): void {
      waiting.delete(leave);
      clearTimeout(deadline);
      clearInterval(checks);
      if (refusal) reject(refusal);
      else resolve();
    }
    waiting.add(leave);
  });
}

export function createTurns(): InTurn {
  const lines = new Map<string, Line>();
  return async (key, work, check) => {
    const line = lines.get(key) ?? { running: 0, waiting: new Set() };
    lines.set(key, line);
    if (line.running < AT_ONCE) line.running++;
    else await waitIn(line, check);
    try {
      return await work();
    } finally {
      const [next] = line.waiting;
      if (next) next();
      else if (--line.running === 0) lines.delete(key);
    }
  };
}
