import {
  hasEnded,
  MINUTE,
  wantsDriver,
  type Match,
  type Ride,
  type RideStatus,
  type SearchQuery,
} from '@seatfolk/core';
import { formatDistance, plural } from '../../utils/format';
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
const GIRLS_ONLY: Tag = { label: 'Girls only', tone: 'pink' };

function tagsOf(ride: Ride, ...others: (Tag | false | undefined)[]): Tag[] {
  const girlsOnly = ride.needsDriver
    ? { ...GIRLS_ONLY, label: 'Girls only · driver may be any gender' }
    : GIRLS_ONLY;
  return [{ label: `${ride.carSize}-seater` }, ...others, ride.girlsOnly && girlsOnly].filter(
    (tag): tag is Tag => Boolean(tag),
  );
}

export function detailTags(ride: Ride): Tag[] {
  return tagsOf(
    ride,
    wantsDriver(ride) && LOOKING_FOR_DRIVER,
    !ride.needsDriver && { label: 'No driver needed' },
  );
}

export function ownRideTags(ride: Ride): Tag[] {
  // A card's corner already tells an open or full ride, and an ended one.
  const hasDriver = ride.status === 'driver_assigned' || ride.status === 'in_progress';
  return tagsOf(
    ride,
    hasDriver && STATUS_TAGS[ride.status],
    wantsDriver(ride) && LOOKING_FOR_DRIVER,
    hasEnded(ride.status) && { label: plural(ride.seatsTaken, 'passenger') },
    ROLE_TAGS[ride.viewer],
  );
}

export function boardTags(ride: Ride): Tag[] {
  return tagsOf(ride, { label: plural(ride.seatsTaken, 'passenger') });
}

function distanceTag(end: 'Pickup' | 'Destination', meters: number): Tag {
  return {
    label:
      meters < SAME_PLACE_METERS
        ? `Same ${end.toLowerCase()}`
        : `${end} ${formatDistance(meters)} away`,
  };
}

export function matchTags(match: Match, search: SearchQuery): Tag[] {
  const minutes = Math.round((Date.parse(match.departAt) - Date.parse(search.time)) / MINUTE);
  return tagsOf(
    match,
    {
      label:
        minutes === 0
          ? 'Same time'
          : `${Math.abs(minutes)} min ${minutes < 0 ? 'earlier' : 'later'}`,
    },
    distanceTag('Pickup', match.pickupMeters),
    distanceTag('Destination', match.destinationMeters),
  );
}
