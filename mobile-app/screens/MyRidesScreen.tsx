import { useState, type ReactNode } from 'react';
import { TabScreen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { SegmentList } from '../components/ride/SegmentList';
import { useUpcoming } from '../hooks/useRides';

const SEGMENTS = { created: 'Created', joined: 'Joined', left: 'Left' };

export function MyRidesScreen(): ReactNode {
  const [segment, setSegment] = useState<keyof typeof SEGMENTS>('created');
  const query = useUpcoming(segment);
  return (
    <TabScreen title="My Rides">
      <Segments labels={SEGMENTS} value={segment} onChange={setSegment} />
      <SegmentList key={segment} segment={segment} query={query} />
    </TabScreen>
  );
}
