import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabScreen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { DriverBoard } from '../components/find/DriverBoard';
import { RideFinder } from '../components/find/RideFinder';
import { Bell } from '../components/updates/Bell';
import { useActor } from '../context/SessionContext';
import { useNow } from '../hooks/useNow';
import type { FindMode, TabRoutes } from '../navigation/routes';

const MODES: Record<FindMode, string> = { drive: 'Drive', ride: 'Ride' };

function greetingAt(now: number): string {
  const hour = new Date(now).getHours();
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function FindScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Find'>): ReactNode {
  const isDriver = useActor().profile.role === 'driver';
  const mode = isDriver ? (route.params?.mode ?? 'drive') : 'ride';
  return (
    <TabScreen
      overline={greetingAt(useNow(60_000))}
      actions={<Bell />}
      title={mode === 'drive' ? 'Driver Board' : 'Where to?'}
    >
      {isDriver && (
        <Segments
          labels={MODES}
          value={mode}
          onChange={(chosen) => navigation.setParams({ mode: chosen })}
        />
      )}
      {mode === 'drive' ? <DriverBoard /> : <RideFinder searchedAt={route.params?.searchedAt} />}
    </TabScreen>
  );
}
