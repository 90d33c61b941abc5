import { plural, routeInWords } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../design-system/layout';
import { colors } from '../../design-system/tokens';
import { useTripTime } from '../../hooks/useTripTime';
import { useStack, type Search } from '../../navigation/routes';
import { Hint } from '../common/Field';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function SearchSummary({ search }: { search: Search | null }): ReactNode {
  const navigation = useStack();
  const { day, time } = useTripTime(search?.time ?? 0, search?.timeZone);
  const [title, detail] = search
    ? [routeInWords(search), `${day}, ${time} · ${plural(search.seats, 'seat')}`]
    : ['Search rides', 'Pickup, destination and time'];
  return (
    <Touchable
      aria-label={search ? `Change search: ${title}, ${detail}` : title}
      onPress={() => navigation.navigate('Search')}
      style={[layout.card, layout.row]}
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
