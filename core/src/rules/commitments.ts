import { refusal, type Refusal } from '../contract/refusals';
import type { Ride } from '../contract/shapes';
import { holdsSeat } from './record';
import { hasEnded } from './status';

/** What other people are counting on this person for, in rides that have not ended. */
export interface Commitments {
  holdsRideAsDriver: boolean;
  onGirlsOnlyRide: boolean;
}

export function commitmentsIn(rides: Pick<Ride, 'viewer' | 'status' | 'girlsOnly'>[]): Commitments {
  const live = rides.filter(({ status }) => !hasEnded(status));
  return {
    holdsRideAsDriver: live.some(({ viewer }) => viewer === 'driver'),
    onGirlsOnlyRide: live.some(({ viewer, girlsOnly }) => girlsOnly && holdsSeat(viewer)),
  };
}

export function whyTooBusy({ holdsRideAsDriver }: Commitments): Refusal | null {
  return holdsRideAsDriver
    ? refusal('driver_busy', 'You already hold a ride. Complete it or withdraw from it first.')
    : null;
}
