import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../design-system/layout';
import { colors, radius, space } from '../../design-system/tokens';
import { useTripTime } from '../../hooks/useTripTime';
import { FieldError, Hint, LockReason } from '../common/Field';
import { Icon } from '../common/Icon';
import { Marked } from '../common/Marked';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DaySheet } from './DaySheet';
import { TimeSheet } from './TimeSheet';
import type { TripValues } from './tripValues';

/** The day and time buttons, on the pickup's clocks, for a form that holds `TripValues`. */
export function DepartureField({ lock }: { lock?: string }): ReactNode {
  const { setValue } = useFormContext<TripValues>();
  const { field, fieldState } = useController<TripValues, 'departAt'>({ name: 'departAt' });
  const timeZone = useWatch<TripValues, 'timeZone'>({ name: 'timeZone' });
  const { day, clock, zone } = useTripTime(field.value, timeZone);
  const [open, setOpen] = useState<'Date' | 'Time' | null>(null);
  const OpenSheet = open === 'Date' ? DaySheet : TimeSheet;

  const parts = [
    { part: 'Date', icon: 'calendar-blank-outline', shown: day },
    { part: 'Time', icon: 'clock-outline', shown: clock },
  ] as const;

  function choose(time: string): void {
    setValue('isTimeChosen', true);
    setValue('departAt', time, { shouldDirty: true, shouldValidate: true });
    setOpen(null);
  }

  return (
    <Marked isWrong={fieldState.invalid} style={layout.tightStack}>
      <View style={layout.tightRow}>
        {parts.map(({ part, icon, shown }) => (
          <Touchable
            key={part}
            aria-label={`${part}: ${shown}`}
            disabled={lock !== undefined}
            onPress={() => setOpen(part)}
            style={[
              layout.tightRow,
              styles.part,
              fieldState.invalid && styles.wrong,
              lock !== undefined && styles.locked,
            ]}
          >
            <Icon name={icon} />
            <Text color={lock ? 'textSoft' : 'text'} style={layout.shrink}>
              {shown}
            </Text>
          </Touchable>
        ))}
      </View>
      {zone && <Hint>{`In the pickup’s time zone, ${zone}, not your phone’s.`}</Hint>}
      <FieldError message={fieldState.error?.message} />
      <LockReason reason={lock} />
      {open && (
        <OpenSheet
          departAt={field.value}
          timeZone={timeZone}
          onChoose={choose}
          onClose={() => setOpen(null)}
        />
      )}
    </Marked>
  );
}

const styles = StyleSheet.create({
  part: {
    flex: 1,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    paddingHorizontal: space.md,
  },
  wrong: { borderColor: colors.red },
  locked: { borderColor: colors.hairline },
});
