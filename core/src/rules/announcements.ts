import type { RideEvent } from '../contract/events';
import type { NoticeKind } from '../contract/notices';
import { draftFor, noticeText, type NoticeDraft } from '../words/notices';
import { confirmingStep } from './confirming';
import { planChanges } from './plan';
import { joinedMembers, membershipOf, peopleIdsOf, peopleOn, type RideRecord } from './record';
import { hasEnded, isWaiting } from './status';

/** `before` is null for a new ride, and `actorId` when the timed job made the change. */
export interface RideChange {
  before: RideRecord | null;
  after: RideRecord;
  actorId: string | null;
}

export interface Announcement {
  events: RideEvent[];
  /** Everyone who was or now is on the ride: they hear its events unasked. */
  userIds: string[];
  notices: NoticeDraft[];
}

interface Happening {
  kind: NoticeKind;
  aboutId: string | null;
  event?: RideEvent;
  /** Without it, everyone on the ride is told. */
  onlyTo?: string;
}

type Difference = RideChange & { before: RideRecord };

function* toMembers({ before, after, actorId }: Difference): Generator<Happening> {
  for (const { userId, partySize } of joinedMembers(after)) {
    const former = membershipOf(before, userId);
    if (former?.state !== 'joined')
      yield { kind: 'member_joined', aboutId: userId, event: 'member.joined' };
    else if (former.partySize !== partySize) yield { kind: 'party_changed', aboutId: userId };
  }
  for (const { userId } of joinedMembers(before)) {
    const state = membershipOf(after, userId)?.state;
    if (state === 'joined') continue;
    const gone = isWaiting(before.status) ? 'member_left' : 'account_deleted';
    const kind = state === 'removed' ? 'member_removed' : gone;
    yield { kind, aboutId: userId, event: 'member.left' };
    if (state === 'removed') yield { kind: 'you_were_removed', aboutId: actorId, onlyTo: userId };
  }
}

function* toDriver({ before, after, actorId }: Difference): Generator<Happening> {
  const [former, present] = [before.driver, after.driver];
  if (former && present) {
    const { make, plate } = former.vehicle;
    if (make !== present.vehicle.make || plate !== present.vehicle.plate)
      yield { kind: 'vehicle_changed', aboutId: present.userId };
  } else if (present) {
    yield { kind: 'driver_assigned', aboutId: present.userId, event: 'driver.assigned' };
  } else if (former && membershipOf(after, former.userId)?.state === 'removed') {
    yield { kind: 'driver_removed', aboutId: former.userId };
    yield { kind: 'you_were_removed', aboutId: actorId, onlyTo: former.userId };
  } else if (former) {
    const kind = isWaiting(before.status) ? 'driver_withdrew' : 'account_deleted';
    yield { kind, aboutId: former.userId };
  }
}

function* toPlan({ before, after, actorId }: Difference): Generator<Happening> {
  const changes = planChanges(before, after);
  if ('note' in changes && isWaiting(after.status))
    yield { kind: 'note_changed', aboutId: actorId };
  if ('fare' in changes) yield { kind: 'fare_changed', aboutId: actorId };
  if ('carSize' in changes || 'needsDriver' in changes)
    yield { kind: 'car_changed', aboutId: actorId };
}

function* confirmations({ before, after, actorId }: Difference): Generator<Happening> {
  const waited = peopleOn(before).filter(({ confirmed }) => !confirmed);
  for (const { userId, confirmed } of peopleOn(after)) {
    if (confirmed && waited.some((person) => person.userId === userId))
      yield { kind: 'you_were_confirmed', aboutId: actorId, onlyTo: userId };
  }
}

function happeningsIn(change: Difference): Happening[] {
  const { before, after, actorId } = change;
  if (isWaiting(before.status) && after.status === 'cancelled') {
    const kind = actorId ? 'ride_cancelled' : 'ride_closed';
    return [{ kind, aboutId: actorId, event: 'ride.cancelled' }];
  }
  if (isWaiting(before.status) && after.status === 'completed')
    return [{ kind: 'ride_completed', aboutId: actorId }];
  return [...toMembers(change), ...toDriver(change), ...toPlan(change), ...confirmations(change)];
}

/** Works out who hears what from the difference that a change made, whatever caused it. */
export function announcementOf({ before, after, actorId }: RideChange, now: number): Announcement {
  const peopleIds = peopleIdsOf(after);
  if (!before) return { events: ['ride.updated'], userIds: peopleIds, notices: [] };

  function noticesOf({ kind, aboutId, onlyTo }: Happening): NoticeDraft[] {
    const text = noticeText(kind, after, aboutId, now);
    const isArrival = kind === 'member_joined' || kind === 'driver_assigned';
    return (onlyTo ? [onlyTo] : peopleIds)
      .filter((userId) => userId !== actorId)
      .map((userId) => draftFor(userId, text, isArrival ? confirmingStep(after, userId) : null));
  }

  const happenings = happeningsIn({ before, after, actorId });
  return {
    events: ['ride.updated', ...happenings.flatMap(({ event }) => event ?? [])],
    userIds: [...new Set([...peopleIds, ...peopleIdsOf(before)])],
    notices: hasEnded(before.status) ? [] : happenings.flatMap(noticesOf),
  };
}
