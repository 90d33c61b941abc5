import type { Place, SearchQuery } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { layout } from '../../design-system/layout';
import { colors, space } from '../../design-system/tokens';
import { useStack } from '../../navigation/routes';
import { formatClock, formatDay, plural } from '../../utils/format';
import { Hint } from '../common/Field';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function SearchSummary({
  search,
  now,
}: {
  search: SearchQuery<Place> | null;
  now: number;
}): ReactNode {
  const navigation = useStack();
  const { uses24HourClock } = useDevice();
  const [title, detail] = search
    ? [
        `${search.pickup.label} to ${search.destination.label}`,
        `${formatDay(search.time, now)}, ${formatClock(search.time, uses24HourClock)} · ${plural(search.seats, 'seat')}`,
      ]
    : ['Search rides', 'Pickup, destination and time'];
  return (
    <Touchable
      aria-label={search ? `Change search: ${title}, ${detail}` : title}
      onPress={() => navigation.navigate('Search')}
      style={[layout.card, layout.row, styles.summary]}
    >
      <Icon name="magnify" size={22} color={colors.accent} />
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Hint>{detail}</Hint>
      </View>
      <Icon name={search ? 'pencil-outline' : 'chevron-right'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: space.base, marginBottom: space.md },
});
