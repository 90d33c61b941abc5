import { freeSeats, type Ride, type RideStatus } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tintOf } from '../../design-system/tokens';
import type { TripTime } from '../../utils/tripTime';
import { Text } from '../common/Text';
import { STATUS_TAGS } from './tags';

export function StatusPill({ status }: { status: RideStatus }): ReactNode {
  const { label, tone } = STATUS_TAGS[status];
  return (
    <View style={[styles.pill, { backgroundColor: tintOf(tone) }]}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <Text variant="smallStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

export function SeatPips({ ride }: { ride: Ride }): ReactNode {
  const free = freeSeats(ride);
  return (
    <View style={styles.pips}>
      {Array.from({ length: ride.capacity }, (_, seat) => (
        <View key={seat} style={[styles.pip, seat < ride.seatsTaken && styles.takenPip]} />
      ))}
      <Text variant="smallStrong" style={styles.free}>
        {free > 0 ? `${free} free` : 'Full'}
      </Text>
    </View>
  );
}

interface Props {
  when: TripTime;
  /** Stands in the place of the day. */
  countdown?: string;
  large?: boolean;
  /** What stands in the corner. */
  children: ReactNode;
}

export function RideHeading({ when, countdown, large, children }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.when}>
        <Text variant={large ? 'title' : 'heading'}>{when.clock}</Text>
        <Text variant="small" color="textMuted">
          {[when.zone, countdown ?? when.day].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  when: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.round,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
  dot: { width: 8, height: 8, borderRadius: radius.round },
  pips: { flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: 24 },
  pip: { width: 9, height: 12, borderRadius: 3, borderWidth: 1, borderColor: colors.textMuted },
  takenPip: { backgroundColor: colors.textSoft, borderColor: colors.textSoft },
  free: { marginLeft: space.xs },
});
