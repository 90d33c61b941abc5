import { isolated, spanInWords, TIMING, type Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useOwnRides } from '../../hooks/useRides';
import { useTripTime } from '../../hooks/useTripTime';
import { Callout } from '../common/Callout';

function Overlap({ ride }: { ride: Ride }): ReactNode {
  const { time } = useTripTime(ride.departAt, ride.timeZone);
  return (
    <Callout
      tone="yellow"
      title={`You have another ride within ${spanInWords(TIMING.overlapWarning)}`}
      message={`It leaves at ${time} for ${isolated(ride.destination.label)}.`}
    />
  );
}

/** Points out a ride of the person's, other than these, at about the same time. */
export function OverlapWarning({
  departAt,
  besides,
}: {
  departAt: string;
  besides: (string | undefined)[];
}): ReactNode {
  const other = useOwnRides().find(
    (ride) =>
      !besides.includes(ride.id) &&
      Math.abs(Date.parse(ride.departAt) - Date.parse(departAt)) <= TIMING.overlapWarning,
  );
  return other && <Overlap ride={other} />;
}

export function WomenOnlyWarning({
  girlsOnly,
  partySize,
}: {
  girlsOnly: boolean;
  partySize: number;
}): ReactNode {
  return (
    girlsOnly &&
    partySize > 1 && <Callout tone="pink" message="Everyone in your party must be a woman." />
  );
}
