export const CAR_SIZES = [5, 7] as const;
export const GENDERS = ['female', 'male', 'other', 'prefer_not_to_say'] as const;
export const ROLES = ['passenger', 'driver'] as const;
export const SEGMENTS = ['created', 'joined', 'left', 'history'] as const;

export type CarSize = (typeof CAR_SIZES)[number];
export type Gender = (typeof GENDERS)[number];
export type Role = (typeof ROLES)[number];
export type Segment = (typeof SEGMENTS)[number];

export type RideStatus =
  'open' | 'full' | 'driver_assigned' | 'in_progress' | 'completed' | 'cancelled';
export type ViewerRole = 'creator' | 'joined' | 'left' | 'removed' | 'driver' | 'none';

export interface Point {
  lat: number;
  lon: number;
}

export interface Place extends Point {
  label: string;
  sourceId: string;
}

export interface Contact {
  phone: string;
  whatsapp: boolean;
}

export interface Vehicle {
  make: string;
  plate: string;
  seats: CarSize;
}

export interface Profile extends Contact {
  name: string;
  gender: Gender;
  role: Role;
  vehicle: Vehicle | null;
  pushEnabled: boolean;
}

export interface User {
  id: string;
  email: string;
  createdAt: string;
  profile: Profile | null;
}

export interface SignIn {
  token: string;
  user: User;
}

export interface PasskeySummary {
  id: string;
  createdAt: string;
}

/** An amount in whole units of an ISO 4217 currency. */
export interface Fare {
  amount: number;
  currency: string;
}

/** The part of a ride that its creator writes and may edit. */
export interface RidePlan {
  pickup: Place;
  destination: Place;
  departAt: string;
  /** The pickup's IANA zone, in which the ride's times are shown. */
  timeZone: string | null;
  carSize: CarSize;
  needsDriver: boolean;
  girlsOnly: boolean;
  note: string;
  /** The creator's estimate for the whole cab. */
  fare: Fare | null;
}

export interface NewRide extends RidePlan {
  id?: string;
  partySize: number;
}

export interface Person {
  userId: string;
  name: string;
}

/** Someone who is on a ride. */
export interface Participant extends Person {
  contact: Contact | null;
  /** False on a girls-only ride until a passenger shares its numbers with them. */
  confirmed: boolean;
}

export interface Member extends Participant {
  partySize: number;
  isCreator: boolean;
}

export interface Driver extends Participant {
  vehicle: { make: string; plate: string | null; seats: CarSize };
}

export interface TrackRecord {
  /** The month of their first sign-in, such as `2030-01`. */
  since: string;
  completedRides: number;
}

export interface Report {
  rideId: string;
  userId: string;
  text: string;
}

/** A ride as one person may see it. */
export interface Ride extends RidePlan {
  id: string;
  status: RideStatus;
  capacity: number;
  seatsTaken: number;
  members: Member[];
  /** People who left and could join again. Only the creator gets them. */
  leavers: Person[];
  othersEverJoined: boolean;
  driver: Driver | null;
  viewer: ViewerRole;
  viewerConfirmed: boolean;
  /** The viewer was on the ride, and cannot come back. */
  viewerBarred: boolean;
  createdAt: string;
  updatedAt: string;
  endedAt: string | null;
}

export interface Closeness {
  destinationMeters: number;
  pickupMeters: number;
  minutesApart: number;
}

export type Match = Ride & Closeness;

export interface Matches {
  rides: Match[];
  withDriver: Match[];
}

export interface SearchQuery<End extends Point = Point> {
  pickup: End;
  destination: End;
  time: string;
  seats: number;
}

/** A search saved on the server, whose owner is told of new rides. */
export interface Alert extends SearchQuery<Place> {
  id: string;
}

export interface Page {
  rides: Ride[];
  nextCursor: string | null;
}
