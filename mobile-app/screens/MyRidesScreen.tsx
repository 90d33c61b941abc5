import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { segmentOf } from '@seatfolk/core';
import { useEffect, useState, type ReactNode } from 'react';
import { TabScreen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { SegmentList } from '../components/ride/SegmentList';
import { useNow } from '../hooks/useNow';
import { useOwnRides, useUpcoming } from '../hooks/useRides';
import type { TabRoutes } from '../navigation/routes';
import { nextAmong } from '../utils/nextRide';

const SEGMENTS = { created: 'Created', joined: 'Joined', left: 'Left' };

export function MyRidesScreen({
  navigation,
}: BottomTabScreenProps<TabRoutes, 'MyRides'>): ReactNode {
  const next = nextAmong(useOwnRides(), useNow());
  const [chosen, setSegment] = useState<keyof typeof SEGMENTS | null>(null);
  const segment = chosen ?? (next && segmentOf(next) === 'joined' ? 'joined' : 'created');
  useEffect(() => navigation.addListener('tabPress', () => setSegment(null)), [navigation]);
  const query = useUpcoming(segment);
  return (
    <TabScreen title="My Rides">
      <Segments labels={SEGMENTS} value={segment} onChange={setSegment} />
      <SegmentList key={segment} segment={segment} query={query} />
    </TabScreen>
  );
}
