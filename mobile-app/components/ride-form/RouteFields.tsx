import { useRoute, type RouteProp } from '@react-navigation/native';
import type { Place } from '@seatfolk/core';
import { useCallback, useDeferredValue, useEffect, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { usePlaceService } from '../../context/DeviceContext';
import { layout } from '../../design-system/layout';
import { space } from '../../design-system/tokens';
import { useLocator } from '../../hooks/useLocation';
import {
  useStack,
  type PlaceRequest,
  type RouteEnd,
  type StackRoutes,
} from '../../navigation/routes';
import { pinAt } from '../../utils/pins';
import { FieldError, LockReason } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { RowCard } from '../common/Rows';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { END_NAMES, EndMark, ROUTE_ENDS } from '../ride/RouteLines';
import { RouteMap } from '../ride/RouteMap';

export type RouteValues = Record<RouteEnd, Place | null>;

const SETTLE_MS = 300;
const PROMPTS: Record<RouteEnd, string> = { pickup: 'Where from?', destination: 'Where to?' };

interface EndRowProps {
  end: RouteEnd;
  locked: boolean;
  problem?: string | null;
  children?: ReactNode;
  onPress(): void;
}

function EndRow({ end, locked, problem, children, onPress }: EndRowProps): ReactNode {
  const { field, fieldState } = useController<RouteValues, RouteEnd>({ name: end });
  const shown = field.value?.label ?? PROMPTS[end];
  return (
    <View style={styles.end}>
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
        <View style={styles.accessory}>{children}</View>
      </View>
      <FieldError message={(field.value ? null : problem) ?? fieldState.error?.message} />
    </View>
  );
}

/** The map and the two places, for any form that has a `pickup` and a `destination`. */
export function RouteFields({ lock }: { lock?: string }): ReactNode {
  const navigation = useStack();
  const screen = useRoute<RouteProp<StackRoutes, PlaceRequest['returnTo']>>();
  const placeService = usePlaceService();
  const { setValue, getValues, trigger } = useFormContext<RouteValues>();
  const [pickup, destination] = useWatch<RouteValues, typeof ROUTE_ENDS>({ name: ROUTE_ENDS });

  const setPlace = useCallback(
    (end: RouteEnd, place: Place) => {
      setValue(end, place, { shouldDirty: true });
      void trigger(ROUTE_ENDS.filter((chosen) => getValues(chosen)));
    },
    [setValue, getValues, trigger],
  );
  const picked = useDeferredValue(screen.params?.picked);
  useEffect(() => picked && setPlace(picked.end, picked.place), [picked, setPlace]);

  // Once the form has settled. A failure shows itself at the first keystroke.
  useEffect(() => {
    const timer = setTimeout(() => placeService.prepare().catch(() => {}), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [placeService]);

  const locator = useLocator('Type your pickup instead.', async (point) =>
    setPlace('pickup', await pinAt(point, placeService)),
  );

  function pick(end: RouteEnd, current: Place | null, otherEnd: Place | null): void {
    navigation.navigate('PlacePicker', {
      end,
      current,
      near: otherEnd ?? current,
      returnTo: screen.name,
    });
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
          {!locked && (
            <IconButton
              icon="crosshairs-gps"
              label="Use my location"
              color="accent"
              busy={locator.isLocating}
              onPress={locator.locate}
            />
          )}
        </EndRow>
        <EndRow
          end="destination"
          locked={locked}
          onPress={() => pick('destination', destination, pickup)}
        />
      </RowCard>
      <LockReason reason={lock} />
    </>
  );
}

const styles = StyleSheet.create({
  end: { paddingVertical: space.xs },
  accessory: { marginRight: -space.md },
});
