import type { Alert, Notice, NoticeDraft, NoticeText, Offer, RideRecord } from '@seatfolk/core';

export interface AddressedNotice {
  recipientId: string;
  /** Whether the recipient has notifications on. */
  isWanted: boolean;
  notice: Notice;
}

export interface NoticeQueries {
  /** Newest first, from the notice `upTo` if it is given. */
  page(userId: string, upTo: string | undefined, limit: number): Promise<Notice[]>;
  unread(userId: string): Promise<{ count: number; newestLostRideId: string | null }>;
}

export interface NoticeWrites {
  /** Also queues each one's mail, by `mailSlot`. */
  save(drafts: NoticeDraft[], now: number): Promise<AddressedNotice[]>;
  dropUnsentMail(userId: string, rideId: string): void;
  markRead(userId: string, ids: { from: string; upTo: string }): void;
}

export interface DueNotice extends AddressedNotice {
  thread: string;
  hasFailed: boolean;
  ride: Pick<RideRecord, 'departAt' | 'status'> | null;
}

export interface MailQueries {
  /** Takes all that is due in the first `threads` threads, and hides it from others until then. */
  take(threads: number, now: number, until: number): Promise<DueNotice[]>;
  /** With no `dueAt` they leave the queue. Those that have been dropped meanwhile stay out. */
  settle(thread: DueNotice[], next: { dueAt: number | null; hasFailed: boolean }): Promise<void>;
}

export interface OfferWrites {
  add(offer: Offer): void;
  /**
   * The oldest ones, with their rides as they are now, or null where the ride has been erased. None
   * while another server holds some.
   */
  take(limit: number): Promise<(Offer | null)[]>;
  /** Saves the notice for each of `lookersToTell`. */
  tellLookers(offer: Offer, text: NoticeText, now: number): Promise<AddressedNotice[]>;
}

export interface AlertQueries {
  /** Those whose time is still to come, soonest first. */
  ofUser(userId: string, now: number): Promise<Alert[]>;
}

export interface AlertWrites extends AlertQueries {
  add(userId: string, alert: Alert): void;
  remove(userId: string, alertId: string): void;
}
