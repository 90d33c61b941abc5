import { isWaiting, noticeText } from '@seatfolk/core';
import { repeat, type Job } from '../lib/repeat';
import { announced } from '../services/announcer';
import type { Context } from '../services/context';

const EVERY_MS = 500;
const MOST_AT_ONCE = 50;
const SLOW_MS = 1000;

/** Gives the number of offers that it took. */
function tellLookers(context: Context, limit: number): Promise<number> {
  return announced(context, async (tx, announcer) => {
    const offers = await tx.offers.take(limit);
    const now = context.clock();
    for (const offer of offers.filter((taken) => taken !== null)) {
      const { ride } = offer;
      if (!isWaiting(ride.status) || Date.parse(ride.departAt) <= now) continue;
      announcer.passOn(
        tx.offers.tellLookers(offer, noticeText('ride_found', ride, ride.creatorId, now), now),
      );
    }
    return offers.length;
  });
}

/** Tells the people who are looking of rides that have come to suit them. */
export function startOfferJob(context: Context): Job {
  // A batch grows only while it is quick: one that outlasts the time limit would fail for good.
  let atOnce = 1;
  return repeat('offers', EVERY_MS, context.logger, async () => {
    const [limit, startedAt] = [atOnce, performance.now()];
    atOnce = Math.ceil(limit / 2);
    const taken = await tellLookers(context, limit);
    if (performance.now() - startedAt < SLOW_MS) atOnce = Math.min(2 * taken + 1, MOST_AT_ONCE);
    return taken === limit;
  });
}
