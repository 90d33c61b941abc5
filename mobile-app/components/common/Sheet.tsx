import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsFrozen } from '../../context/FreezeContext';
import { layout } from '../../design-system/layout';
import { colors, radius, space } from '../../design-system/tokens';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Text } from './Text';
import { Touchable } from './Touchable';

const IsInSeries = createContext(false);

interface SeriesProps {
  title: string;
  children: ReactNode;
  onClose(): void;
}

/** One window for sheets that follow each other: iOS drops one that opens while another closes. */
export function SheetSeries({ title, children, onClose }: SeriesProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const isFrozen = useIsFrozen();
  const isFocused = useIsFocused();
  const isInSeries = useContext(IsInSeries);
  useEffect(() => Keyboard.dismiss(), []);
  if (isInSeries) return children;
  if (!isFocused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => isFrozen || onClose()}
    >
      <Layer style={styles.scrim}>
        <Touchable
          aria-hidden
          role="none"
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: top + space.xl }]}
        />
        <IsInSeries value>{children}</IsInSeries>
      </Layer>
    </Modal>
  );
}

interface Props extends SeriesProps {
  /** Stands in the place of the plain title. */
  heading?: ReactNode;
  /** Stays in view while the content scrolls. */
  buttons?: ReactNode;
}

/** A panel over the bottom of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, heading, children, buttons, onClose }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <SheetSeries title={title} onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom: bottom + space.base }]}>
        <View style={styles.header}>
          <View style={[layout.fill, styles.heading]}>
            {heading ?? (
              <Text role="heading" variant="heading" numberOfLines={4}>
                {title}
              </Text>
            )}
          </View>
          <IconButton icon="close" label="Close" color="textMuted" onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={[layout.stack, layout.gutters]}
        >
          {children}
        </ScrollView>
        {buttons !== undefined && <View style={styles.buttons}>{buttons}</View>}
      </View>
    </SheetSeries>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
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
  heading: { paddingVertical: space.sm },
  scroller: { flexGrow: 0 },
  buttons: { gap: space.sm, paddingHorizontal: space.base, paddingTop: space.base },
});
