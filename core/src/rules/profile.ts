import { invalidFields, RefusalError, type Refusal } from '../contract/refusals';
import type { Profile } from '../contract/shapes';
import type { Commitments } from './commitments';
import { differences } from './differences';
import { mayRideGirlsOnly } from './visibility';

export const VEHICLE_NEEDED = 'A driver needs a vehicle.';

const PROFILE_FIELDS = [
  'name',
  'phone',
  'whatsapp',
  'gender',
  'role',
  'vehicle',
  'pushEnabled',
] as const;

export function profileChanges(profile: Profile, wanted: Partial<Profile>): Partial<Profile> {
  return differences(PROFILE_FIELDS, profile, wanted);
}

/** The profile with some fields changed. Drivers, and nobody else, have a vehicle. */
export function changedProfile(present: Profile, changes: Partial<Profile>): Profile {
  const profile = { ...present, ...profileChanges(present, changes) };
  if (profile.role !== 'driver') return { ...profile, vehicle: null };
  if (!profile.vehicle) throw new RefusalError(invalidFields({ vehicle: VEHICLE_NEEDED }));
  return profile;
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
