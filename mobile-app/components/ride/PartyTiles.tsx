import { PARTY_SIZES, plural } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { space, TOUCH_TARGET } from '../../design-system/tokens';
import { Field } from '../common/Field';
import { Tiles } from '../common/Tiles';

/** With fewer, the tiles would stretch into bars. */
const FEWEST_COLUMNS = 4;

interface Props {
  value: number | null;
  /** How many tiles there are, and how many of them can be chosen. */
  shown: number;
  available: number;
  onChange(size: number): void;
}

export function PartyTiles({ value, shown, available, onChange }: Props): ReactNode {
  const label = 'How many of you?';
  const options = PARTY_SIZES.slice(0, Math.max(shown, value ?? 0)).map((size) => ({
    value: size,
    label: String(size),
    spoken: plural(size, 'seat'),
    disabled: size > available,
  }));
  const room = useWindowDimensions().width - 2 * space.base;
  const perRow =
    options.length * TOUCH_TARGET <= room ? options.length : Math.ceil(options.length / 2);
  return (
    <Field label={label}>
      <Tiles
        label={label}
        columns={Math.max(perRow, FEWEST_COLUMNS)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
