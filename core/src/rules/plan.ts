import { refusal, type Refusal } from '../contract/refusals';
import type { Point, Profile, RidePlan, RideStatus } from '../contract/shapes';
import { spanInWords } from '../words/times';
import { differences } from './differences';
import { metersBetween } from './geo';
import { LIMITS, TIMING } from './limits';
import { capacityOf, type Car } from './seats';
import { mayRideGirlsOnly } from './visibility';

export const PLAN_FIELDS = [
  'pickup',
  'destination',
  'departAt',
  'timeZone',
  'carSize',
  'needsDriver',
  'girlsOnly',
  'note',
  'fare',
] as const;

export type PlanField = (typeof PLAN_FIELDS)[number];
export type PlanLocks = Partial<Record<PlanField, string>>;

export function departureProblem(departAt: string, now: number): string | null {
  const notice = Date.parse(departAt) - now;
  if (notice < TIMING.shortestNotice)
    return `Choose a time at least ${spanInWords(TIMING.shortestNotice)} from now.`;
  return notice > TIMING.longestNotice
    ? `Choose a time within the next ${spanInWords(TIMING.longestNotice)}.`
    : null;
}

export function routeProblem(pickup: Point, destination: Point): string | null {
  return metersBetween(pickup, destination) < LIMITS.shortestTripMeters
    ? `Pickup and destination must be at least ${LIMITS.shortestTripMeters} m apart.`
    : null;
}

export function capacityProblem(car: Car, people: number): string | null {
  if (people <= capacityOf(car)) return null;
  const withDriver = car.needsDriver ? ' with a driver' : '';
  return `A ${car.carSize}-seater${withDriver} has room for ${capacityOf(car)}, not ${people}.`;
}

export function girlsOnlyRefusal(girlsOnly: boolean | undefined, profile: Profile): Refusal | null {
  return girlsOnly && !mayRideGirlsOnly(profile)
    ? refusal('not_allowed', 'Only women can make a ride girls only.')
    : null;
}

/** The fields of `wanted` that differ from `plan`. */
export function planChanges(plan: RidePlan, wanted: Partial<RidePlan>): Partial<RidePlan> {
  return differences(PLAN_FIELDS, plan, wanted);
}

export function agreesWith(plan: RidePlan, wanted: Partial<RidePlan>): boolean {
  return Object.keys(planChanges(plan, wanted)).length === 0;
}

/** What someone agrees to by joining or accepting a ride. */
export type Terms = Pick<RidePlan, 'pickup' | 'destination' | 'departAt' | 'girlsOnly' | 'fare'>;

export function termsOf({ pickup, destination, departAt, girlsOnly, fare }: Terms): Terms {
  return { pickup, destination, departAt, girlsOnly, fare };
}

/** The fields of a waiting ride that cannot be edited now, each with its reason. */
export function planLocks(ride: {
  status: RideStatus;
  memberCount: number;
  othersEverJoined: boolean;
}): PlanLocks {
  const locks: PlanLocks = {};
  const hasDriver = ride.status === 'driver_assigned';
  if (hasDriver || ride.memberCount > 1) {
    const because = ride.memberCount > 1 ? 'others are on the ride' : 'a driver is assigned';
    locks.pickup = locks.destination = `The route cannot change while ${because}.`;
    locks.departAt = locks.timeZone = `The time cannot change while ${because}.`;
  }
  if (hasDriver) {
    locks.carSize = 'The car cannot change while a driver is assigned.';
    locks.fare = 'The fare cannot change while a driver is assigned.';
    locks.needsDriver = 'A driver is assigned. Remove them to change this.';
  }
  if (ride.othersEverJoined) locks.girlsOnly = 'Girls only cannot change once someone has joined.';
  return locks;
}
