import { enforce, invalidFields, refusal, RefusalError, RIDE_ID_TAKEN } from '../contract/refusals';
import type { NewRide, Ride } from '../contract/shapes';
import { isoAt, LIMITS } from './limits';
import { agreesWith, departureProblem, girlsOnlyRefusal } from './plan';
import { personOf, type Actor, type RideRecord } from './record';
import { waitingStatus } from './seats';

/** Whether a ride, as its creator sees it, is the one that `request` asks for. */
export function isCreatedAs(ride: Ride, request: NewRide): boolean {
  return agreesWith(ride, request) && ride.members[0]?.partySize === request.partySize;
}

/** Passes if `request` merely repeats the one that saved `saved`, and throws otherwise. */
export function confirmRepeatedCreate(saved: Ride | null, request: NewRide): void {
  if (saved?.viewer !== 'creator') throw new RefusalError(RIDE_ID_TAKEN);
  if (!isCreatedAs(saved, request)) {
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
    memberships: [{ ...personOf(creator), confirmed: true, partySize, state: 'joined' }],
    driver: null,
    remindersPassed: 0,
    createdAt,
    updatedAt: createdAt,
    endedAt: null,
  };
}
