import DataLoader from 'dataloader';

/**
 * Answers all the look-ups of one turn of the event loop with one query. Nothing is cached, and
 * the query starts after the last of them, so each sees all that was committed before it.
 */
export function batched<T>(
  load: (keys: readonly string[]) => Promise<T[]>,
  keyOf: (item: T) => string,
): (key: string) => Promise<T | null> {
  const loader = new DataLoader<string, T | null>(
    async (keys) => {
      const found = new Map((await load(keys)).map((item) => [keyOf(item), item]));
      return keys.map((key) => found.get(key) ?? null);
    },
    { cache: false, maxBatchSize: 200, batchScheduleFn: setImmediate },
  );
  return (key) => loader.load(key);
}
