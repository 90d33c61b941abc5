import { isWaiting, noticeText } from '@seatfolk/core';
import { repeat, type Job } from '../lib/repeat';
import { announced } from '../services/announcer';
import type { Context } from '../services/context';

const EVERY_MS = 500;
const OFFERS_AT_ONCE = 50;

/** Tells the people who are looking of rides that have come to suit them. */
export function startOfferJob(context: Context): Job {
  return repeat('offers', EVERY_MS, context.logger, () =>
    announced(context, async (tx, announcer) => {
      const offers = await tx.offers.take(OFFERS_AT_ONCE);
      const now = context.clock();
      for (const offer of offers) {
        const { ride } = offer;
        if (!isWaiting(ride.status) || Date.parse(ride.departAt) <= now) continue;
        announcer.passOn(
          tx.offers.tellLookers(offer, noticeText('ride_found', ride, ride.creatorId, now), now),
        );
      }
      return offers.length === OFFERS_AT_ONCE;
    }),
  );
}
