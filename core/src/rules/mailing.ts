import type { NoticeKind } from '../contract/notices';
import type { RideStatus } from '../contract/shapes';
import { DAY, HOUR, MINUTE } from './limits';
import { isWaiting } from './status';

/** Lower ranks are mailed first. */
export const MAIL_RANKS = { lostRide: 0, ownRide: 1, newRide: 2 } as const;

/** How a kind of notice is mailed. What waits in one person's thread goes as one mail. */
export interface MailRule {
  rank: number;
  thread: string;
  /** The least time between two of the thread's mails, or null if this notice is not mailed. */
  gap: number | null;
}

const NEW_RIDES_THREAD = 'new rides';

/** A cancellation or a removal: the person has to find another way. */
export function isLostRide(kind: NoticeKind): boolean {
  return kind === 'ride_cancelled' || kind === 'you_were_removed';
}

export function mailRuleOf({ kind, rideId }: { kind: NoticeKind; rideId: string }): MailRule {
  if (kind === 'ride_found')
    return { rank: MAIL_RANKS.newRide, thread: NEW_RIDES_THREAD, gap: HOUR };
  if (isLostRide(kind)) return { rank: MAIL_RANKS.lostRide, thread: rideId, gap: 0 };
  return {
    rank: MAIL_RANKS.ownRide,
    thread: rideId,
    gap: kind === 'ride_closed' ? null : 5 * MINUTE,
  };
}

/** When a notice is to be mailed, given the latest such time in its thread. */
export function mailSlot({ gap }: MailRule, latestSlot: number, now: number): number | null {
  if (gap === null) return null;
  if (gap === 0) return now;
  return latestSlot > now ? latestSlot : Math.max(now, latestSlot + gap);
}

/** Whether a notice that has waited still has something to say. `ride` is null once it is erased. */
export function isWorthMailing(
  kind: NoticeKind,
  ride: { departAt: string; status: RideStatus } | null,
  now: number,
): boolean {
  if (!ride) return false;
  const sinceDeparture = now - Date.parse(ride.departAt);
  return kind === 'ride_found'
    ? isWaiting(ride.status) && sinceDeparture < 0
    : sinceDeparture <= DAY;
}
