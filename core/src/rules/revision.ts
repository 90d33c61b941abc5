import { isoAt } from './limits';
import { joinedMembers, type PersonRecord, type RideRecord } from './record';
import { waitingStatus } from './seats';
import { hasEnded, isWaiting } from './status';

export type Revision = Partial<Omit<RideRecord, 'seatsTaken' | 'updatedAt' | 'endedAt'>>;

/** Every change goes through here, so the seat count and status are derived and never adjusted. */
export function revise(ride: RideRecord, revision: Revision, now: number): RideRecord {
  // The app tells the newer of two copies by this, so it rises even when servers' clocks differ.
  const updatedAt = isoAt(Math.max(now, Date.parse(ride.updatedAt) + 1));
  const next = { ...ride, ...revision, updatedAt };
  next.seatsTaken = joinedMembers(next).reduce((sum, member) => sum + member.partySize, 0);
  if (isWaiting(next.status)) next.status = waitingStatus(next, next.driver !== null);
  if (hasEnded(next.status)) next.endedAt ??= isoAt(now);
  return next;
}

export function withPerson(
  ride: RideRecord,
  userId: string,
  changes: Partial<PersonRecord>,
): Pick<RideRecord, 'memberships' | 'driver'> {
  const change = <P extends PersonRecord>(person: P): P =>
    person.userId === userId ? { ...person, ...changes } : person;
  return { memberships: ride.memberships.map(change), driver: ride.driver && change(ride.driver) };
}
