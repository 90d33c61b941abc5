import { personOf, hasEnded, type RideRecord, type User } from '@seatfolk/core';
import { asActor } from '../../../backend/src/services/sessions';
import type { StoredPasskey } from '../../../backend/src/store';

export interface CodeRow {
  email: string;
  createdAt: number;
  codeHash: string | null;
  attempts: number;
  used: boolean;
}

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

  /** The ride with its people's present profiles, as the database's join gives it. */
  ride(rideId: string): RideRecord | null {
    const ride = this.rides.get(rideId);
    if (!ride) return null;
    const actorOf = (userId: string): ReturnType<typeof asActor> =>
      asActor(this.users.get(userId) ?? null);
    const memberships = ride.memberships.map((member) => ({
      ...member,
      ...personOf(actorOf(member.userId)),
    }));
    if (!ride.driver) return { ...ride, memberships };
    const driver = actorOf(ride.driver.userId);
    const vehicle = (!hasEnded(ride.status) && driver.profile.vehicle) || ride.driver.vehicle;
    return { ...ride, memberships, driver: { ...personOf(driver), vehicle } };
  }

  ridesWhere(wanted: (ride: RideRecord) => boolean): RideRecord[] {
    return [...this.rides.values()].filter(wanted).flatMap(({ id }) => this.ride(id) ?? []);
  }
}

export function deleteWhere<Row>(table: Map<string, Row>, unwanted: (row: Row) => boolean): void {
  for (const [key, row] of table) if (unwanted(row)) table.delete(key);
}
