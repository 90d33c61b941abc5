import type { Place, SearchQuery } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../design-system/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStack } from '../../navigation/routes';
import { Button } from '../common/Button';

interface Props {
  label?: string;
  /** A search to fill the form in from. */
  from?: SearchQuery<Place>;
  floating?: boolean;
}

export function CreateButton({ label = 'Create ride', from, floating }: Props): ReactNode {
  const navigation = useStack();
  const isOnline = useIsOnline();
  return (
    <Button
      label={label}
      icon="plus"
      disabled={!isOnline}
      style={floating && styles.floating}
      onPress={() => navigation.navigate('CreateRide', { from })}
    />
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: space.base,
    bottom: space.md,
    borderRadius: radius.card,
  },
});
