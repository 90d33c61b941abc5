import { metersBetween } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { colors, radius, space } from '../../design-system/tokens';
import type { MapProps, MapRoute } from '../../device/types';
import { formatDistance } from '../../utils/format';
import { regionAround } from '../../utils/mapRegion';
import { Text } from '../common/Text';

type Props = MapRoute & Pick<MapProps, 'otherRoutes'>;

export function RouteMap({ pickup, destination, otherRoutes }: Props): ReactNode {
  const device = useDevice();
  const others = otherRoutes?.flatMap((route) => [route.pickup, route.destination]) ?? [];
  return (
    <View style={styles.frame}>
      <device.Map
        region={regionAround([pickup, destination, ...others], device.region)}
        route={{ pickup, destination }}
        otherRoutes={otherRoutes}
      />
      {pickup && destination && (
        <Text variant="smallStrong" style={styles.distance}>
          {formatDistance(metersBetween(pickup, destination))} direct
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 136,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.mapLand,
  },
  distance: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    overflow: 'hidden',
    borderRadius: radius.chip,
    backgroundColor: colors.page,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
