import {
  hasEnded,
  personOf,
  type Actor,
  type Alert,
  type NoticeDraft,
  type Offer,
  type RideRecord,
  type User,
} from '@seatfolk/core';
import { asActor } from '../../../backend/src/services/actors';
import type { CodeOwner, StoredPasskey, StoredUser } from '../../../backend/src/store';

export interface CodeRow extends CodeOwner {
  network: string;
  at: number;
  codeHash: string | null;
  attempts: number;
  used: boolean;
}

export interface NoticeRow extends Omit<NoticeDraft, 'recipientId'> {
  id: number;
  userId: string;
  tripId: string | null;
  at: number;
  read: boolean;
  mailSlot: number | null;
  mailDueAt: number | null;
  hasFailed: boolean;
}

/** Makes a write wait for the commit, and gives what it gave. */
export type AtCommit = <T>(write: () => T) => Promise<T>;

/** Rides and users are replaced whole and never changed in place, so a reader holds a snapshot. */
export class Tables {
  users = new Map<string, User>();
  rides = new Map<string, RideRecord>();
  sessions = new Map<string, { userId: string; expiresAt: number }>();
  challenges = new Map<string, { userId: string | null; expiresAt: number }>();
  codes = new Map<string, CodeRow>();
  passkeys = new Map<string, StoredPasskey>();
  pushDevices = new Map<string, { userId: string; deviceInterest: string }>();
  reveals = new Map<string, { userId: string; at: number }>();
  reports = new Map<string, { userId: string; at: number }>();
  blocks = new Map<string, { userId: string; blockedId: string }>();
  bans = new Set<string>();
  alerts = new Map<string, { userId: string; alert: Alert }>();
  notices = new Map<string, NoticeRow>();
  lastNoticeId = 0;
  offers: Offer[] = [];

  user(userId: string): StoredUser | null {
    const user = this.users.get(userId);
    const blockedIds = [
      ...rowsOf(this.blocks, userId).map((block) => block.blockedId),
      ...[...this.blocks.values()]
        .filter((block) => block.blockedId === userId)
        .map((block) => block.userId),
    ];
    return user ? { user, blockedIds } : null;
  }

  actor(userId: string): Actor {
    const found = this.user(userId);
    return asActor(found?.user ?? null, found?.blockedIds ?? []);
  }

  /** The ride with its people's present profiles, as the database's join gives it. */
  ride(rideId: string): RideRecord | null {
    const ride = this.rides.get(rideId);
    if (!ride) return null;
    const memberships = ride.memberships.map((member) => ({
      ...member,
      ...personOf(this.actor(member.userId)),
    }));
    if (!ride.driver) return { ...ride, memberships };
    const driver = this.actor(ride.driver.userId);
    const vehicle = (!hasEnded(ride.status) && driver.profile.vehicle) || ride.driver.vehicle;
    return { ...ride, memberships, driver: { ...ride.driver, ...personOf(driver), vehicle } };
  }

  ridesWhere(wanted: (ride: RideRecord) => boolean): RideRecord[] {
    return [...this.rides.values()].filter(wanted).flatMap(({ id }) => this.ride(id) ?? []);
  }
}

export function rowsOf<Row extends { userId: string | null }>(
  table: Map<string, Row>,
  userId: string,
): Row[] {
  return [...table.values()].filter((row) => row.userId === userId);
}

export function deleteWhere<Row>(table: Map<string, Row>, unwanted: (row: Row) => boolean): void {
  for (const [key, row] of table) if (unwanted(row)) table.delete(key);
}
