import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { layout } from '../../design-system/layout';
import { colors, radius, space } from '../../design-system/tokens';
import { formatClock, formatDate } from '../../utils/format';
import { FieldError, LockReason } from '../common/Field';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DateSheet, TimeSheet } from './DepartureSheets';

/** The date and time buttons for a form field that holds an ISO time. */
export function DepartureField({ name, lock }: { name: string; lock?: string }): ReactNode {
  const { uses24HourClock } = useDevice();
  const { setValue } = useFormContext();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const [open, setOpen] = useState<'Date' | 'Time' | null>(null);
  const OpenSheet = open === 'Date' ? DateSheet : TimeSheet;

  const parts = [
    { part: 'Date', icon: 'calendar-blank-outline', shown: formatDate(field.value) },
    { part: 'Time', icon: 'clock-outline', shown: formatClock(field.value, uses24HourClock) },
  ] as const;

  function choose(time: string): void {
    setValue(name, time, { shouldDirty: true, shouldValidate: true });
    setOpen(null);
  }

  return (
    <View style={layout.tightStack}>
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
      <FieldError message={fieldState.error?.message} />
      <LockReason reason={lock} />
      {open && (
        <OpenSheet value={new Date(field.value)} onChoose={choose} onClose={() => setOpen(null)} />
      )}
    </View>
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
