import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../design-system/layout';
import { colors, radius, space } from '../../design-system/tokens';
import { AfterFirstFrame } from './AfterFirstFrame';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  children: ReactNode;
  /** Stays in view while the content scrolls. */
  buttons?: ReactNode;
  onClose(): void;
}

/** A panel over the bottom of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, children, buttons, onClose }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: top + space.xl }]}
        />
        <View style={[styles.sheet, { paddingBottom: bottom + space.base }]}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="textMuted" onPress={onClose} />
          </View>
          <AfterFirstFrame>
            <ScrollView
              style={styles.scroller}
              contentContainerStyle={[layout.stack, layout.gutters]}
            >
              {children}
            </ScrollView>
            {buttons !== undefined && <View style={styles.buttons}>{buttons}</View>}
          </AfterFirstFrame>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.base,
    paddingRight: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  scroller: { flexGrow: 0 },
  buttons: { gap: space.sm, paddingHorizontal: space.base, paddingTop: space.base },
});
