import type {
  BanQueries,
  BlockQueries,
  BlockWrites,
  CodeQueries,
  CodeWrites,
  PasskeyQueries,
  ReportWrites,
  SessionQueries,
  UserQueries,
  UserWrites,
} from './accounts';
import type {
  AlertQueries,
  AlertWrites,
  MailQueries,
  NoticeQueries,
  NoticeWrites,
  OfferWrites,
} from './notices';
import type { LockForAction, RideLocks, RideQueries, RideWrites } from './rides';

export type * from './accounts';
export type * from './notices';
export type * from './rides';

// Times are milliseconds since the epoch, and always come from the server's clock.

/**
 * Locks are taken in one order: the user, then rides by id. Calls run in the order in which they
 * are made, so several can be made before any is awaited. Writes take effect at the commit, and
 * the promises of those that give one are to be awaited after it.
 */
export interface Transaction {
  lockForAction: LockForAction;
  rides: RideLocks & RideWrites;
  notices: NoticeWrites;
  offers: OfferWrites;
  alerts: AlertWrites;
  users: UserWrites;
  blocks: BlockWrites;
  reports: ReportWrites;
  codes: CodeWrites;
}

export type Perishable =
  | 'sessions'
  | 'challenges'
  | 'codes'
  | 'reveals'
  | 'reports'
  | 'notices'
  | 'alerts'
  | 'abandonedRides';

/** All that the services know of storage. While it is away, calls refuse with `unavailable`. */
export interface Store {
  rides: RideQueries;
  notices: NoticeQueries;
  mail: MailQueries;
  alerts: AlertQueries;
  users: UserQueries;
  blocks: BlockQueries;
  bans: BanQueries;
  sessions: SessionQueries;
  codes: CodeQueries;
  passkeys: PasskeyQueries;
  /** `work` may be run a second time, so it must touch nothing but `tx`. */
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Deletes a batch of what is older than `before`, and tells whether more may be left. */
  purge(what: Perishable, before: number): Promise<boolean>;
  ping(): Promise<void>;
  close(): Promise<void>;
}
