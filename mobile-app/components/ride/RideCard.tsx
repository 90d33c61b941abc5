import { formatMoney, hasEnded, isolated, type Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../design-system/layout';
import { colors } from '../../design-system/tokens';
import { useTripTime } from '../../hooks/useTripTime';
import { firstNameOf } from '../../utils/format';
import { TagRow, type Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { RideHeading, SeatPips, StatusPill } from './RideHeading';
import { RouteLines } from './RouteLines';
import { STATUS_TAGS } from './tags';

interface Props {
  ride: Ride;
  tags: Tag[];
  /** A driver is shown the fare in the place of the free seats. */
  forDriver?: boolean;
  /** Makes the card one of several to choose from. */
  chosen?: boolean;
  onPress(): void;
}

function bylineOf({ members, note, viewer }: Ride): string | null {
  const creator = members.find(({ isCreator }) => isCreator);
  if (!creator || (viewer === 'creator' && members.length === 1 && !note)) return null;
  const name = viewer === 'creator' ? 'You' : isolated(firstNameOf(creator.name));
  const people = members.length > 1 ? `${name} and ${members.length - 1} more` : name;
  return note ? `${people} · “${isolated(note)}”` : people;
}

function cornerOf(ride: Ride, forDriver?: boolean): [shown: ReactNode, spoken: string | null] {
  if (hasEnded(ride.status))
    return [<StatusPill key="status" status={ride.status} />, STATUS_TAGS[ride.status].label];
  if (!forDriver)
    return [
      <SeatPips key="seats" ride={ride} />,
      `${ride.seatsTaken} of ${ride.capacity} seats taken`,
    ];
  const fare = ride.fare && formatMoney(ride.fare);
  return [
    <Text key="fare" variant="heading" color="green">
      {fare}
    </Text>,
    fare,
  ];
}

export function RideCard({ ride, tags, forDriver, chosen, onPress }: Props): ReactNode {
  const when = useTripTime(ride.departAt, ride.timeZone);
  const [corner, spokenCorner] = cornerOf(ride, forDriver);
  const byline = bylineOf(ride);
  const spoken = [
    `${ride.pickup.label} to ${ride.destination.label}`,
    `${when.day} at ${when.time}`,
    spokenCorner,
    ...tags.map(({ label }) => label),
    byline,
  ];
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        layout.card,
        layout.tightStack,
        chosen !== undefined && styles.choice,
        chosen && styles.chosen,
      ]}
    >
      <RideHeading when={when}>{corner}</RideHeading>
      <RouteLines ride={ride} />
      <TagRow tags={tags} />
      {byline !== null && (
        <Text variant="small" color="textSoft" numberOfLines={1}>
          {byline}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { backgroundColor: colors.inset },
  chosen: { borderColor: colors.accent },
});
