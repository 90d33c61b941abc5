import { departureProblem, type PlanLocks, type Ride } from '@seatfolk/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useStack } from '../../navigation/routes';
import { FormBody } from '../common/Form';
import { OverlapWarning } from '../ride/RideWarnings';
import { DepartureField } from './DepartureField';
import { FareField, NoteField, OptionFields } from './OptionFields';
import { RouteFields } from './RouteFields';
import { SeatFields } from './SeatFields';
import type { RideValues } from './useRideForm';

function Departure({ lock }: { lock?: string }): ReactNode {
  const { control, trigger, getFieldState } = useFormContext<RideValues>();
  const [rideId, departAt] = useWatch({ control, name: ['id', 'departAt'] });
  // A time that was fine can come too close while the form stays open.
  const problem = departureProblem(departAt, useNow());
  useEffect(() => {
    if (problem || getFieldState('departAt').invalid) void trigger('departAt');
  }, [problem, trigger, getFieldState]);
  return (
    <>
      <DepartureField lock={lock} />
      <OverlapWarning departAt={departAt} besides={[rideId]} />
    </>
  );
}

export interface RideFieldsProps {
  editing?: Ride;
  locks?: PlanLocks;
}

export function RideFields({ editing, locks = {} }: RideFieldsProps): ReactNode {
  const navigation = useStack();
  const body = useRef<ScrollView>(null);
  // iOS leaves a multiline field under the keyboard, and the only fields to type in are the last.
  useEffect(() => {
    const listener = Keyboard.addListener(
      'keyboardDidShow',
      () => navigation.isFocused() && body.current?.scrollToEnd(),
    );
    return () => listener.remove();
  }, [navigation]);

  return (
    <FormBody ref={body}>
      <RouteFields lock={locks.pickup} />
      <Departure lock={locks.departAt} />
      <SeatFields editing={editing} lock={locks.carSize} />
      <OptionFields locks={locks} />
      <FareField lock={locks.fare} />
      <NoteField />
    </FormBody>
  );
}
