import type { Ride, Segment } from '@seatfolk/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { PagedRides } from '../../hooks/useRides';
import { Loaded } from '../common/Loaded';
import { OfflineReason } from '../common/OfflineBanner';
import { StateMessage, type StateMessageProps } from '../common/StateMessage';
import { CreateButton } from './CreateButton';
import { RideList } from './RideList';
import { ownRideTags } from './tags';

const WHEN_EMPTY: Record<Segment, StateMessageProps> = {
  created: {
    icon: 'car-outline',
    title: 'No rides created',
    message: 'Post a ride and share its spare seats.',
  },
  joined: {
    icon: 'account-multiple-outline',
    title: 'No rides joined',
    message: 'Find a ride that goes your way, or post your own.',
  },
  left: {
    icon: 'exit-run',
    title: 'You have left no rides',
    message: 'An upcoming ride that you leave stays here until it ends.',
  },
  history: {
    icon: 'history',
    title: 'No past rides yet',
    message: 'Completed and cancelled rides are kept here.',
  },
};

interface Props {
  segment: Segment;
  query: UseQueryResult<Ride[]> | PagedRides;
}

export function SegmentList({ segment, query }: Props): ReactNode {
  const empty = (
    <StateMessage {...WHEN_EMPTY[segment]}>
      <CreateButton />
      <OfflineReason deed="create a ride" />
    </StateMessage>
  );
  return (
    <Loaded query={query}>
      {(rides) => (
        <>
          <RideList rows={rides} tagsOf={ownRideTags} query={query} empty={empty} />
          {segment !== 'history' && rides.length > 0 && <CreateButton floating />}
        </>
      )}
    </Loaded>
  );
}
