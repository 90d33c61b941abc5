import type { ReactNode } from 'react';
import { TabScreen } from '../components/common/Screen';
import { SegmentList } from '../components/ride/SegmentList';

export function HistoryScreen(): ReactNode {
  return (
    <TabScreen title="History">
      <SegmentList segment="history" />
    </TabScreen>
  );
}
