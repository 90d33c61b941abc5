import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../design-system/tokens';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

// A phone's default. react-native-web would wait 50 ms, and React Native's types lack the name.
const PRESSED_AT_ONCE = { delayPressIn: 0 };

/** A button of any shape: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...PRESSED_AT_ONCE}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
