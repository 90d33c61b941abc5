import type { ReactNode } from 'react';
import { TabScreen } from '../components/common/Screen';
import { SegmentList } from '../components/ride/SegmentList';
import { useHistory } from '../hooks/useRides';

function PastRides(): ReactNode {
  return <SegmentList segment="history" query={useHistory()} />;
}

export function HistoryScreen(): ReactNode {
  return (
    <TabScreen title="History">
      <PastRides />
    </TabScreen>
  );
}
