import { TIMING } from './limits';
import type { RideRecord } from './record';
import { revise, type Revision } from './revision';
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
