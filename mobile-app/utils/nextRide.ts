import { HOUR, type Ride } from '@seatfolk/core';

/** Of rides that come soonest first. One that left long ago and was never completed is not next. */
export function nextAmong(rides: Ride[], now: number): Ride | undefined {
  return rides.find(
    ({ status, departAt }) => status === 'in_progress' || Date.parse(departAt) > now - HOUR,
  );
}
