import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsFrozen } from '../../context/FreezeContext';
import { TOUCH_TARGET } from '../../design-system/tokens';
import { shieldSpotOf } from './TapShield';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

// A phone's default. react-native-web would wait 50 ms, and React Native's types lack the name.
const PRESSED_AT_ONCE = { delayPressIn: 0 };

/** A button of any shape: large enough for a thumb, dimmed while pressed, and safe to tap twice. */
export function Touchable({ style, disabled, onPress, ...props }: Props): ReactNode {
  const isFrozen = useIsFrozen();
  return (
    <Pressable
      role="button"
      {...PRESSED_AT_ONCE}
      disabled={disabled || isFrozen}
      onPress={(event) => {
        shieldSpotOf(event);
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
