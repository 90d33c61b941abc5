import { MINUTE, RefusalError, TOO_MANY_REQUESTS } from '@seatfolk/core';
import { MemoryStore, type Options } from 'express-rate-limit';

/** Counts a call against a key, and refuses once the minute's allowance is used up. */
export type RateLimiter = (key: string) => Promise<void>;

export function createRateLimiter(perMinute: number): RateLimiter {
  const counts = new MemoryStore();
  counts.init({ windowMs: MINUTE } as Options);
  return async (key) => {
    const { totalHits, resetTime } = await counts.increment(key);
    if (totalHits > perMinute)
      throw new RefusalError(TOO_MANY_REQUESTS, { retryAfterMs: Number(resetTime) - Date.now() });
  };
}
