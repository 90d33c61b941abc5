import type { Closeness, Point, RidePlan, SearchQuery } from '../contract/shapes';
import { metersBetween } from './geo';
import { MINUTE, TIMING } from './limits';
import { whyNot } from './permissions';
import { roleOn, type Actor, type RideRecord } from './record';
import { freeSeats } from './seats';

export const MATCH = {
  destinationMeters: 1500,
  pickupMeters: 5000,
  minutesApart: 30,
  resultsPerList: 50,
  driverBoardMeters: 50_000,
} as const;

export interface MatchedRecord extends Closeness {
  ride: RideRecord;
}

export function closenessOf(ride: RidePlan, query: SearchQuery): Closeness {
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

function mayAct(action: 'join' | 'accept', ride: RideRecord, actor: Actor, now: number): boolean {
  return whyNot(action, { ...ride, viewer: roleOn(ride, actor.id) }, actor.profile, now) === null;
}

/** The match rule. The search's SQL is an indexed form of it, and is tested against it. */
export function isMatch(
  ride: RideRecord,
  query: SearchQuery,
  searcher: Actor,
  now: number,
): boolean {
  return (
    isCloseEnough(closenessOf(ride, query)) &&
    Date.parse(ride.departAt) > now &&
    freeSeats(ride) >= query.seats &&
    mayAct('join', ride, searcher, now)
  );
}

/** Ranks matching rides and splits them into the search's two lists. */
export function rankMatches(
  rides: RideRecord[],
  query: SearchQuery,
): Record<'rides' | 'withDriver', MatchedRecord[]> {
  const ranked = rides
    .map((ride) => ({ ride, ...closenessOf(ride, query) }))
    .sort(
      (a, b) =>
        a.destinationMeters - b.destinationMeters ||
        a.minutesApart - b.minutesApart ||
        (a.ride.id < b.ride.id ? -1 : 1),
    );
  const best = (status: RideRecord['status']): MatchedRecord[] =>
    ranked.filter(({ ride }) => ride.status === status).slice(0, MATCH.resultsPerList);
  return { rides: best('open'), withDriver: best('driver_assigned') };
}

export function isOnDriverBoard(
  ride: RideRecord,
  driver: Actor,
  near: Point | null,
  now: number,
): boolean {
  return (
    now <= Date.parse(ride.departAt) + TIMING.onBoardAfterDeparture &&
    (near === null || metersBetween(near, ride.pickup) <= MATCH.driverBoardMeters) &&
    mayAct('accept', ride, driver, now)
  );
}
