import { useTransition, type ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../design-system/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../common/Button';
import { DiscardGuard } from '../common/DiscardGuard';
import { Failure } from '../common/Callout';
import { OfflineReason } from '../common/OfflineBanner';
import { ActionBar } from '../common/Screen';
import { RideFields, type RideFieldsProps } from './RideFields';
import { SeatsToShare } from './SeatFields';
import type { CheckedRide, RideFormState } from './useRideForm';

interface Props extends RideFieldsProps {
  form: RideFormState;
  busy: boolean;
  onSubmit(ride: CheckedRide): void;
}

function SubmitBar({ form, editing, busy, onSubmit }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { errors } = useFormState();
  const [isChecking, startChecking] = useTransition();

  async function checkAndSubmit(): Promise<void> {
    // The spinner is drawn first, because checking redraws every field.
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
    await form.handleSubmit((ride) => onSubmit(ride))();
  }

  return (
    <ActionBar>
      <Failure error={errors.root?.message} />
      <OfflineReason deed={editing ? 'save changes' : 'create a ride'} />
      <View style={layout.tightRow}>
        <SeatsToShare editing={editing} />
        <Button
          label={editing ? 'Save changes' : 'Create ride'}
          busy={busy || isChecking}
          disabled={!isOnline}
          onPress={() => startChecking(checkAndSubmit)}
          style={styles.submit}
        />
      </View>
    </ActionBar>
  );
}

/** The form of both Create Ride and Edit Ride. */
export function RideForm(props: Props): ReactNode {
  return (
    <FormProvider {...props.form}>
      <RideFields editing={props.editing} locks={props.locks} />
      <SubmitBar {...props} />
      <DiscardGuard />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ submit: { minWidth: 142 } });
