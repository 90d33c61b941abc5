import type {
  Contact,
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
}

export interface Person extends Contact {
  userId: string;
  name: string;
}

export interface Membership extends Person {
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
  driver: (Person & { vehicle: Vehicle }) | null;
  createdAt: string;
  updatedAt: string;
  endedAt: string | null;
}

export function personOf({ id, profile }: Actor): Person {
  return { userId: id, name: profile.name, phone: profile.phone, whatsapp: profile.whatsapp };
}

export function membershipOf(ride: RideRecord, userId: string): Membership | undefined {
  return ride.memberships.find((membership) => membership.userId === userId);
}

export function joinedMembers(ride: RideRecord): Membership[] {
  return ride.memberships.filter((membership) => membership.state === 'joined');
}

export function roleOn(ride: RideRecord, userId: string): ViewerRole {
  if (ride.driver?.userId === userId) return 'driver';
  if (ride.creatorId === userId) return 'creator';
  return membershipOf(ride, userId)?.state ?? 'none';
}

export function holdsSeat(role: ViewerRole): boolean {
  return role === 'creator' || role === 'joined';
}
