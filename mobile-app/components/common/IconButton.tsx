import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsFrozen } from '../../context/FreezeContext';
import { layout } from '../../design-system/layout';
import { colors } from '../../design-system/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  color?: keyof typeof colors;
  size?: number;
  busy?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  size = 22,
  busy,
  onPress,
}: Props): ReactNode {
  const isFrozen = useIsFrozen();
  return (
    <Touchable aria-label={label} disabled={busy} onPress={onPress} style={layout.centred}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={size} color={colors[isFrozen ? 'textDisabled' : color]} />
      )}
    </Touchable>
  );
}
