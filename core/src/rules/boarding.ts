import { peopleIdsOf, type RideRecord } from './record';

/** What follows for someone who came aboard in a change, by posting, joining or accepting. */
export interface Boarding {
  /** They were shown other people's numbers, which counts towards their daily limit. */
  revealedTo: string | null;
  /** They have a seat, so their alerts for which the ride `goesNear` are erased. */
  foundBy: string | null;
}

export function boardingOf(before: RideRecord | null, after: RideRecord): Boarding {
  if (!before) return { revealedTo: null, foundBy: after.creatorId };
  const aboard = peopleIdsOf(before);
  const newcomerId = peopleIdsOf(after).find((userId) => !aboard.includes(userId)) ?? null;
  return {
    revealedTo: newcomerId,
    foundBy: newcomerId === after.driver?.userId ? null : newcomerId,
  };
}
