import { useContext, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionContext } from '../../context/SessionContext';
import { layout } from '../../design-system/layout';
import { colors, space, TOUCH_TARGET } from '../../design-system/tokens';
import { useStack } from '../../navigation/routes';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

/** A black page inside the safe area. */
export function ScreenFrame({
  children,
  aboveTabs,
}: {
  children: ReactNode;
  aboveTabs?: boolean;
}): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isSignedIn = useContext(SessionContext) !== null;
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: aboveTabs ? 0 : bottom }]}>
      {isSignedIn && <OfflineBanner />}
      {children}
    </View>
  );
}

interface ScreenProps {
  title: string;
  /** Buttons at the header's end. */
  actions?: ReactNode;
  children: ReactNode;
}

export function LargeTitle({ title, overline }: { title: string; overline?: string }): ReactNode {
  return (
    <View style={styles.largeHeader}>
      {overline !== undefined && (
        <Text variant="label" color="accent">
          {overline}
        </Text>
      )}
      <Text role="heading" variant="display">
        {title}
      </Text>
    </View>
  );
}

export function TabScreen({
  children,
  actions,
  ...heading
}: ScreenProps & { overline?: string }): ReactNode {
  return (
    <ScreenFrame aboveTabs>
      <View style={styles.tabHeader}>
        <LargeTitle {...heading} />
        {actions}
      </View>
      {children}
    </ScreenFrame>
  );
}

export function InnerScreen({ title, actions, children }: ScreenProps): ReactNode {
  const navigation = useStack();
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <View style={styles.side}>
          <IconButton icon="chevron-left" size={28} label="Back" onPress={navigation.goBack} />
        </View>
        <Text role="heading" variant="heading" numberOfLines={1} style={layout.shrink}>
          {title}
        </Text>
        <View style={[styles.side, styles.trailing]}>{actions}</View>
      </View>
      {children}
    </ScreenFrame>
  );
}

/** The part of a screen that scrolls. */
export function Body(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
      {...props}
    />
  );
}

/** The bar pinned under a screen's body. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.actionBar}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  largeHeader: {
    flexShrink: 1,
    paddingHorizontal: space.base,
    paddingTop: space.base,
    paddingBottom: space.md,
  },
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: space.xs,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 6,
  },
  side: { flex: 1, flexDirection: 'row', minWidth: TOUCH_TARGET },
  trailing: { justifyContent: 'flex-end' },
  body: { flexGrow: 1, gap: space.md, paddingHorizontal: space.base, paddingBottom: space.base },
  actionBar: {
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    paddingHorizontal: space.base,
    paddingVertical: space.md,
  },
});
