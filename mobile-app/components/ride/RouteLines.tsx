import type { Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../design-system/layout';
import { colors, radius } from '../../design-system/tokens';
import type { RouteEnd } from '../../navigation/routes';
import { Text } from '../common/Text';

export const ROUTE_ENDS = ['pickup', 'destination'] as const;
export const END_NAMES: Record<RouteEnd, string> = { pickup: 'Pickup', destination: 'Destination' };

/** A blue dot or a red square: the two ends differ by more than colour. */
export function EndMark({ end }: { end: RouteEnd }): ReactNode {
  return <View style={styles[end]} />;
}

export function RouteLines({ ride }: { ride: Ride }): ReactNode {
  return (
    <View style={styles.lines}>
      {ROUTE_ENDS.map((end) => (
        <View key={end} style={layout.row}>
          <EndMark end={end} />
          <Text numberOfLines={1} style={layout.fill}>
            {ride[end].label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 3 },
  pickup: { width: 9, height: 9, borderRadius: radius.round, backgroundColor: colors.accent },
  destination: { width: 9, height: 9, borderRadius: 1, backgroundColor: colors.red },
});
