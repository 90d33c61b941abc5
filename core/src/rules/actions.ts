import {
  enforce,
  invalidFields,
  NOT_AVAILABLE,
  refusal,
  RefusalError,
  SEATS_TAKEN,
} from '../contract/refusals';
import type { Ride, RidePlan } from '../contract/shapes';
import { whyTooBusy, type Commitments } from './commitments';
import { whyNot } from './permissions';
import {
  agreesWith,
  capacityProblem,
  departureProblem,
  girlsOnlyRefusal,
  PLAN_FIELDS,
  planChanges,
  planLocks,
  routeProblem,
} from './plan';
import {
  holdsSeat,
  joinedMembers,
  membershipOf,
  peopleIdsOf,
  personOf,
  type Actor,
  type Membership,
  type RideRecord,
} from './record';
import { remindersDueBy } from './reminders';
import { revise, withPerson, type Revision } from './revision';
import { freeSeats } from './seats';
import { isWaiting } from './status';
import { viewOf } from './visibility';

/** `seen` is what the person was shown of the ride, and `replaces` a ride of theirs to give up. */
export type RideAction =
  | { type: 'join'; partySize: number; seen?: Partial<RidePlan>; replaces?: string }
  | { type: 'accept'; seen?: Partial<RidePlan> }
  | { type: 'party'; partySize: number }
  | { type: 'remove' | 'confirm'; userId: string }
  | { type: 'edit'; plan: Partial<RidePlan> }
  | { type: 'leave' | 'cancel' | 'withdraw' | 'pickup' | 'complete' };

const NOT_ON_RIDE = refusal('not_allowed', 'That person is not on this ride.');
const RIDE_CHANGED = refusal('ride_changed', 'This ride has changed. Check it and try again.');

/**
 * Whether the ride, as `userId` sees it, already shows the action's result. The server answers a
 * repeat by it, and the app learns from it what became of a request whose reply was lost.
 */
export function resultStands(action: RideAction, ride: Ride, userId: string): boolean {
  switch (action.type) {
    case 'join':
    case 'party':
      return (
        ride.status !== 'cancelled' &&
        ride.members.some(
          (member) => member.userId === userId && member.partySize === action.partySize,
        )
      );
    case 'leave':
      return ride.viewer === 'left';
    case 'remove':
      return (
        ride.viewer === 'creator' &&
        ![...ride.members, ...ride.leavers, ride.driver].some(
          (person) => person?.userId === action.userId,
        )
      );
    case 'confirm':
      return (
        holdsSeat(ride.viewer) &&
        ride.viewerConfirmed &&
        [...ride.members, ride.driver].some(
          (person) => person?.userId === action.userId && person.confirmed,
        )
      );
    case 'edit':
      return ride.viewer === 'creator' && isWaiting(ride.status) && agreesWith(ride, action.plan);
    case 'cancel':
      return ride.viewer === 'creator' && ride.status === 'cancelled';
    case 'accept':
      return ride.viewer === 'driver' && ride.status !== 'cancelled';
    case 'withdraw':
      return ride.viewer !== 'driver';
    case 'pickup':
      return ride.viewer === 'driver' && ride.status === 'in_progress';
    case 'complete':
      return (ride.viewer === 'driver' || ride.viewer === 'creator') && ride.status === 'completed';
  }
}

function isRepeat(action: RideAction, record: RideRecord, view: Ride, actor: Actor): boolean {
  // A withdrawal leaves no trace, so its repeat cannot be told from a stranger's request.
  if (action.type === 'withdraw') return false;
  if (action.type === 'remove' && membershipOf(record, action.userId)?.state !== 'removed')
    return false;
  return resultStands(action, view, actor.id);
}

function withMembership(ride: RideRecord, membership: Membership): Revision {
  const memberships = membershipOf(ride, membership.userId)
    ? ride.memberships.map((other) => (other.userId === membership.userId ? membership : other))
    : [...ride.memberships, membership];
  return { memberships };
}

function seatParty(ride: RideRecord, actor: Actor, partySize: number): Revision {
  const own = membershipOf(ride, actor.id);
  const held = own?.state === 'joined' ? own.partySize : 0;
  if (partySize > held + freeSeats(ride)) throw new RefusalError(SEATS_TAKEN);
  const confirmed = own?.state === 'joined' && own.confirmed;
  return {
    othersEverJoined: ride.othersEverJoined || actor.id !== ride.creatorId,
    ...withMembership(ride, { state: 'joined', partySize, confirmed, ...personOf(actor) }),
  };
}

function unseat(ride: RideRecord, userId: string, state: 'left' | 'removed'): Revision {
  const membership = membershipOf(ride, userId);
  if (ride.driver?.userId === userId) {
    const { vehicle, ...person } = ride.driver;
    const partySize = membership?.partySize ?? 0;
    return {
      ...withMembership(ride, { ...person, partySize, state }),
      driver: null,
    };
  }
  if (!membership) throw new RefusalError(NOT_ON_RIDE);
  if (userId === ride.creatorId)
    throw new RefusalError(
      refusal('not_allowed', 'You cannot remove yourself. Cancel the ride instead.'),
    );
  return withMembership(ride, { ...membership, state });
}

/** The input checks that need the saved ride: a field sent with its present value is exempt. */
function checkEdit(ride: RideRecord, actor: Actor, wanted: Partial<RidePlan>, now: number): void {
  const changes = planChanges(ride, wanted);
  const plan = { ...ride, ...changes };

  const fields: Record<string, string> = {};
  const lateOrEarly = changes.departAt && departureProblem(changes.departAt, now);
  const tooShort =
    (changes.pickup ?? changes.destination) && routeProblem(plan.pickup, plan.destination);
  if (lateOrEarly) fields.departAt = lateOrEarly;
  if (tooShort) fields.destination = tooShort;
  if (lateOrEarly || tooShort) throw new RefusalError(invalidFields(fields));
  enforce(girlsOnlyRefusal(changes.girlsOnly, actor.profile));
}

function replan(ride: RideRecord, wanted: Partial<RidePlan>, now: number): Revision {
  const changes = planChanges(ride, wanted);
  const plan = { ...ride, ...changes };
  const locks = planLocks({ ...ride, memberCount: joinedMembers(ride).length });
  const locked = PLAN_FIELDS.find((field) => field in changes && locks[field]);
  const reason = locked ? locks[locked] : capacityProblem(plan, ride.seatsTaken);
  if (reason) throw new RefusalError(refusal('ride_locked', reason));
  // A ride that is put off has some of its reminders ahead of it again.
  const remindersPassed = Math.min(ride.remindersPassed, remindersDueBy(plan.departAt, now));
  return { ...changes, remindersPassed };
}

function revisionFor(action: RideAction, ride: RideRecord, actor: Actor, now: number): Revision {
  switch (action.type) {
    case 'join':
    case 'party':
      return seatParty(ride, actor, action.partySize);
    case 'leave':
      return unseat(ride, actor.id, 'left');
    case 'remove':
      return unseat(ride, action.userId, 'removed');
    case 'confirm':
      if (!peopleIdsOf(ride).includes(action.userId)) throw new RefusalError(NOT_ON_RIDE);
      return withPerson(ride, action.userId, { confirmed: true });
    case 'edit':
      return replan(ride, action.plan, now);
    case 'cancel':
      return { status: 'cancelled' };
    case 'accept': {
      const { vehicle } = actor.profile;
      return { driver: vehicle && { ...personOf(actor), confirmed: false, vehicle } };
    }
    case 'withdraw':
      return { driver: null };
    case 'pickup':
      return { status: 'in_progress' };
    case 'complete':
      return { status: 'completed' };
  }
}

/** The ride after `actor` has acted, or the very same object for a repeat. Throws a refusal. */
export function applyAction(
  ride: RideRecord,
  actor: Actor,
  action: RideAction,
  now: number,
  commitments?: Commitments,
): RideRecord {
  const view = viewOf(ride, actor, now);
  if (!view) throw new RefusalError(NOT_AVAILABLE);
  if (isRepeat(action, ride, view, actor)) return ride;
  if (action.type === 'edit') checkEdit(ride, actor, action.plan, now);
  enforce(whyNot(action.type, view, actor.profile, now));
  if ('seen' in action && action.seen && !agreesWith(view, action.seen))
    throw new RefusalError(RIDE_CHANGED);
  if (action.type === 'accept' && commitments) enforce(whyTooBusy(commitments));
  return revise(ride, revisionFor(action, ride, actor, now), now);
}
