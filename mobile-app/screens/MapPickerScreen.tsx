import { yupResolver } from '@hookform/resolvers/yup';
import { placeLabel, type Point } from '@seatfolk/core';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { Button } from '../components/common/Button';
import { Callout } from '../components/common/Callout';
import { ActionBar, InnerScreen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { FormTextField } from '../components/common/TextField';
import { useDevice, usePlaceService } from '../context/DeviceContext';
import { colors } from '../design-system/tokens';
import { usePlaceChoice } from '../hooks/usePlaceChoice';
import type { ScreenProps } from '../navigation/routes';
import { formatDistance } from '../utils/format';
import { regionAround, regionOfPosition } from '../utils/mapRegion';
import { describe, isPin, isRough, pinAt } from '../utils/pins';

const resolver = yupResolver(object({ label: placeLabel }));

export function MapPickerScreen({ route }: ScreenProps<'MapPicker'>): ReactNode {
  const { end, returnTo, near, current, located, typed } = route.params;
  const device = useDevice();
  const placeService = usePlaceService();
  const pick = usePlaceChoice(route.params);
  const reopened = located ? null : current;
  const [point, setPoint] = useState<Point | null>(located ?? reopened ?? null);
  const form = useForm({ resolver, defaultValues: { label: typed || (reopened?.label ?? '') } });
  // A name of the person's own stays when the pin moves. One that came from the list follows it.
  const suggested = useRef(reopened && !isPin(reopened) ? reopened.label : '');

  async function suggestName(at: Point): Promise<void> {
    const { label, isTelling } = await describe(at, placeService);
    const isOurs = ['', suggested.current].includes(form.getValues('label'));
    const isMeetingPoint = end === 'pickup' && returnTo !== 'Search';
    suggested.current = isTelling || !isMeetingPoint ? label : '';
    if (isOurs)
      form.setValue('label', suggested.current, { shouldValidate: suggested.current !== '' });
  }

  const nameFirstPoint = useEffectEvent(
    () => void (point && !suggested.current && suggestName(point)),
  );
  useEffect(() => nameFirstPoint(), []);

  function movePin(to: Point): void {
    setPoint(to);
    void suggestName(to);
  }

  const confirm = form.handleSubmit(({ label }) => {
    if (point)
      pick(point === reopened && label === reopened.label ? reopened : pinAt(point, label));
  });

  return (
    <InnerScreen title="Choose on map">
      <View style={styles.map}>
        <device.Map
          region={
            located
              ? regionOfPosition(located)
              : regionAround([reopened ?? near ?? null], device.region)
          }
          route={{ pickup: null, destination: null, [end]: point }}
          onPress={movePin}
        />
      </View>
      <ActionBar>
        {point === located && isRough(located) && (
          <Callout
            tone="yellow"
            message={`Your position is rough: it may be ${formatDistance(located.accuracyMeters)} off. Tap the map at the right spot.`}
          />
        )}
        {point ? (
          <FormProvider {...form}>
            <FormTextField
              name="label"
              label="Name of this spot"
              placeholder="A gate or landmark"
              hint={
                returnTo === 'Search'
                  ? undefined
                  : 'Others see this name and spot. Tap the map to move it.'
              }
            />
          </FormProvider>
        ) : (
          <Text centred color="textSoft">
            Tap the map to place your {end}.
          </Text>
        )}
        <Button label={`Use as ${end}`} disabled={!point} onPress={confirm} />
      </ActionBar>
    </InnerScreen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, backgroundColor: colors.mapLand } });
