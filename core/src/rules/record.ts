import type {
  Contact,
  Person,
  Profile,
  RidePlan,
  RideStatus,
  Vehicle,
  ViewerRole,
} from '../contract/shapes';

/** A signed-in person who has finished Profile Setup. */
export interface Actor {
  id: string;
  profile: Profile;
  /** Everyone whom they have blocked, and everyone who has blocked them. */
  blockedIds: string[];
}

export interface PersonRecord extends Person, Contact {
  /** It counts only while the ride is girls only: ask `isConfirmed`. */
  confirmed: boolean;
}

export interface Membership extends PersonRecord {
  /** 0 for a removed driver, who never held a seat. */
  partySize: number;
  state: 'joined' | 'left' | 'removed';
}

/** All that is known about a ride. It leaves the server only through `viewOf`. */
export interface RideRecord extends RidePlan {
  id: string;
  /** Null once the creator has deleted their account. */
  creatorId: string | null;
  status: RideStatus;
  seatsTaken: number;
  othersEverJoined: boolean;
  /** In order of first joining, so the creator comes first. */
  memberships: Membership[];
  driver: (PersonRecord & { vehicle: Vehicle }) | null;
  /** How many of the timed notices are behind it, sent or not. */
  remindersPassed: number;
  createdAt: string;
  updatedAt: string;
  endedAt: string | null;
}

export function personOf({ id, profile }: Pick<Actor, 'id' | 'profile'>): Person & Contact {
  return { userId: id, name: profile.name, phone: profile.phone, whatsapp: profile.whatsapp };
}

export function membershipOf(ride: RideRecord, userId: string): Membership | undefined {
  return ride.memberships.find((membership) => membership.userId === userId);
}

export function joinedMembers(ride: RideRecord): Membership[] {
  return ride.memberships.filter((membership) => membership.state === 'joined');
}

/** The members and the driver. */
export function peopleOn(ride: RideRecord): PersonRecord[] {
  return ride.driver ? [...joinedMembers(ride), ride.driver] : joinedMembers(ride);
}

export function peopleIdsOf(ride: RideRecord): string[] {
  return peopleOn(ride).map(({ userId }) => userId);
}

export function roleOn(ride: RideRecord, userId: string): ViewerRole {
  if (ride.driver?.userId === userId) return 'driver';
  if (ride.creatorId === userId) return 'creator';
  return membershipOf(ride, userId)?.state ?? 'none';
}

export function holdsSeat(role: ViewerRole): boolean {
  return role === 'creator' || role === 'joined';
}

export function isAboard(role: ViewerRole): boolean {
  return holdsSeat(role) || role === 'driver';
}
