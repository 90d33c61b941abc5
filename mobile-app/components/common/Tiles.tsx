import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radius, space } from '../../design-system/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TileOption<Value> {
  value: Value;
  label: string;
  /** What a screen reader says, where the label alone is too little. */
  spoken?: string;
  disabled?: boolean;
  /** Stands out among the others, as today does among days. */
  isMarked?: boolean;
}

interface Props<Value> {
  label: string;
  options: TileOption<Value>[];
  value: Value | null | undefined;
  columns: number;
  /** The column of the first tile, from 0. */
  firstColumn?: number;
  onChange(value: NoInfer<Value>): void;
}

/** One choice among a few. */
export function Tiles<Value extends string | number>({
  label,
  options,
  value,
  columns,
  firstColumn = 0,
  onChange,
}: Props<Value>): ReactNode {
  // Rounded down, or the last column could wrap.
  const across = (count: number): DimensionValue => `${(Math.floor(1e4 / columns) * count) / 100}%`;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, position) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.spoken ?? option.label}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.cell,
              { width: across(1), marginLeft: across(position === 0 ? firstColumn : 0) },
            ]}
          >
            <Text
              centred
              variant="strong"
              color={option.disabled && !isChosen ? 'textDisabled' : 'text'}
              style={[
                styles.tile,
                option.isMarked && styles.marked,
                option.disabled && styles.disabled,
                isChosen && (option.disabled ? styles.unfit : styles.chosen),
              ]}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { minWidth: 0, padding: space.xs },
  tile: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    overflow: 'hidden',
    paddingVertical: 13,
  },
  marked: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  chosen: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  disabled: { borderColor: colors.hairline },
  unfit: { borderColor: colors.yellow },
});
