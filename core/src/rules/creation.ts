import { enforce, invalidFields, refusal, RefusalError, RIDE_ID_TAKEN } from '../contract/refusals';
import type { NewRide } from '../contract/shapes';
import { isoAt, LIMITS } from './limits';
import { departureProblem, girlsOnlyRefusal, planChanges } from './plan';
import { membershipOf, personOf, type Actor, type RideRecord } from './record';
import { waitingStatus } from './seats';

/** Passes if `request` merely repeats the one that saved `saved`, and throws otherwise. */
export function confirmRepeatedCreate(saved: RideRecord, request: NewRide, actor: Actor): void {
  if (saved.creatorId !== actor.id) throw new RefusalError(RIDE_ID_TAKEN);
  const samePlan = Object.keys(planChanges(saved, request)).length === 0;
  if (!samePlan || membershipOf(saved, actor.id)?.partySize !== request.partySize) {
    throw new RefusalError(
      refusal('already_created', 'This ride was already saved, with your earlier details.'),
    );
  }
}

export function openRide(
  { id, partySize, ...plan }: Required<NewRide>,
  creator: Actor,
  facts: { now: number; waitingRides: number },
): RideRecord {
  const lateOrEarly = departureProblem(plan.departAt, facts.now);
  if (lateOrEarly) throw new RefusalError(invalidFields({ departAt: lateOrEarly }));
  enforce(girlsOnlyRefusal(plan.girlsOnly, creator.profile));
  if (facts.waitingRides >= LIMITS.waitingRidesPerUser) {
    throw new RefusalError(
      refusal(
        'ride_limit',
        `You have ${LIMITS.waitingRidesPerUser} upcoming rides. Cancel one to create another.`,
      ),
    );
  }

  const createdAt = isoAt(facts.now);
  return {
    id,
    ...plan,
    creatorId: creator.id,
    status: waitingStatus({ ...plan, seatsTaken: partySize }, false),
    seatsTaken: partySize,
    othersEverJoined: false,
    memberships: [{ ...personOf(creator), partySize, state: 'joined' }],
    driver: null,
    createdAt,
    updatedAt: createdAt,
    endedAt: null,
  };
}
