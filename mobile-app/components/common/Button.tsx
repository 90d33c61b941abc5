import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsFrozen } from '../../context/FreezeContext';
import { colors, radius, space } from '../../design-system/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = { primary: 'text', secondary: 'text', danger: 'red', quiet: 'accent' } as const;

export interface ButtonProps {
  label: string;
  kind?: keyof typeof INKS;
  icon?: IconName;
  iconColor?: keyof typeof colors;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  iconColor,
  busy,
  disabled,
  style,
  onPress,
}: ButtonProps): ReactNode {
  const isOff = (useIsFrozen() || disabled) && !busy;
  const ink = isOff ? 'textMuted' : INKS[kind];
  const ground = kind === 'primary' && !isOff ? styles.filled : kind !== 'quiet' && styles.plain;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, ground, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={colors[iconColor ?? ink]} />
      )}
      <Text centred variant="button" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    borderRadius: radius.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  filled: { backgroundColor: colors.accentFill },
  plain: { backgroundColor: colors.chip },
  label: { flexShrink: 1 },
});
