import type { ReactNode } from 'react';
import { TabScreen } from '../components/common/Screen';
import { SegmentList } from '../components/ride/SegmentList';
import { useHistory } from '../hooks/useRides';

export function HistoryScreen(): ReactNode {
  return (
    <TabScreen title="History">
      <SegmentList segment="history" query={useHistory()} />
    </TabScreen>
  );
}
