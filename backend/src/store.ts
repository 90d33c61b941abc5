import type {
  Actor,
  Commitments,
  PasskeySummary,
  Point,
  Profile,
  RideRecord,
  SearchQuery,
  Segment,
  User,
} from '@seatfolk/core';

// Times are milliseconds since the epoch, and always come from the server's clock.

export interface StoredSession {
  tokenHash: string;
  expiresAt: number;
  user: User;
}

export interface StoredPasskey extends PasskeySummary {
  userId: string;
  publicKey: Uint8Array<ArrayBuffer>;
  counter: number;
}

export interface PageWindow {
  /** The last ride of the page before. */
  after: Pick<RideRecord, 'departAt' | 'id'> | null;
  limit: number;
}

/**
 * Locks are taken in one order: the user, then rides by id. Calls run in the order in which they
 * are made, so several can be made before any is awaited. Writes take effect at the commit.
 */
export interface Transaction {
  lockUser(userId: string): Promise<User | null>;
  lockRide(rideId: string): Promise<RideRecord | null>;
  /** Every ride that the person has a membership on or is the driver of. */
  lockRidesOf(userId: string): Promise<RideRecord[]>;
  readRide(rideId: string): Promise<RideRecord | null>;
  countWaitingRides(creatorId: string): Promise<number>;
  commitmentsOf(userId: string): Promise<Commitments>;
  /** The time of the person's `nth` latest join or accept after `since`, if there were so many. */
  nthLatestReveal(userId: string, nth: number, since: number): Promise<number | null>;

  /** Fails the transaction with `RIDE_ID_TAKEN` if another one saved this id first. */
  insertRide(ride: RideRecord): void;
  saveRide(before: RideRecord, after: RideRecord): void;
  recordReveal(userId: string, now: number): void;
  saveProfile(userId: string, profile: Profile): void;
  /** Also deletes the person's sessions, passkeys, codes and push devices. */
  deleteUser(user: User): void;
}

export interface RideQueries {
  byId(rideId: string): Promise<RideRecord | null>;
  /** Rides that pass `isMatch`, in any order, with at least the best of each list among them. */
  matching(query: SearchQuery, searcher: Actor, now: number): Promise<RideRecord[]>;
  /** Rides that pass `isOnDriverBoard`, soonest first. */
  driverBoard(
    driver: Actor,
    near: Point | null,
    page: PageWindow,
    now: number,
  ): Promise<RideRecord[]>;
  /** The rides of a segment that the person may see: soonest first, and History latest first. */
  inSegment(actor: Actor, segment: Segment, page: PageWindow): Promise<RideRecord[]>;
  /** Ids of rides that `endIfOverdue` would end. */
  overdueIds(now: number): Promise<string[]>;
}

export interface UserQueries {
  byId(userId: string): Promise<User | null>;
  findOrCreate(email: string, newId: string, now: number): Promise<User>;
  savePushDevice(userId: string, deviceInterest: string): Promise<void>;
}

export interface SessionQueries {
  create(tokenHash: string, userId: string, expiresAt: number): Promise<void>;
  byTokenHash(tokenHash: string): Promise<StoredSession | null>;
  delete(tokenHash: string): Promise<void>;
}

export interface CodeQueries {
  /** Takes one of the address's requests for this hour, or tells when the oldest was made. */
  reserve(email: string, now: number): Promise<{ id: string } | { oldestRequestAt: number }>;
  activate(id: string, codeHash: string): Promise<void>;
  discard(id: string): Promise<void>;
  /** Counts an attempt on the address's newest code, and uses the code up if it is right. */
  attempt(email: string, codeHash: string, now: number): Promise<boolean>;
}

export interface PasskeyQueries {
  saveChallenge(challenge: string, userId: string | null, expiresAt: number): Promise<void>;
  /** True once, for an unexpired challenge that was saved with this `userId`. */
  takeChallenge(challenge: string, userId: string | null, now: number): Promise<boolean>;
  /** False if a passkey with this id is stored already. */
  add(passkey: StoredPasskey): Promise<boolean>;
  byId(passkeyId: string): Promise<StoredPasskey | null>;
  ofUser(userId: string): Promise<PasskeySummary[]>;
  saveCounter(passkeyId: string, counter: number): Promise<void>;
  remove(passkeyId: string, userId: string): Promise<void>;
}

/** All that the services know of storage. While it is away, calls refuse with `unavailable`. */
export interface Store {
  rides: RideQueries;
  users: UserQueries;
  sessions: SessionQueries;
  codes: CodeQueries;
  passkeys: PasskeyQueries;
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Deletes expired sessions, codes, challenges and reveals, and rides that nobody is left on. */
  purge(now: number): Promise<void>;
  ping(): Promise<void>;
  close(): Promise<void>;
}
