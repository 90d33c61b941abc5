import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../design-system/layout';
import { colors, radius, space } from '../../design-system/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BELOW_HEADER = 68;

export interface ToastContent {
  title?: string;
  message: string;
  onPress?(): void;
}

// Not Paper's Snackbar: that one swallows the taps meant for what is under it.
export function Toast({
  title,
  message,
  onPress,
  onDismiss,
}: ToastContent & { onDismiss(): void }): ReactNode {
  const top = useSafeAreaInsets().top + BELOW_HEADER;
  if (!onPress) {
    return (
      <View role="alert" style={[styles.place, styles.untouchable, { top }]}>
        <Text centred color="textOnLight" numberOfLines={4} style={[styles.ground, styles.words]}>
          {message}
        </Text>
      </View>
    );
  }
  return (
    <View role="alert" style={[styles.place, styles.ground, styles.tappable, { top }]}>
      <Touchable
        style={[layout.fill, styles.words]}
        onPress={() => {
          onDismiss();
          onPress();
        }}
      >
        <Text variant="strong" color="textOnLight">
          {title}
        </Text>
        <Text variant="small" color="textOnLight" numberOfLines={3}>
          {message}
        </Text>
      </Touchable>
      <IconButton icon="close" label="Dismiss" color="textOnLight" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Near the top, where it hides no main button and no keyboard hides it.
  place: { position: 'absolute', left: space.base, right: space.base, alignItems: 'center' },
  untouchable: { pointerEvents: 'none' },
  tappable: { flexDirection: 'row' },
  ground: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  words: { paddingHorizontal: space.base, paddingVertical: space.md },
});
