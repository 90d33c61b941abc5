import type {
  Commitments,
  PasskeySummary,
  PastRequest,
  Person,
  Profile,
  User,
} from '@seatfolk/core';

/** A user, and what only the server knows of them. */
export interface StoredUser {
  user: User;
  /** As in `Actor`. */
  blockedIds: string[];
}

export interface StoredSession extends StoredUser {
  tokenHash: string;
  expiresAt: number;
}

export interface StoredPasskey extends PasskeySummary {
  userId: string;
  publicKey: Uint8Array<ArrayBuffer>;
  counter: number;
}

export interface UserQueries {
  byId(userId: string): Promise<StoredUser | null>;
  idsOfMailbox(mailbox: string): Promise<string[]>;
  findOrCreate(email: string, newId: string, now: number): Promise<User>;
  savePushDevice(userId: string, deviceInterest: string): Promise<void>;
}

export interface UserWrites {
  lock(userId: string): Promise<User | null>;
  commitmentsOf(userId: string): Promise<Commitments>;
  saveProfile(userId: string, profile: Profile): void;
  /** Also deletes all else of theirs but rides, and takes their name out of others' notices. */
  delete(user: User): void;
}

export interface BlockQueries {
  /** By name. */
  madeBy(userId: string): Promise<Person[]>;
}

export interface BlockWrites extends BlockQueries {
  add(userId: string, blockedId: string): void;
  remove(userId: string, blockedId: string): void;
}

export interface ReportWrites {
  /** Oldest first. */
  timesSince(userId: string, since: number): Promise<number[]>;
  add(userId: string, id: string, now: number): void;
  remove(userId: string, id: string): void;
}

export interface BanQueries {
  has(mailboxHash: string): Promise<boolean>;
  add(mailboxHash: string): Promise<void>;
  remove(mailboxHash: string): Promise<void>;
}

/** A code belongs to the one who asked for it. */
export interface CodeOwner {
  email: string;
  requester: string;
}

export interface CodeQueries {
  activate(id: string, codeHash: string): Promise<void>;
  discard(id: string): Promise<void>;
  /** Counts an attempt on the owner's newest code, and uses the code up if it is right. */
  attempt(owner: CodeOwner, codeHash: string, now: number): Promise<boolean>;
}

export interface CodeWrites {
  /** Gives the requests for the mailbox's codes, oldest first. */
  lockMailbox(mailbox: string): Promise<PastRequest[]>;
  /** Gives the id of a request that has no code yet. */
  reserve(owner: CodeOwner, request: PastRequest): Promise<string>;
}

export interface SessionQueries {
  create(tokenHash: string, userId: string, expiresAt: number): Promise<void>;
  byTokenHash(tokenHash: string): Promise<StoredSession | null>;
  delete(tokenHash: string): Promise<void>;
  deleteAllOf(userId: string): Promise<void>;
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
