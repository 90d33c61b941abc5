import { setImmediate as endOfTurn } from 'node:timers/promises';
import DataLoader from 'dataloader';

const QUERIES_AT_ONCE = 2;

/**
 * Answers many look-ups with one query. They gather while earlier queries are out, so a distant
 * database gets larger ones and not more. Nothing is cached, and a query starts after the last of
 * its look-ups, so each sees all that was committed before it.
 */
export function batched<T>(
  load: (keys: readonly string[]) => Promise<T[]>,
  keyOf: (item: T) => string,
): (key: string) => Promise<T | null> {
  const waiting: (() => void)[] = [];
  let running = 0;

  function startNext(): void {
    const dispatch = running < QUERIES_AT_ONCE && waiting.shift();
    if (!dispatch) return;
    running++;
    setImmediate(dispatch);
  }

  const loader = new DataLoader<string, T | null>(
    async (keys) => {
      try {
        const found = new Map((await load(keys)).map((item) => [keyOf(item), item]));
        return keys.map((key) => found.get(key) ?? null);
      } finally {
        running--;
        startNext();
      }
    },
    {
      cache: false,
      maxBatchSize: 500,
      batchScheduleFn(dispatch) {
        waiting.push(dispatch);
        startNext();
      },
    },
  );
  return (key) => loader.load(key);
}

let turn: Promise<void> | undefined;

/** Replies that arrive together are handled together, while that code is in the processor's cache. */
export function atEndOfTurn<T>(reply: T): Promise<T> {
  turn ??= endOfTurn().then(() => (turn = undefined));
  return turn.then(() => reply);
}
