import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../design-system/layout';
import { colors, space, tintOf } from '../../design-system/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
  if (useIsOnline()) return null;
  return (
    <View role="alert" aria-live="polite" style={[layout.tightRow, styles.banner]}>
      <Icon name="cloud-off-outline" size={16} color={colors.yellow} />
      <Text variant="smallStrong" color="yellow">
        Offline
      </Text>
      <Text variant="small" color="textSoft" style={layout.shrink}>
        You can’t create, join or leave
      </Text>
    </View>
  );
}

/** Says why the buttons beside it are disabled. */
export function OfflineReason({ deed }: { deed: string }): ReactNode {
  if (useIsOnline()) return null;
  return (
    <Text centred variant="small" color="textSoft">
      You need a connection to {deed}.
    </Text>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', backgroundColor: tintOf('yellow'), padding: space.sm },
});
