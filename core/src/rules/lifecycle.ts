import type { Ride } from '../contract/shapes';
import { TIMING } from './limits';
import { personOf, type Actor, type RideRecord } from './record';
import { revise, withPerson, type Revision } from './revision';
import { isWaiting } from './status';

/** Ends a ride that nobody ended in time. Any other ride comes back as it is. */
export function endIfOverdue(ride: RideRecord, now: number): RideRecord {
  const sinceDeparture = now - Date.parse(ride.departAt);
  if (isWaiting(ride.status) && sinceDeparture >= TIMING.autoCancelAfter) {
    return revise(ride, { status: 'cancelled' }, now);
  }
  if (ride.status === 'in_progress' && sinceDeparture >= TIMING.autoCompleteAfter) {
    return revise(ride, { status: 'completed' }, now);
  }
  return ride;
}

/** Whether the ride was cancelled only because nobody marked it complete. */
export function hasLapsed({ status, departAt, endedAt }: Ride): boolean {
  return (
    status === 'cancelled' &&
    endedAt !== null &&
    Date.parse(endedAt) - Date.parse(departAt) >= TIMING.autoCancelAfter
  );
}

/** The ride after one of its people changed their profile. */
export function withProfile(
  ride: RideRecord,
  person: Pick<Actor, 'id' | 'profile'>,
  now: number,
): RideRecord {
  const { memberships, driver } = withPerson(ride, person.id, personOf(person));
  const vehicle = driver?.userId === person.id && person.profile.vehicle;
  return revise(ride, { memberships, driver: vehicle ? { ...driver, vehicle } : driver }, now);
}

/** The ride with no trace of someone who is deleting their account. */
export function withoutPerson(ride: RideRecord, userId: string, now: number): RideRecord {
  const revision: Revision = {
    memberships: ride.memberships.filter((membership) => membership.userId !== userId),
  };
  if (ride.driver?.userId === userId) revision.driver = null;
  if (ride.creatorId === userId) {
    revision.creatorId = null;
    revision.note = '';
    if (isWaiting(ride.status)) revision.status = 'cancelled';
  }
  return revise(ride, revision, now);
}
