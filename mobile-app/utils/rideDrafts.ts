import {
  DAY,
  departureProblem,
  HOUR,
  TIMING,
  wallTimeOf,
  type NewRide,
  type Place,
  type Ride,
  type SearchQuery,
} from '@seatfolk/core';
import { customsAt } from '../services/places/localCustoms';
import { firstAfter } from './departure';

/** What Create Ride opens filled in with. */
export type RideDraft = Partial<NewRide>;

const WORKING_DAY = 9 * HOUR;

export function draftFor(
  { pickup, destination, time, seats }: SearchQuery<Place>,
  now: number,
): RideDraft {
  const departAt = departureProblem(time, now) ? undefined : time;
  return { pickup, destination, departAt, partySize: seats };
}

/** The ride once more, `later` on its own clock, or on the first day after on which that can be posted. */
function repeated(
  ride: Ride,
  later: number,
  userId: string,
  phoneZone: string,
  now: number,
): RideDraft {
  const { pickup, destination, carSize, needsDriver, girlsOnly, fare } = ride;
  const timeZone = ride.timeZone ?? phoneZone;
  const wallTime = wallTimeOf(Date.parse(ride.departAt), timeZone) + later;
  const departAt = firstAfter(now + TIMING.shortestNotice, wallTime, timeZone);
  const partySize = ride.members.find((member) => member.userId === userId)?.partySize;
  return {
    pickup,
    destination,
    departAt,
    timeZone,
    carSize,
    needsDriver,
    girlsOnly,
    fare,
    partySize,
  };
}

export function draftAgain(ride: Ride, userId: string, phoneZone: string, now: number): RideDraft {
  return {
    ...repeated(ride, DAY, userId, phoneZone, now),
    note: ride.viewer === 'creator' ? ride.note : '',
  };
}

export function draftReturn(ride: Ride, userId: string, phoneZone: string, now: number): RideDraft {
  const { timeZone, currency } = customsAt(ride.destination, phoneZone, now);
  return {
    ...repeated(ride, WORKING_DAY, userId, phoneZone, now),
    pickup: ride.destination,
    destination: ride.pickup,
    timeZone,
    fare: ride.fare?.currency === currency ? ride.fare : null,
  };
}
