import { searchLike, type Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useRidesFor } from '../../hooks/useRides';
import { useStack } from '../../navigation/routes';
import { ActionRow, RowCard } from '../common/Rows';

/** For a creator who is alone: the rides that they could move to. */
export function OtherRides({ ride }: { ride: Ride }): ReactNode {
  const navigation = useStack();
  const search = { ...searchLike(ride), timeZone: ride.timeZone };
  const { rides, withDriver, near } = useRidesFor(search);
  const count = rides.length + withDriver.length + near.length;
  if (count === 0) return null;
  return (
    <RowCard>
      <ActionRow
        leadsOn
        icon="account-multiple-plus-outline"
        tone="green"
        title={count === 1 ? '1 other ride goes your way' : `${count} other rides go your way`}
        detail="Move to one, and this one is cancelled"
        onPress={() => navigation.navigate('NearRides', { search, withMatches: true })}
      />
    </RowCard>
  );
}
