import { refusal, RefusalError } from '../contract/refusals';
import type { Ride } from '../contract/shapes';
import { applyAction } from './actions';
import { MINUTE } from './limits';
import { NEAR } from './matching';
import { peopleOn, type Actor, type RideRecord } from './record';
import { isWaiting } from './status';

/** The ride that someone gives up to join another, cancelled. Throws a refusal. */
export function giveUp(own: RideRecord | null, actor: Actor, now: number): RideRecord {
  if (own?.creatorId !== actor.id)
    throw new RefusalError(refusal('not_allowed', 'You can only give up a ride that you created.'));
  if (own.status !== 'cancelled' && peopleOn(own).length > 1) {
    const message = 'Someone else is on your own ride now, so nothing was changed.';
    throw new RefusalError(refusal('ride_locked', message));
  }
  return applyAction(own, actor, { type: 'cancel' }, now);
}

/** Of the person's own rides, the one to offer to give up when they join `wanted`. */
export function rideToGiveUp(own: Ride[], wanted: Ride): Ride | undefined {
  const apart = (ride: Ride): number =>
    Math.abs(Date.parse(ride.departAt) - Date.parse(wanted.departAt));
  return own
    .filter((ride) => ride.viewer === 'creator' && isWaiting(ride.status) && ride.id !== wanted.id)
    .filter((ride) => ride.members.length === 1 && !ride.driver)
    .filter((ride) => apart(ride) <= NEAR.minutesApart * MINUTE)
    .sort((a, b) => apart(a) - apart(b))[0];
}
