import { hasEnded, type Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { layout } from '../../design-system/layout';
import { colors } from '../../design-system/tokens';
import { formatClock, formatDay } from '../../utils/format';
import { TagRow, type Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { RideHeading, SeatPips, StatusPill } from './RideHeading';
import { RouteLines } from './RouteLines';
import { STATUS_TAGS } from './tags';

interface Props {
  ride: Ride;
  tags: Tag[];
  now: number;
  /** Makes the card one of several to choose from. */
  chosen?: boolean;
  onPress(): void;
}

export function RideCard({ ride, tags, now, chosen, onPress }: Props): ReactNode {
  const { uses24HourClock } = useDevice();
  const day = formatDay(ride.departAt, now);
  const isOver = hasEnded(ride.status);
  const spoken = [
    `${ride.pickup.label} to ${ride.destination.label}`,
    `${day} at ${formatClock(ride.departAt, uses24HourClock)}`,
    isOver ? STATUS_TAGS[ride.status].label : `${ride.seatsTaken} of ${ride.capacity} seats taken`,
    ...tags.map(({ label }) => label),
  ];
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-label={spoken.join(', ')}
      onPress={onPress}
      style={[
        layout.card,
        layout.tightStack,
        chosen !== undefined && styles.choice,
        chosen && styles.chosen,
      ]}
    >
      <RideHeading departAt={ride.departAt} day={day}>
        {isOver ? <StatusPill status={ride.status} /> : <SeatPips ride={ride} />}
      </RideHeading>
      <RouteLines ride={ride} lines={1} />
      <TagRow tags={tags} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { backgroundColor: colors.inset },
  chosen: { borderColor: colors.accent },
});
