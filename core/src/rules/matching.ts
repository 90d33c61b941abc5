import type {
  Closeness,
  Match,
  Matches,
  Point,
  Profile,
  Ride,
  SearchQuery,
} from '../contract/shapes';
import { metersBetween } from './geo';
import { MINUTE, TIMING } from './limits';
import { whyNot } from './permissions';
import type { Actor, RideRecord } from './record';
import { freeSeats } from './seats';
import { viewOf } from './visibility';

export const MATCH = {
  destinationMeters: 1500,
  pickupMeters: 5000,
  minutesApart: 30,
  resultsPerList: 50,
  driverBoardMeters: 50_000,
} as const;

/** What is wider for a near ride than for a match. */
export const NEAR = {
  minutesApart: 180,
  shareOfTrip: 0.25,
  destinationMeters: 5000,
  results: 20,
} as const;

/** Where and when a ride goes. */
export interface Course {
  pickup: Point;
  destination: Point;
  departAt: string;
}

export function closenessOf(ride: Course, query: SearchQuery): Closeness {
  return {
    destinationMeters: metersBetween(query.destination, ride.destination),
    pickupMeters: metersBetween(query.pickup, ride.pickup),
    minutesApart: Math.abs(Date.parse(ride.departAt) - Date.parse(query.time)) / MINUTE,
  };
}

export function isCloseEnough(closeness: Closeness): boolean {
  return (
    closeness.destinationMeters <= MATCH.destinationMeters &&
    closeness.pickupMeters <= MATCH.pickupMeters &&
    closeness.minutesApart <= MATCH.minutesApart
  );
}

/** How far from a search's destination a near ride may end. */
export function nearRadiusOf({ pickup, destination }: Omit<Course, 'departAt'>): number {
  const share = metersBetween(pickup, destination) * NEAR.shareOfTrip;
  return Math.min(NEAR.destinationMeters, Math.max(MATCH.destinationMeters, share));
}

/** Whether a course is close enough for a match or a near ride. */
export function goesNear(ride: Course, query: SearchQuery): boolean {
  const closeness = closenessOf(ride, query);
  return (
    closeness.destinationMeters <= nearRadiusOf(query) &&
    closeness.pickupMeters <= MATCH.pickupMeters &&
    closeness.minutesApart <= NEAR.minutesApart
  );
}

/** What a ride, as the searcher sees it, is to a search. The store's SQL is tested against it. */
export function fitOf(
  ride: Ride,
  query: SearchQuery,
  profile: Profile,
  now: number,
): 'match' | 'near' | null {
  const isOpenToThem =
    goesNear(ride, query) &&
    Date.parse(ride.departAt) > now &&
    freeSeats(ride) >= query.seats &&
    whyNot('join', ride, profile, now) === null;
  if (!isOpenToThem) return null;
  return isCloseEnough(closenessOf(ride, query)) ? 'match' : 'near';
}

export function isWithinReach(
  record: RideRecord,
  query: SearchQuery,
  searcher: Actor,
  now: number,
): boolean {
  const ride = viewOf(record, searcher, now);
  return ride !== null && fitOf(ride, query, searcher.profile, now) !== null;
}

const nearestInTime = (a: Match, b: Match): number =>
  a.minutesApart - b.minutesApart || (a.id < b.id ? -1 : 1);

function measured(rides: Ride[], query: SearchQuery): Match[] {
  return rides.map((ride) => ({ ...ride, ...closenessOf(ride, query) }));
}

/** Ranks matching rides and splits them into the search's two lists. */
export function rankMatches(rides: Ride[], query: SearchQuery): Matches {
  const ranked = measured(rides, query).sort(
    (a, b) => a.destinationMeters - b.destinationMeters || nearestInTime(a, b),
  );
  const best = (status: Ride['status']): Match[] =>
    ranked.filter((ride) => ride.status === status).slice(0, MATCH.resultsPerList);
  return { rides: best('open'), withDriver: best('driver_assigned') };
}

export function rankNearRides(rides: Ride[], query: SearchQuery): Match[] {
  return measured(rides, query).sort(nearestInTime).slice(0, NEAR.results);
}

export function isOnDriverBoard(
  ride: Ride,
  profile: Profile,
  near: Point | null,
  now: number,
): boolean {
  return (
    now <= Date.parse(ride.departAt) + TIMING.onBoardAfterDeparture &&
    (near === null || metersBetween(near, ride.pickup) <= MATCH.driverBoardMeters) &&
    whyNot('accept', ride, profile, now) === null
  );
}
