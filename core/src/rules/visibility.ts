import type { Contact, Profile, Ride, ViewerRole } from '../contract/shapes';
import { TIMING } from './limits';
import {
  holdsSeat,
  joinedMembers,
  roleOn,
  type Actor,
  type Person,
  type RideRecord,
} from './record';
import { capacityOf } from './seats';
import { hasEnded, wantsDriver } from './status';

/** How much of a ride someone sees. Each level includes the ones before it. */
export type Sight = 'nothing' | 'route' | 'people' | 'contacts';

export type SightFacts = Pick<Ride, 'girlsOnly' | 'needsDriver' | 'carSize' | 'status'>;

export function vehicleFits(profile: Profile, ride: Pick<Ride, 'carSize'>): boolean {
  return profile.vehicle !== null && profile.vehicle.seats >= ride.carSize;
}

export function mayRideGirlsOnly(profile: Pick<Profile, 'gender'>): boolean {
  return profile.gender === 'female';
}

export function sightOf(ride: SightFacts, role: ViewerRole, profile: Profile): Sight {
  if (role === 'driver') return 'contacts';
  if (ride.girlsOnly && !mayRideGirlsOnly(profile)) {
    return wantsDriver(ride) && vehicleFits(profile, ride) ? 'route' : 'nothing';
  }
  if (role === 'removed') return 'route';
  return holdsSeat(role) ? 'contacts' : 'people';
}

function contactsHaveLapsed(ride: RideRecord, now: number): boolean {
  return (
    hasEnded(ride.status) &&
    now > Date.parse(ride.endedAt ?? ride.updatedAt) + TIMING.contactAfterEnd
  );
}

/** The one place that turns a stored ride into what a person is sent. Null if it is hidden. */
export function viewOf(ride: RideRecord, actor: Actor, now: number): Ride | null {
  const viewer = roleOn(ride, actor.id);
  const sight = sightOf(ride, viewer, actor.profile);
  if (sight === 'nothing') return null;

  const seesPeople = sight !== 'route';
  const seesContacts = sight === 'contacts' && !contactsHaveLapsed(ride, now);
  const contactOf = ({ phone, whatsapp }: Person): Contact | null =>
    seesContacts ? { phone, whatsapp } : null;
  const driver = seesPeople ? ride.driver : null;

  return {
    id: ride.id,
    pickup: ride.pickup,
    destination: ride.destination,
    departAt: ride.departAt,
    carSize: ride.carSize,
    needsDriver: ride.needsDriver,
    girlsOnly: ride.girlsOnly,
    note: seesPeople ? ride.note : '',
    status: ride.status,
    capacity: capacityOf(ride),
    seatsTaken: ride.seatsTaken,
    members: (seesPeople ? joinedMembers(ride) : []).map((member) => ({
      userId: member.userId,
      name: member.name,
      partySize: member.partySize,
      isCreator: member.userId === ride.creatorId,
      contact: contactOf(member),
    })),
    leavers: (seesPeople && viewer === 'creator' ? ride.memberships : [])
      .filter(({ state, userId }) => state === 'left' && userId !== driver?.userId)
      .map(({ userId, name }) => ({ userId, name })),
    othersEverJoined: ride.othersEverJoined,
    driver: driver && {
      userId: driver.userId,
      name: driver.name,
      contact: contactOf(driver),
      vehicle: { ...driver.vehicle, plate: seesContacts ? driver.vehicle.plate : null },
    },
    viewer,
    createdAt: ride.createdAt,
    updatedAt: ride.updatedAt,
  };
}
