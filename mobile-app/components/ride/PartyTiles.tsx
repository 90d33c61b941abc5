import { PARTY_SIZES } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { plural } from '../../utils/format';
import { Field } from '../common/Field';
import { Tiles } from '../common/Tiles';

interface Props {
  label?: string;
  hint?: string;
  value: number;
  /** How many tiles there are, and how many of them can be chosen. */
  shown: number;
  available: number;
  onChange(size: number): void;
}

export function PartyTiles({
  label = 'Your party, with you',
  hint,
  value,
  shown,
  available,
  onChange,
}: Props): ReactNode {
  const options = PARTY_SIZES.slice(0, Math.max(shown, value)).map((size) => ({
    value: size,
    label: String(size),
    spoken: plural(size, 'seat'),
    disabled: size > available,
  }));
  return (
    <Field label={label} hint={hint}>
      <Tiles label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
