import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { colors, fontFamily, radius, space } from '../../design-system/tokens';
import type { IconName } from './Icon';

const KINDS = {
  primary: { buttonColor: colors.accentFill, textColor: colors.text },
  secondary: { buttonColor: colors.chip, textColor: colors.text },
  danger: { buttonColor: colors.chip, textColor: colors.red },
  quiet: { textColor: colors.accent },
};

export interface ButtonProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const Spinner = ({ color }: { color: string }): ReactNode => (
  <ActivityIndicator aria-hidden color={color} />
);

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  disabled,
  style,
  onPress,
}: ButtonProps): ReactNode {
  return (
    <PaperButton
      {...KINDS[kind]}
      mode={kind === 'quiet' ? 'text' : 'contained'}
      icon={busy ? Spinner : icon}
      disabled={disabled}
      accessibilityLabel={label}
      onPress={() => !busy && onPress()}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, !icon && !busy && styles.labelAlone]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.control },
  content: { minHeight: 52 },
  label: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 22 },
  labelAlone: { marginHorizontal: space.md },
});
