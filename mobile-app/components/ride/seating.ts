import type { Ride } from '@seatfolk/core';
import { initialsOf } from '../../utils/format';

/** Someone in a seat. Without a label they are drawn as a figure. */
export interface Occupant {
  isYours: boolean;
  label?: string;
}

export function anonymousParty(size: number, isYours: boolean): Occupant[] {
  return Array.from({ length: size }, () => ({ isYours }));
}

/** Each member's initials, and then +1, +2… for the rest of their party. */
export function occupantsOf(
  ride: Pick<Ride, 'members' | 'seatsTaken'>,
  userId: string,
): Occupant[] {
  if (ride.members.length === 0) return anonymousParty(ride.seatsTaken, false);
  return ride.members.flatMap((member) =>
    anonymousParty(member.partySize, member.userId === userId).map((occupant, position) => ({
      ...occupant,
      label: position === 0 ? initialsOf(member.name) : `+${position}`,
    })),
  );
}
