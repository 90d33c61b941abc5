import { refusal, type Refusal } from '../contract/refusals';
import type { Profile, Ride, RideStatus } from '../contract/shapes';
import { spanInWords } from '../words/times';
import { TIMING } from './limits';
import { holdsSeat } from './record';
import { hasEnded, isWaiting } from './status';
import { mayRideGirlsOnly, vehicleFits } from './visibility';

export type ActionName =
  | 'join'
  | 'party'
  | 'leave'
  | 'remove'
  | 'confirm'
  | 'edit'
  | 'cancel'
  | 'accept'
  | 'withdraw'
  | 'pickup'
  | 'complete';

type Guard = (ride: Ride, profile: Profile, now: number) => Refusal | null;

const CLOSED_BECAUSE: Partial<Record<RideStatus, string>> = {
  in_progress: 'This ride is already under way.',
  completed: 'This ride is over.',
  cancelled: 'This ride was cancelled.',
};

const notAllowed = (message: string): Refusal => refusal('not_allowed', message);
const closed = (message: string): Refusal => refusal('ride_closed', message);

function unlessWaiting(ride: Ride): Refusal | null {
  const cause = CLOSED_BECAUSE[ride.status];
  return cause ? closed(cause) : null;
}

function unlessBoarding(ride: Ride, now: number): Refusal | null {
  return (
    unlessWaiting(ride) ??
    (now > Date.parse(ride.departAt) ? closed('The departure time has passed.') : null)
  );
}

function creatorOnly(deed: string): Guard {
  return (ride) =>
    ride.viewer === 'creator' ? unlessWaiting(ride) : notAllowed(`Only the creator can ${deed}.`);
}

export function pickupOpensAt(ride: Pick<Ride, 'departAt'>): number {
  return Date.parse(ride.departAt) - TIMING.pickupOpensBefore;
}

function barred({ viewer }: Ride): Refusal {
  return notAllowed(
    viewer === 'removed'
      ? 'The creator removed you from this ride.'
      : 'You cannot join this ride again.',
  );
}

const NOT_A_MEMBER = notAllowed('You have no seat on this ride.');
const NOT_THE_DRIVER = notAllowed('You are not the driver of this ride.');

const GUARDS: Record<ActionName, Guard> = {
  join(ride, profile, now) {
    if (ride.viewerBarred) return barred(ride);
    if (ride.viewer === 'driver') return notAllowed('You are driving this ride.');
    if (ride.girlsOnly && !mayRideGirlsOnly(profile)) return notAllowed('This ride is girls only.');
    return (
      unlessBoarding(ride, now) ??
      (holdsSeat(ride.viewer)
        ? refusal('already_joined', 'You are already on this ride. Change your seats instead.')
        : null)
    );
  },
  party: (ride, _profile, now) =>
    holdsSeat(ride.viewer) ? unlessBoarding(ride, now) : NOT_A_MEMBER,
  leave(ride) {
    if (ride.viewer === 'creator')
      return notAllowed('You created this ride, so cancel it instead of leaving.');
    return ride.viewer === 'joined' ? unlessWaiting(ride) : NOT_A_MEMBER;
  },
  remove: creatorOnly('remove someone'),
  confirm(ride) {
    if (!holdsSeat(ride.viewer) || !ride.viewerConfirmed)
      return notAllowed('Only a confirmed passenger can share the ride’s numbers.');
    return hasEnded(ride.status) ? unlessWaiting(ride) : null;
  },
  edit: creatorOnly('edit this ride'),
  cancel: creatorOnly('cancel this ride'),
  accept(ride, profile) {
    if (profile.role !== 'driver') return notAllowed('Only drivers can accept a ride.');
    if (ride.viewerBarred) return barred(ride);
    if (holdsSeat(ride.viewer)) return notAllowed('You are a passenger on this ride.');
    if (!vehicleFits(profile, ride)) return notAllowed(`This ride needs a ${ride.carSize}-seater.`);
    if (!isWaiting(ride.status)) return unlessWaiting(ride);
    if (!ride.needsDriver) return closed('This ride does not need a driver.');
    return ride.status === 'driver_assigned'
      ? refusal('driver_taken', 'Another driver has accepted this ride.')
      : null;
  },
  withdraw: (ride) => (ride.viewer === 'driver' ? unlessWaiting(ride) : NOT_THE_DRIVER),
  pickup(ride, _profile, now) {
    if (ride.viewer !== 'driver') return NOT_THE_DRIVER;
    return (
      unlessWaiting(ride) ??
      (now < pickupOpensAt(ride)
        ? closed(`Pickup opens ${spanInWords(TIMING.pickupOpensBefore)} before departure.`)
        : null)
    );
  },
  complete(ride, _profile, now) {
    if (ride.viewer !== 'creator' && ride.viewer !== 'driver') {
      return notAllowed('Only the creator or the driver can complete this ride.');
    }
    if (ride.status === 'in_progress') return null;
    if (!isWaiting(ride.status)) return unlessWaiting(ride);
    if (ride.viewer === 'driver') return closed('Mark the pickup first.');
    return now < Date.parse(ride.departAt) ? closed('This ride has not departed yet.') : null;
  },
};

/** Why this person may not do this now, or null. The app picks its buttons by it too. */
export function whyNot(
  action: ActionName,
  ride: Ride,
  profile: Profile,
  now: number,
): Refusal | null {
  return GUARDS[action](ride, profile, now);
}
