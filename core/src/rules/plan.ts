import { refusal, type Refusal } from '../contract/refusals';
import type { Place, Point, Profile, RidePlan, RideStatus } from '../contract/shapes';
import { metersBetween } from './geo';
import { LIMITS, TIMING } from './limits';
import { capacityOf, type Car } from './seats';
import { mayRideGirlsOnly } from './visibility';

export const PLAN_FIELDS = [
  'pickup',
  'destination',
  'departAt',
  'carSize',
  'needsDriver',
  'girlsOnly',
  'note',
] as const;

export type PlanField = (typeof PLAN_FIELDS)[number];
export type PlanLocks = Partial<Record<PlanField, string>>;

export function departureProblem(departAt: string, now: number): string | null {
  const notice = Date.parse(departAt) - now;
  if (notice < TIMING.shortestNotice) return 'Choose a time at least 10 minutes from now.';
  return notice > TIMING.longestNotice ? 'Choose a time within the next 30 days.' : null;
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

function samePlace(a: Place, b: Place): boolean {
  return a.lat === b.lat && a.lon === b.lon && a.label === b.label && a.sourceId === b.sourceId;
}

/** The fields of `wanted` that differ from `plan`. */
export function planChanges(plan: RidePlan, wanted: Partial<RidePlan>): Partial<RidePlan> {
  const changed = PLAN_FIELDS.filter((field) => {
    if (field === 'pickup' || field === 'destination') {
      const place = wanted[field];
      return place !== undefined && !samePlace(plan[field], place);
    }
    return wanted[field] !== undefined && wanted[field] !== plan[field];
  });
  return Object.fromEntries(changed.map((field) => [field, wanted[field]]));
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
    locks.departAt = `The time cannot change while ${because}.`;
  }
  if (hasDriver) {
    locks.carSize = 'The car cannot change while a driver is assigned.';
    locks.needsDriver = 'A driver is assigned. Remove them to change this.';
  }
  if (ride.othersEverJoined) locks.girlsOnly = 'Girls only cannot change once someone has joined.';
  return locks;
}
