import type { Notice, RideEvent } from '../contract/events';
import { joinedMembers, membershipOf, type Person, type RideRecord } from './record';
import { isWaiting } from './status';

/** A committed change. `actorId` is null when the timed job made it. */
export interface RideChange {
  before: RideRecord | null;
  after: RideRecord;
  actorId: string | null;
}

export interface Announcement {
  events: RideEvent[];
  /** Everyone who was or now is on the ride: they hear its events unasked. */
  userIds: string[];
  notices: (Notice & { userId: string })[];
}

function idsOf(people: (Person | null)[]): string[] {
  return people.filter((person) => person !== null).map((person) => person.userId);
}

/** Works out who hears what from the difference that a change made, whatever caused it. */
export function announcementOf({ before, after, actorId }: RideChange): Announcement {
  const members = joinedMembers(after);
  const memberIds = idsOf(members);
  if (!before) return { events: ['ride.updated'], userIds: memberIds, notices: [] };

  const formerMembers = joinedMembers(before);
  const formerIds = idsOf(formerMembers);
  const driverIds = idsOf([after.driver]);
  const organisers = after.creatorId ? [after.creatorId, ...driverIds] : driverIds;
  const trip = `the ride from ${after.pickup.label} to ${after.destination.label}`;

  const events: RideEvent[] = ['ride.updated'];
  const notices: Announcement['notices'] = [];
  const tell = (userIds: string[], title: string, body: string): void => {
    // Once a ride has set off, a deleted account changes nobody's plans.
    if (!isWaiting(before.status)) return;
    for (const userId of userIds) if (userId !== actorId) notices.push({ userId, title, body });
  };
  const tellIfRemoved = ({ userId }: Person): void => {
    if (membershipOf(after, userId)?.state !== 'removed') return;
    tell([userId], 'You were removed from a ride', `The creator removed you from ${trip}.`);
  };

  if (after.status === 'cancelled' && before.status !== 'cancelled') {
    events.push('ride.cancelled');
    tell([...memberIds, ...driverIds], 'Ride cancelled', `Sorry, ${trip} was cancelled.`);
  } else {
    for (const joiner of members.filter(({ userId }) => !formerIds.includes(userId))) {
      events.push('member.joined');
      tell(organisers, 'Someone joined your ride', `${joiner.name} joined ${trip}.`);
    }
    for (const leaver of formerMembers.filter(({ userId }) => !memberIds.includes(userId))) {
      events.push('member.left');
      tell(organisers, 'Someone left your ride', `${leaver.name} left ${trip}.`);
      tellIfRemoved(leaver);
    }
  }

  if (after.driver && !before.driver) {
    events.push('driver.assigned');
    tell(memberIds, 'Driver assigned', `${after.driver.name} will drive ${trip}.`);
  }
  if (before.driver && !after.driver) {
    tell(
      memberIds,
      'Your ride needs a new driver',
      `${before.driver.name} is no longer driving ${trip}.`,
    );
    tellIfRemoved(before.driver);
  }
  if (after.carSize !== before.carSize || after.needsDriver !== before.needsDriver) {
    const driver = after.needsDriver ? 'needs a driver' : 'needs no driver';
    tell(
      memberIds,
      'Your ride changed',
      `From now on, ${trip} is a ${after.carSize}-seater and ${driver}.`,
    );
  }

  const userIds = [
    ...new Set([...memberIds, ...formerIds, ...driverIds, ...idsOf([before.driver])]),
  ];
  return { events, userIds, notices };
}
