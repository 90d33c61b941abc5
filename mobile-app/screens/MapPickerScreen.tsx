import { yupResolver } from '@hookform/resolvers/yup';
import { placeLabel, type Place, type Point } from '@seatfolk/core';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { Button } from '../components/common/Button';
import { ActionBar, InnerScreen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { FormTextField } from '../components/common/TextField';
import { useDevice, usePlaceService } from '../context/DeviceContext';
import { colors } from '../design-system/tokens';
import { usePlaceChoice } from '../hooks/usePlaceChoice';
import type { ScreenProps } from '../navigation/routes';
import { regionAround } from '../utils/mapRegion';
import { pinAt } from '../utils/pins';

const resolver = yupResolver(object({ label: placeLabel }));

export function MapPickerScreen({ route }: ScreenProps<'MapPicker'>): ReactNode {
  const { end, near, current, located } = route.params;
  const device = useDevice();
  const placeService = usePlaceService();
  const pick = usePlaceChoice(route.params);
  const [pin, setPin] = useState<Place | null>(located ? null : current);
  // A name that the person typed stays when the pin moves; one that we suggested follows it.
  const form = useForm({
    resolver,
    values: { label: pin?.label ?? '' },
    resetOptions: { keepDirtyValues: true },
  });

  const dropPin = useCallback(
    (point: Point) => void pinAt(point, placeService).then(setPin),
    [placeService],
  );
  useEffect(() => located && dropPin(located), [located, dropPin]);

  return (
    <InnerScreen title="Choose on map">
      <View style={styles.map}>
        <device.Map
          region={regionAround([located ?? current ?? near], device.region)}
          route={{ pickup: null, destination: null, [end]: pin }}
          onPress={dropPin}
        />
      </View>
      <ActionBar>
        {pin ? (
          <FormProvider {...form}>
            <FormTextField
              name="label"
              label="Name of this spot"
              hint={
                form.formState.dirtyFields.label
                  ? undefined
                  : 'Others see this name. Add a gate or landmark if it helps.'
              }
            />
          </FormProvider>
        ) : (
          <Text centred color="textSoft">
            Tap the map to place your {end}.
          </Text>
        )}
        <Button
          label={`Use as ${end}`}
          disabled={!pin}
          onPress={form.handleSubmit(({ label }) => pin && pick({ ...pin, label }))}
        />
      </ActionBar>
    </InnerScreen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, backgroundColor: colors.mapLand } });
