import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../context/ToastContext';
import { colors, radius } from '../../design-system/tokens';
import { useUpdates } from '../../hooks/useUpdates';
import { useStack } from '../../navigation/routes';
import { IconButton } from '../common/IconButton';

export function Bell(): ReactNode {
  const navigation = useStack();
  const unread = useUpdates().data?.pages[0]?.unread ?? 0;
  const toast = useToast();

  function open(): void {
    // A notice's toast would cover its own row.
    toast(null);
    navigation.navigate('Updates');
  }

  return (
    <View>
      <IconButton
        icon="bell-outline"
        size={26}
        label={unread > 0 ? `Updates, ${unread} unread` : 'Updates'}
        onPress={open}
      />
      {unread > 0 && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 10,
    right: 11,
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.red,
    pointerEvents: 'none',
  },
});
