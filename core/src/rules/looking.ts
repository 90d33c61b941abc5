import { invalidFields, refusal, RefusalError } from '../contract/refusals';
import type { Alert, SearchQuery } from '../contract/shapes';
import { spanInWords } from '../words/times';
import type { RideChange } from './announcements';
import { DAY, LIMITS, TIMING } from './limits';
import { closenessOf, goesNear, isWithinReach, type Course } from './matching';
import { planChanges } from './plan';
import { peopleIdsOf, type Actor, type RideRecord } from './record';
import { freeSeats } from './seats';
import { isWaiting } from './status';
import { mayRideGirlsOnly } from './visibility';

/** What a ride had for outsiders before a change. */
export interface Opening extends Course {
  girlsOnly: boolean;
  freeSeats: number;
  /** Who gave up their seats in it, for as long as they have an account. */
  leaverId: string | null;
}

/** A ride that may newly suit people who are looking. `before` is null for a new ride. */
export interface Offer {
  ride: RideRecord;
  before: Opening | null;
}

/** An alert, or the ride of a creator who is alone. */
export interface Looker {
  actor: Actor;
  tripId: string;
  query: SearchQuery;
  /** The rides that the person has been told of, for any of their trips. */
  heardOf: { rideId: string; tripId: string | null; creatorId: string | null; at: number }[];
}

function openingOf(ride: RideRecord, after: RideRecord): Opening {
  const { pickup, destination, departAt, girlsOnly } = ride;
  const leaverId = peopleIdsOf(ride).find((userId) => !peopleIdsOf(after).includes(userId)) ?? null;
  return { pickup, destination, departAt, girlsOnly, freeSeats: freeSeats(ride), leaverId };
}

export function offerOf({ before, after }: RideChange): Offer | null {
  if (!isWaiting(after.status) || freeSeats(after) === 0) return null;
  if (!before) return { ride: after, before: null };
  const { pickup, destination, departAt, girlsOnly } = planChanges(before, after);
  const reachesMore =
    freeSeats(after) > freeSeats(before) ||
    girlsOnly === false ||
    (pickup ?? destination ?? departAt);
  return reachesMore ? { ride: after, before: openingOf(before, after) } : null;
}

/** The search that would find another ride for everyone on this one. */
export function searchLike<Ride extends Course & { seatsTaken: number }>(
  ride: Ride,
): SearchQuery<Ride['pickup']> {
  const { pickup, destination, departAt, seatsTaken } = ride;
  return { pickup, destination, time: departAt, seats: seatsTaken };
}

/** Whether the ride's creator is looking for another: they are alone, with seats to spare. */
export function wantsCompany(
  ride: Pick<RideRecord, 'status' | 'departAt'>,
  memberCount: number,
  now: number,
): boolean {
  return ride.status === 'open' && memberCount === 1 && Date.parse(ride.departAt) > now;
}

function isNoNews(before: Opening, { actor, query }: Looker): boolean {
  return (
    before.leaverId === actor.id ||
    (goesNear(before, query) &&
      before.freeSeats >= query.seats &&
      (!before.girlsOnly || mayRideGirlsOnly(actor.profile)) &&
      !actor.blockedIds.some((userId) => userId === before.leaverId))
  );
}

function hasHeardEnough(ride: RideRecord, { tripId, heardOf }: Looker, now: number): boolean {
  const forTrip = heardOf.filter((heard) => heard.tripId === tripId);
  return (
    heardOf.some(({ rideId }) => rideId === ride.id) ||
    forTrip.some(({ creatorId }) => creatorId === ride.creatorId) ||
    forTrip.filter(({ at }) => at > now - DAY).length >= LIMITS.ridesFoundPerDay
  );
}

/** Who is told of an offer. The store's SQL is an indexed form of it, and is tested against it. */
export function lookersToTell({ ride, before }: Offer, lookers: Looker[], now: number): Looker[] {
  const apart = ({ query }: Looker): number => closenessOf(ride, query).minutesApart;
  return lookers
    .filter(
      (looker) =>
        Date.parse(looker.query.time) > now &&
        isWithinReach(ride, looker.query, looker.actor, now) &&
        !(before && isNoNews(before, looker)) &&
        !hasHeardEnough(ride, looker, now),
    )
    .sort((a, b) => apart(a) - apart(b) || (a.tripId < b.tripId ? -1 : 1))
    .filter((looker, _, all) => looker === all.find(({ actor }) => actor.id === looker.actor.id))
    .slice(0, LIMITS.lookersToldAtOnce);
}

export function isSameSearch(a: SearchQuery, b: SearchQuery): boolean {
  const closeness = closenessOf({ ...a, departAt: a.time }, b);
  return a.seats === b.seats && Object.values(closeness).every((gap) => gap === 0);
}

/** Throws unless someone who has `saved` may add this alert. */
export function checkNewAlert(wanted: SearchQuery, saved: Alert[], now: number): void {
  const ahead = Date.parse(wanted.time) - now;
  if (ahead <= 0 || ahead > TIMING.longestNotice) {
    const time = `Choose a time within the next ${spanInWords(TIMING.longestNotice)}.`;
    throw new RefusalError(invalidFields({ time }));
  }
  if (saved.length >= LIMITS.alertsPerUser) {
    const message = `You have ${LIMITS.alertsPerUser} alerts. Remove one in Profile to add another.`;
    throw new RefusalError(refusal('alert_limit', message));
  }
}
