import { routeInWords, type Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useTripTime } from '../../hooks/useTripTime';
import { Text } from '../common/Text';

/** Which ride a sheet is about. */
export function RideSummary({ ride }: { ride: Ride }): ReactNode {
  const { day, time } = useTripTime(ride.departAt, ride.timeZone);
  return (
    <Text color="textSoft" numberOfLines={3}>
      {`${day}, ${time} · ${ride.girlsOnly ? 'Girls only · ' : ''}${routeInWords(ride)}`}
    </Text>
  );
}
