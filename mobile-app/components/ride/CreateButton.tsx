import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../design-system/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStack, type Search } from '../../navigation/routes';
import { serverNow } from '../../services/clock';
import { draftFor } from '../../utils/rideDrafts';
import { Button } from '../common/Button';

interface Props {
  /** A search to fill the form in from. */
  from?: Search;
  floating?: boolean;
}

export function CreateButton({ from, floating }: Props): ReactNode {
  const navigation = useStack();
  const isOnline = useIsOnline();
  return (
    <Button
      label="Create ride"
      icon="plus"
      disabled={!isOnline}
      style={floating && styles.floating}
      onPress={() =>
        navigation.navigate('CreateRide', { draft: from && draftFor(from, serverNow()) })
      }
    />
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: space.base,
    bottom: space.md,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
  },
});
