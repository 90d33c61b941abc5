import { useRoute, type RouteProp } from '@react-navigation/native';
import type { Place } from '@seatfolk/core';
import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { layout } from '../../design-system/layout';
import { space } from '../../design-system/tokens';
import { useLocator } from '../../hooks/useLocation';
import {
  useStack,
  type PlaceRequest,
  type RouteEnd,
  type StackRoutes,
} from '../../navigation/routes';
import { placeAt } from '../../utils/pins';
import { FieldError, LockReason } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { Marked } from '../common/Marked';
import { RowCard } from '../common/Rows';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { END_NAMES, EndMark, ROUTE_ENDS } from '../ride/RouteLines';
import { RouteMap } from '../ride/RouteMap';
import { startingFrom, type TripValues } from './tripValues';

const PROMPTS: Record<RouteEnd, string> = { pickup: 'Where from?', destination: 'Where to?' };

interface EndRowProps {
  end: RouteEnd;
  locked: boolean;
  problem?: string | null;
  children: ReactNode;
  onPress(): void;
}

function EndRow({ end, locked, problem, children, onPress }: EndRowProps): ReactNode {
  const { field, fieldState } = useController<TripValues, RouteEnd>({ name: end });
  const shown = field.value?.label ?? PROMPTS[end];
  return (
    <Marked isWrong={fieldState.invalid} style={styles.end}>
      <View style={layout.tightRow}>
        <Touchable
          aria-label={`${END_NAMES[end]}: ${shown}`}
          disabled={locked}
          onPress={onPress}
          style={[layout.row, layout.fill]}
        >
          <EndMark end={end} />
          <View style={layout.fill}>
            <Text variant="small" color="textMuted">
              {END_NAMES[end]}
            </Text>
            <Text color={field.value && !locked ? 'text' : 'textSoft'} numberOfLines={2}>
              {shown}
            </Text>
          </View>
        </Touchable>
        {!locked && <View style={styles.accessory}>{children}</View>}
      </View>
      <FieldError message={problem ?? fieldState.error?.message} />
    </Marked>
  );
}

/** The map and the two places, for a form that holds `TripValues`. */
export function RouteFields({ lock }: { lock?: string }): ReactNode {
  const navigation = useStack();
  const device = useDevice();
  const { name: returnTo, params } = useRoute<RouteProp<StackRoutes, PlaceRequest['returnTo']>>();
  const { setValue, getValues, trigger } = useFormContext<TripValues>();
  const [pickup, destination] = useWatch<TripValues, typeof ROUTE_ENDS>({ name: ROUTE_ENDS });

  function change(values: Partial<TripValues>): void {
    for (const [name, value] of Object.entries(values))
      setValue(name as keyof TripValues, value, { shouldDirty: true });
    void trigger(ROUTE_ENDS.filter((chosen) => getValues(chosen)));
  }
  const setPlace = (end: RouteEnd, place: Place): void =>
    change(end === 'pickup' ? startingFrom(place, getValues(), device) : { destination: place });
  const swap = (): void =>
    change({ ...startingFrom(destination, getValues(), device), destination: pickup });

  const picked = params?.picked;
  const takePicked = useEffectEvent(setPlace);
  useLayoutEffect(() => picked && takePicked(picked.end, picked.place), [picked]);

  // A search only uses the position. A ride shows it to others, so it is confirmed and named first.
  const locator = useLocator('Type your pickup instead.', (located) =>
    returnTo === 'Search'
      ? setPlace('pickup', placeAt(located))
      : navigation.navigate('MapPicker', { end: 'pickup', returnTo, located }),
  );

  function pick(end: RouteEnd, current: Place | null, otherEnd: Place | null): void {
    navigation.navigate('PlacePicker', { end, current, near: otherEnd ?? current, returnTo });
  }

  const locked = lock !== undefined;
  return (
    <>
      <RouteMap pickup={pickup} destination={destination} />
      <RowCard>
        <EndRow
          end="pickup"
          locked={locked}
          problem={locator.problem}
          onPress={() => pick('pickup', pickup, destination)}
        >
          <IconButton
            icon="crosshairs-gps"
            label="Use my location"
            color="accent"
            busy={locator.isLocating}
            onPress={locator.locate}
          />
        </EndRow>
        <EndRow
          end="destination"
          locked={locked}
          onPress={() => pick('destination', destination, pickup)}
        >
          <IconButton
            icon="swap-vertical"
            label="Swap pickup and destination"
            color="accent"
            onPress={swap}
          />
        </EndRow>
      </RowCard>
      <LockReason reason={lock} />
    </>
  );
}

const styles = StyleSheet.create({
  end: { paddingVertical: space.xs },
  accessory: { marginRight: -space.md },
});
