import type {
  Actor,
  ListPosition,
  Point,
  RideRecord,
  SearchQuery,
  Segment,
  User,
} from '@seatfolk/core';

export interface PageWindow {
  /** The last ride of the page before. */
  after: ListPosition | null;
  limit: number;
}

export interface RideQueries {
  byId(rideId: string): Promise<RideRecord | null>;
  /** Rides of which `fitOf` says `fit`, in any order, with at least the best-ranked among them. */
  fitting(
    fit: 'match' | 'near',
    query: SearchQuery,
    searcher: Actor,
    now: number,
  ): Promise<RideRecord[]>;
  /** Rides that pass `isOnDriverBoard`, soonest first. */
  driverBoard(
    driver: Actor,
    near: Point | null,
    page: PageWindow,
    now: number,
  ): Promise<RideRecord[]>;
  /** The rides of a segment that the person may see: soonest first, and History latest first. */
  inSegment(actor: Actor, segment: Segment, page: PageWindow, now: number): Promise<RideRecord[]>;
  countCompleted(userId: string): Promise<number>;
}

/** Locks a person and rides, and gives those that exist. */
export type LockForAction = (
  userId: string,
  rideIds: string[],
  reveals: { nth: number; since: number },
) => Promise<{
  user: Pick<User, 'id' | 'profile'> | null;
  rides: RideRecord[];
  /** The time of the person's `nth` latest join or accept after `since`, if there were so many. */
  nthLatestReveal: number | null;
}>;

export interface RideLocks {
  read(rideId: string): Promise<RideRecord | null>;
  /** The rides that the person drives or has a membership on, but for those that ended before then. */
  lockOf(userId: string, endedSince: number): Promise<RideRecord[]>;
  /** Rides that `endIfOverdue` would end. Those that someone else has locked are passed over. */
  lockOverdue(now: number, limit: number): Promise<RideRecord[]>;
  /** Likewise, rides that `remind` would change. */
  lockToRemind(now: number, limit: number): Promise<RideRecord[]>;
  countWaiting(creatorId: string): Promise<number>;
}

export interface RideWrites {
  /**
   * Also records the change's `boardingOf`. A new ride fails the transaction with `RIDE_ID_TAKEN` if
   * another one saved its id first.
   */
  save(before: RideRecord | null, after: RideRecord, now: number): void;
  /** `withoutPerson` for a batch of rides that ended before then. False once there were none. */
  eraseFromPast(userId: string, endedBefore: number, now: number): Promise<boolean>;
}
