import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, typography } from '../../design-system/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof typeof colors;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centred,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      style={[styles.english, styles[variant], inks[color], centred && styles.centred, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // A sentence that starts with an Urdu name is still an English one.
  english: { writingDirection: 'ltr' },
  centred: { textAlign: 'center' },
});
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
