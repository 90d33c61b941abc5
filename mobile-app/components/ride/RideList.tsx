import { useIsFocused } from '@react-navigation/native';
import type { Ride } from '@seatfolk/core';
import { memo, type ReactNode } from 'react';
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

// Drawing a list again as it is covered would hold up the screen that covers it.
const ListUnlessCovered = memo<LiveListProps<Ride> & { isCovered: boolean }>(
  LiveList,
  (_before, { isCovered }) => isCovered,
);

export function RideList({ tagsOf, forDriver, seats, ...list }: Props): ReactNode {
  const navigation = useStack();
  const isCovered = !useIsFocused();
  return (
    <ListUnlessCovered
      {...list}
      isCovered={isCovered}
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
