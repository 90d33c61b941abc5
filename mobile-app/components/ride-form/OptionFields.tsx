import {
  codePointCount,
  currencySign,
  LIMITS,
  mayRideGirlsOnly,
  type PlanLocks,
} from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useActor } from '../../context/SessionContext';
import { Hint, LockReason } from '../common/Field';
import { RowCard, SwitchRow } from '../common/Rows';
import { Text } from '../common/Text';
import { FormTextField } from '../common/TextField';
import { WomenOnlyWarning } from '../ride/RideWarnings';
import type { RideValues } from './useRideForm';

export function OptionFields({ locks }: { locks: PlanLocks }): ReactNode {
  const { profile } = useActor();
  const { control, setValue } = useFormContext<RideValues>();
  const [needsDriver, girlsOnly, partySize] = useWatch({
    control,
    name: ['needsDriver', 'girlsOnly', 'partySize'],
  });
  return (
    <>
      <RowCard>
        <SwitchRow
          icon="steering"
          title="Needs a driver"
          detail={locks.needsDriver ?? 'Turn this off if you will book a cab yourself'}
          disabled={locks.needsDriver !== undefined}
          value={needsDriver}
          onChange={(value) => setValue('needsDriver', value, { shouldDirty: true })}
        />
        {mayRideGirlsOnly(profile) && (
          <SwitchRow
            icon="human-female"
            tone="pink"
            title="Girls only"
            detail={locks.girlsOnly ?? 'The driver may be of any gender'}
            disabled={locks.girlsOnly !== undefined}
            value={girlsOnly}
            onChange={(value) => setValue('girlsOnly', value, { shouldDirty: true })}
          />
        )}
      </RowCard>
      {girlsOnly && (
        <Hint>
          Only women can join, and drivers of any gender see a ride that needs one. Both are
          self-declared, so nobody gets a passenger’s number until you confirm them.
        </Hint>
      )}
      <WomenOnlyWarning girlsOnly={girlsOnly} partySize={partySize} />
    </>
  );
}

export function FareField({ lock }: { lock?: string }): ReactNode {
  const currency = useWatch<RideValues, 'currency'>({ name: 'currency' });
  if (!currency) return null;
  return (
    <>
      <FormTextField
        name="fare.amount"
        label="Fare (optional)"
        placeholder={currencySign(currency)}
        hint={`Your estimate for the whole cab, in ${currency}. You settle it among yourselves.`}
        inputMode="numeric"
        disabled={lock !== undefined}
      />
      <LockReason reason={lock} />
    </>
  );
}

export function NoteField(): ReactNode {
  const length = codePointCount(useWatch<RideValues, 'note'>({ name: 'note' }).trim());
  return (
    <View>
      <FormTextField
        name="note"
        label="Note (optional)"
        placeholder="Luggage, or where to meet"
        multiline
      />
      <Text
        variant="small"
        color={length > LIMITS.noteLength ? 'red' : 'textMuted'}
        style={styles.counter}
      >
        {length}/{LIMITS.noteLength}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', top: 0, right: 0 },
});
