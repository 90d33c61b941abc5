import type { Refusal } from '../contract/refusals';
import type { Profile } from '../contract/shapes';
import { mayRideGirlsOnly } from './visibility';

/** What other people are counting on this person for, in rides that have not ended. */
export interface Commitments {
  holdsRideAsDriver: boolean;
  onGirlsOnlyRide: boolean;
}

function locked(field: string, message: string): Refusal {
  return { code: 'profile_locked', message, fields: { [field]: message } };
}

export function profileLock(
  present: Profile,
  wanted: Profile,
  commitments: Commitments,
): Refusal | null {
  if (commitments.holdsRideAsDriver && wanted.role !== present.role) {
    return locked('role', 'Your role cannot change while you hold a ride as its driver.');
  }
  if (commitments.holdsRideAsDriver && wanted.vehicle?.seats !== present.vehicle?.seats) {
    return locked('vehicle.seats', 'Your seat count cannot change while you hold a ride.');
  }
  if (commitments.onGirlsOnlyRide && !mayRideGirlsOnly(wanted)) {
    return locked('gender', 'Your gender cannot change while you are on a girls-only ride.');
  }
  return null;
}
