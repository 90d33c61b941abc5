import { departureProblem, type PlanLocks, type Ride } from '@seatfolk/core';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useStack } from '../../navigation/routes';
import { Body } from '../common/Screen';
import { OverlapWarning } from '../ride/RideWarnings';
import { DepartureField } from './DepartureField';
import { NoteField, OptionFields } from './OptionFields';
import { RouteFields } from './RouteFields';
import { SeatFields } from './SeatFields';
import type { RideValues } from './useRideForm';

function Departure({ lock }: { lock?: string }): ReactNode {
  const { control, trigger } = useFormContext<RideValues>();
  const [rideId, departAt] = useWatch({ control, name: ['id', 'departAt'] });
  // A time that was fine can come too close while the form stays open.
  const problem = departureProblem(departAt, useNow());
  useEffect(() => void (problem && trigger('departAt')), [problem, trigger]);
  return (
    <>
      <DepartureField name="departAt" lock={lock} />
      <OverlapWarning rideId={rideId} departAt={departAt} />
    </>
  );
}

/** Scrolls to an error, or to the note, when it would be out of sight. */
function FormBody({ children }: { children: ReactNode }): ReactNode {
  const body = useRef<ScrollView>(null);
  const { errors, submitCount } = useFormState<RideValues>();
  const isWrongAtTop = Boolean(errors.pickup ?? errors.destination ?? errors.departAt);
  const isWrongAtEnd = errors.note !== undefined;
  useEffect(() => {
    if (submitCount === 0) return;
    if (isWrongAtTop) body.current?.scrollTo({ y: 0 });
    else if (isWrongAtEnd) body.current?.scrollToEnd();
  }, [submitCount, isWrongAtTop, isWrongAtEnd]);
  // iOS leaves a multiline field under the keyboard, and the note is the only one to type in.
  const navigation = useStack();
  useEffect(() => {
    const listener = Keyboard.addListener(
      'keyboardDidShow',
      () => navigation.isFocused() && body.current?.scrollToEnd(),
    );
    return () => listener.remove();
  }, [navigation]);

  return <Body ref={body}>{children}</Body>;
}

export interface RideFieldsProps {
  editing?: Ride;
  locks?: PlanLocks;
}

export const RideFields = memo(function RideFields({
  editing,
  locks = {},
}: RideFieldsProps): ReactNode {
  return (
    <FormBody>
      <RouteFields lock={locks.pickup} />
      <Departure lock={locks.departAt} />
      <SeatFields editing={editing} lock={locks.carSize} />
      <OptionFields locks={locks} />
      <NoteField />
    </FormBody>
  );
});
