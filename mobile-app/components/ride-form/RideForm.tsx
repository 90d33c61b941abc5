import { departureProblem, type PlanLocks, type Ride } from '@seatfolk/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { FormProvider, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { layout } from '../../design-system/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useStack } from '../../navigation/routes';
import { Button } from '../common/Button';
import { DiscardGuard } from '../common/DiscardGuard';
import { Failure } from '../common/Notice';
import { OfflineReason } from '../common/OfflineBanner';
import { ActionBar, Body } from '../common/Screen';
import { OverlapNotice } from '../ride/RideNotices';
import { DepartureField } from './DepartureField';
import { NoteField, OptionFields } from './OptionFields';
import { RouteFields } from './RouteFields';
import { SeatFields, SeatsToShare } from './SeatFields';
import type { CheckedRide, RideFormState, RideValues } from './useRideForm';

function Departure({ lock }: { lock?: string }): ReactNode {
  const { control, trigger } = useFormContext<RideValues>();
  const [rideId, departAt] = useWatch({ control, name: ['id', 'departAt'] });
  // A time that was fine can come too close while the form stays open.
  const problem = departureProblem(departAt, useNow());
  useEffect(() => void (problem && trigger('departAt')), [problem, trigger]);
  return (
    <>
      <DepartureField name="departAt" lock={lock} />
      <OverlapNotice rideId={rideId} departAt={departAt} />
    </>
  );
}

/** The scrolling fields. An error that would be out of sight is brought into view. */
function Fields({ children }: { children: ReactNode }): ReactNode {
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

interface Props {
  form: RideFormState;
  editing?: Ride;
  locks?: PlanLocks;
  busy: boolean;
  onSubmit(ride: CheckedRide): void;
}

function SubmitBar({ form, editing, busy, onSubmit }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { errors } = useFormState();
  return (
    <ActionBar>
      <Failure error={errors.root?.message} />
      <OfflineReason deed={editing ? 'save changes' : 'create a ride'} />
      <View style={layout.tightRow}>
        <SeatsToShare editing={editing} />
        <Button
          label={editing ? 'Save changes' : 'Create ride'}
          busy={busy}
          disabled={!isOnline}
          onPress={form.handleSubmit((ride) => onSubmit(ride))}
          style={styles.submit}
        />
      </View>
    </ActionBar>
  );
}

/** The form of both Create Ride and Edit Ride. */
export function RideForm(props: Props): ReactNode {
  const { form, editing, locks = {} } = props;
  return (
    <FormProvider {...form}>
      <Fields>
        <RouteFields lock={locks.pickup} />
        <Departure lock={locks.departAt} />
        <SeatFields editing={editing} lock={locks.carSize} />
        <OptionFields locks={locks} />
        <NoteField />
      </Fields>
      <SubmitBar {...props} />
      <DiscardGuard />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ submit: { minWidth: 142 } });
