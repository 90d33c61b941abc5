import type { Point } from '@seatfolk/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocator } from '../../hooks/useLocation';
import { useStack, type PlaceRequest } from '../../navigation/routes';
import { Callout } from '../common/Callout';
import { ActionRow } from '../common/Rows';

interface Props {
  request: PlaceRequest;
  mapCentre: Point | null;
}

/** The two ways to a place that is not listed. */
export const PinOptions = memo(function PinOptions({ request, mapCentre }: Props): ReactNode {
  const navigation = useStack();
  const locator = useLocator(`Type your ${request.end} instead.`, (located) =>
    navigation.navigate('MapPicker', { ...request, located }),
  );
  return (
    <>
      {locator.problem !== null && <Callout tone="yellow" message={locator.problem} />}
      <View>
        <ActionRow
          icon="crosshairs-gps"
          title={locator.isLocating ? 'Finding you…' : 'Use my location'}
          onPress={locator.locate}
        />
        <ActionRow
          icon="map-marker-radius-outline"
          title="Choose on map"
          onPress={() => navigation.navigate('MapPicker', { ...request, near: mapCentre })}
        />
      </View>
    </>
  );
});
