import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../design-system/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../common/Button';
import { DiscardGuard } from '../common/DiscardGuard';
import { FormBar } from '../common/Form';
import { OfflineReason } from '../common/OfflineBanner';
import { RideFields, type RideFieldsProps } from './RideFields';
import { SeatsToShare } from './SeatFields';
import type { RideFormState } from './useRideForm';

interface Props extends RideFieldsProps {
  form: RideFormState;
  busy: boolean;
  onSubmit(): void;
}

/** The form of both Create Ride and Edit Ride. */
export function RideForm({ form, editing, locks, busy, onSubmit }: Props): ReactNode {
  const isOnline = useIsOnline();
  return (
    <FormProvider {...form}>
      <RideFields editing={editing} locks={locks} />
      <FormBar>
        <OfflineReason deed={editing ? 'save changes' : 'create a ride'} />
        <View style={layout.tightRow}>
          <SeatsToShare editing={editing} />
          <Button
            label={editing ? 'Save changes' : 'Create ride'}
            busy={busy}
            disabled={!isOnline}
            onPress={onSubmit}
            style={styles.submit}
          />
        </View>
      </FormBar>
      <DiscardGuard />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ submit: { minWidth: 142 } });
