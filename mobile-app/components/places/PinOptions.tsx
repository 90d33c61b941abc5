import type { Point } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocator } from '../../hooks/useLocation';
import { useStack, type PlaceRequest } from '../../navigation/routes';
import { isRawPosition, positionIn } from '../../utils/pins';
import { Callout } from '../common/Callout';
import { ActionRow } from '../common/Rows';

interface Props {
  request: PlaceRequest;
  typed: string;
  /** The best suggestion for what is typed. */
  suggested?: Point;
}

/** The two ways to a place that is not listed. */
export function PinOptions({ request, typed, suggested }: Props): ReactNode {
  const navigation = useStack();
  const locator = useLocator(`Type your ${request.end} instead.`, (position) =>
    navigation.navigate('MapPicker', { ...request, typed, located: position }),
  );
  const { current } = request;
  const located = current && isRawPosition(current) ? positionIn(current) : undefined;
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
          onPress={() =>
            navigation.navigate(
              'MapPicker',
              suggested
                ? { ...request, typed, near: suggested, current: null }
                : { ...request, typed, located },
            )
          }
        />
      </View>
    </>
  );
}
