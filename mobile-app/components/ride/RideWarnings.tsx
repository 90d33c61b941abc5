import { TIMING } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { useCommitments } from '../../hooks/useRides';
import { formatClock } from '../../utils/format';
import { Callout } from '../common/Callout';

/** Points out another ride of the person's at about the same time. */
export function OverlapWarning({
  rideId,
  departAt,
}: {
  rideId: string;
  departAt: string;
}): ReactNode {
  const { uses24HourClock } = useDevice();
  const other = useCommitments().find(
    (ride) =>
      ride.id !== rideId &&
      Math.abs(Date.parse(ride.departAt) - Date.parse(departAt)) <= TIMING.overlapWarning,
  );
  if (!other) return null;
  return (
    <Callout
      tone="yellow"
      title="You have another ride within an hour"
      message={`It leaves at ${formatClock(other.departAt, uses24HourClock)} for ${other.destination.label}.`}
    />
  );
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
