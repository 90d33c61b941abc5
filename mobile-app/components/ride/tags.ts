import {
  closenessOf,
  formatMoney,
  hasEnded,
  holdsSeat,
  MATCH,
  metersBetween,
  MINUTE,
  plural,
  shareOf,
  wantsDriver,
  type Point,
  type Ride,
  type RideStatus,
  type SearchQuery,
} from '@seatfolk/core';
import { formatDistance, formatSpan } from '../../utils/format';
import type { Tag } from '../common/Tag';

const SAME_PLACE_METERS = 50;

export const STATUS_TAGS: Record<RideStatus, Required<Tag>> = {
  open: { label: 'Open', tone: 'green' },
  full: { label: 'Full', tone: 'yellow' },
  driver_assigned: { label: 'Driver assigned', tone: 'accent' },
  in_progress: { label: 'In progress', tone: 'accent' },
  completed: { label: 'Completed', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'red' },
};

const ROLE_TAGS: Partial<Record<Ride['viewer'], Tag>> = {
  driver: { label: 'You’re the driver', tone: 'green' },
  removed: { label: 'Removed', tone: 'red' },
};

const LOOKING_FOR_DRIVER: Tag = { label: 'Looking for a driver', tone: 'yellow' };
const NO_DRIVER_NEEDED: Tag = { label: 'No driver needed' };

type MaybeTag = Tag | false | null | undefined;

function tagsOf(ride: Ride, ...others: MaybeTag[]): Tag[] {
  const label = ride.needsDriver ? 'Girls only · driver may be any gender' : 'Girls only';
  const girlsOnly: MaybeTag = ride.girlsOnly && { label, tone: 'pink' };
  return [...others, girlsOnly].filter((tag): tag is Tag => Boolean(tag));
}

function totalTag({ fare }: Ride): MaybeTag {
  return fare && { label: `${formatMoney(fare)} for the cab`, tone: 'green' };
}

function shareTag(ride: Ride, partySize: number): MaybeTag {
  const { fare, seatsTaken, viewer } = ride;
  if (!fare || ride.status === 'cancelled') return null;
  if (viewer === 'driver') return totalTag(ride);
  const couldJoin = !holdsSeat(viewer) && seatsTaken + partySize <= ride.capacity;
  const share = formatMoney(shareOf(fare, seatsTaken + (couldJoin ? partySize : 0)));
  return (
    (couldJoin || seatsTaken > 1) && {
      label: `${share} each${couldJoin ? ' with you' : ''}`,
      tone: 'green',
    }
  );
}

export function detailTags(ride: Ride, partySize: number): Tag[] {
  return tagsOf(
    ride,
    { label: `${ride.carSize}-seater` },
    wantsDriver(ride) && LOOKING_FOR_DRIVER,
    !ride.needsDriver && NO_DRIVER_NEEDED,
    shareTag(ride, partySize),
  );
}

export function ownRideTags(ride: Ride): Tag[] {
  // A card's corner already tells an open or full ride, and an ended one.
  const hasDriver = ride.status === 'driver_assigned' || ride.status === 'in_progress';
  return tagsOf(
    ride,
    ROLE_TAGS[ride.viewer] ?? (hasDriver && STATUS_TAGS[ride.status]),
    wantsDriver(ride) && LOOKING_FOR_DRIVER,
    hasEnded(ride.status)
      ? ride.seatsTaken > 0 && { label: plural(ride.seatsTaken, 'passenger') }
      : shareTag(ride, 1),
  );
}

export function boardTags(ride: Ride, position: Point | null): Tag[] {
  return tagsOf(
    ride,
    position && { label: `Pickup ${formatDistance(metersBetween(position, ride.pickup))} away` },
    { label: `${formatDistance(metersBetween(ride.pickup, ride.destination))} trip` },
    { label: `${plural(ride.seatsTaken, 'passenger')}, ${ride.carSize}-seater` },
  );
}

/** What differs from the search, who drives, and the share of the fare. */
export function matchTags(ride: Ride, search: SearchQuery): Tag[] {
  const { destinationMeters, pickupMeters, minutesApart } = closenessOf(ride, search);
  const beyond = (value: number, limit: number): Tag['tone'] =>
    value > limit ? 'yellow' : undefined;
  const driver = ride.needsDriver
    ? { label: wantsDriver(ride) ? 'No driver yet' : 'Has a driver' }
    : NO_DRIVER_NEEDED;
  return tagsOf(
    ride,
    minutesApart >= 1 && {
      label: `${formatSpan(minutesApart * MINUTE)} ${ride.departAt < search.time ? 'earlier' : 'later'}`,
      tone: beyond(minutesApart, MATCH.minutesApart),
    },
    destinationMeters >= SAME_PLACE_METERS && {
      label: `Ends ${formatDistance(destinationMeters)} away`,
      tone: beyond(destinationMeters, MATCH.destinationMeters),
    },
    pickupMeters >= SAME_PLACE_METERS && { label: `Pickup ${formatDistance(pickupMeters)} away` },
    driver,
    shareTag(ride, search.seats),
  );
}
