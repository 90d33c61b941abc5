import type { Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useStack } from '../../navigation/routes';
import { LiveList, type LiveListProps } from '../common/LiveList';
import type { Tag } from '../common/Tag';
import { RideCard } from './RideCard';

interface Props extends Omit<LiveListProps<Ride>, 'renderRow'> {
  tagsOf(ride: Ride): Tag[];
  forDriver?: boolean;
  /** The party that the person is finding seats for. */
  seats?: number;
}

export function RideList({ tagsOf, forDriver, seats, ...list }: Props): ReactNode {
  const navigation = useStack();
  return (
    <LiveList
      {...list}
      renderRow={(ride) => (
        <RideCard
          ride={ride}
          tags={tagsOf(ride)}
          forDriver={forDriver}
          onPress={() => navigation.navigate('RideDetail', { rideId: ride.id, seats })}
        />
      )}
    />
  );
}
