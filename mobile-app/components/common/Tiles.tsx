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
}

interface Props<Value> {
  label: string;
  options: TileOption<Value>[];
  value: Value | undefined;
  /** Lays the tiles out as a grid. Without it they are square, and wrap when they must. */
  columns?: number;
  onChange(value: NoInfer<Value>): void;
}

/** One choice among a few. */
export function Tiles<Value extends string | number>({
  label,
  options,
  value,
  columns,
  onChange,
}: Props<Value>): ReactNode {
  const width: DimensionValue = columns ? `${100 / columns}%` : SQUARE;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.spoken ?? option.label}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.cell, { width }]}
          >
            <Text
              centred
              variant={columns ? 'strong' : 'heading'}
              color={option.disabled && !isChosen ? 'textDisabled' : 'text'}
              style={[
                styles.tile,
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

const SQUARE = 58;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    overflow: 'hidden',
    paddingVertical: 13,
  },
  chosen: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  disabled: { borderColor: colors.hairline },
  unfit: { borderColor: colors.yellow },
});
