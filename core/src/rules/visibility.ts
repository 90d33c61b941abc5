import type { Participant, Profile, Ride } from '../contract/shapes';
import { isConfirmed } from './confirming';
import { TIMING } from './limits';
import {
  holdsSeat,
  joinedMembers,
  peopleIdsOf,
  roleOn,
  type Actor,
  type PersonRecord,
  type RideRecord,
} from './record';
import { capacityOf } from './seats';
import { hasEnded, wantsDriver } from './status';

/** How much of a ride someone sees. Each level includes the ones before it. */
type Sight = 'route' | 'people' | 'contacts';

export function vehicleFits(profile: Profile, ride: Pick<Ride, 'carSize'>): boolean {
  return profile.vehicle !== null && profile.vehicle.seats >= ride.carSize;
}

export function mayRideGirlsOnly(profile: Pick<Profile, 'gender'>): boolean {
  return profile.gender === 'female';
}

function isKeptApart({ blockedIds }: Actor, peopleIds: string[]): boolean {
  return peopleIds.some((userId) => blockedIds.includes(userId));
}

function sightOf(ride: RideRecord, actor: Actor): Sight | null {
  const role = roleOn(ride, actor.id);
  if (role === 'driver') return 'contacts';
  const isBlocked = isKeptApart(actor, peopleIdsOf(ride));
  if (isBlocked && role === 'none') return null;
  if (ride.girlsOnly && !mayRideGirlsOnly(actor.profile)) {
    return wantsDriver(ride) && vehicleFits(actor.profile, ride) ? 'route' : null;
  }
  if (holdsSeat(role)) return 'contacts';
  return role === 'removed' || isBlocked ? 'route' : 'people';
}

function contactsHaveLapsed(ride: RideRecord, now: number): boolean {
  return (
    hasEnded(ride.status) &&
    now > Date.parse(ride.endedAt ?? ride.updatedAt) + TIMING.contactAfterEnd
  );
}

function viewWith(sight: Sight, ride: RideRecord, actor: Actor, now: number): Ride {
  const viewer = roleOn(ride, actor.id);
  const viewerConfirmed = isConfirmed(ride, actor.id);
  const seesPeople = sight !== 'route';
  const seesContacts = sight === 'contacts' && !contactsHaveLapsed(ride, now);
  const participant = (
    { userId, name, phone, whatsapp }: PersonRecord,
    isReachable: boolean,
  ): Participant => ({
    userId,
    name,
    contact: seesContacts && isReachable ? { phone, whatsapp } : null,
    confirmed: isConfirmed(ride, userId),
  });
  const driver = seesPeople ? ride.driver : null;

  return {
    id: ride.id,
    pickup: ride.pickup,
    destination: ride.destination,
    departAt: ride.departAt,
    timeZone: ride.timeZone,
    carSize: ride.carSize,
    needsDriver: ride.needsDriver,
    girlsOnly: ride.girlsOnly,
    note: seesPeople ? ride.note : '',
    fare: ride.fare,
    status: ride.status,
    capacity: capacityOf(ride),
    seatsTaken: ride.seatsTaken,
    members: (seesPeople ? joinedMembers(ride) : []).map((member) =>
      Object.assign(participant(member, viewerConfirmed || member.userId === actor.id), {
        partySize: member.partySize,
        isCreator: member.userId === ride.creatorId,
      }),
    ),
    leavers: (seesPeople && viewer === 'creator' ? ride.memberships : [])
      .filter(({ state, userId }) => state === 'left' && userId !== driver?.userId)
      .map(({ userId, name }) => ({ userId, name })),
    othersEverJoined: ride.othersEverJoined,
    driver: driver && {
      ...participant(driver, true),
      vehicle: { ...driver.vehicle, plate: seesContacts ? driver.vehicle.plate : null },
    },
    viewer,
    viewerConfirmed,
    viewerBarred:
      viewer === 'removed' || (viewer === 'left' && isKeptApart(actor, peopleIdsOf(ride))),
    createdAt: ride.createdAt,
    updatedAt: ride.updatedAt,
    endedAt: ride.endedAt,
  };
}

/** The one gate between a stored ride and what a person is sent. Null if it is hidden. */
export function viewOf(ride: RideRecord, actor: Actor, now: number): Ride | null {
  const sight = sightOf(ride, actor);
  return sight && viewWith(sight, ride, actor, now);
}

/** The reply to someone's own action, which may itself have hidden the ride from them. */
export function viewAfterActing(ride: RideRecord, actor: Actor, now: number): Ride {
  return viewWith(sightOf(ride, actor) ?? 'route', ride, actor, now);
}
