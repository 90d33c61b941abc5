import type { Ride } from '@seatfolk/core';
import { initialsOf } from '../../utils/format';

/** Someone in a seat. Without a label they are drawn as a figure. */
export interface Occupant {
  isYours: boolean;
  label?: string;
}

// Shared, so that a seat whose occupant is unchanged is not drawn again.
const YOURS: Occupant = { isYours: true };
const STRANGER: Occupant = { isYours: false };

export function anonymousParty(size: number, isYours: boolean): Occupant[] {
  return Array.from({ length: size }, () => (isYours ? YOURS : STRANGER));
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
