import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../design-system/layout';
import { space, type Tone } from '../../design-system/tokens';
import { TintedIcon, type IconName } from './Icon';
import { Text } from './Text';

export interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says why. */
export function StateMessage({
  icon,
  tone,
  title,
  message,
  children,
}: StateMessageProps): ReactNode {
  return (
    <View style={[layout.centred, styles.message]}>
      <TintedIcon name={icon} tone={tone} size={72} round />
      <Text centred role="heading" variant="heading" style={styles.spaced}>
        {title}
      </Text>
      <Text centred color="textSoft">
        {message}
      </Text>
      {children !== undefined && (
        <View style={[layout.tightStack, styles.spaced, styles.buttons]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, gap: space.xs, padding: space.base },
  spaced: { marginTop: space.md },
  buttons: { minWidth: 220 },
});
