import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View, type ColorValue } from 'react-native';
import { layout } from '../../design-system/layout';
import { colors, radius, tintOf, type Tone } from '../../design-system/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Icons are decoration: the control around one carries the label. */
export function Icon({
  name,
  size = 20,
  color = colors.textMuted,
}: {
  name: IconName;
  size?: number;
  color?: ColorValue;
}): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}

interface TintedIconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function TintedIcon({
  name,
  tone = 'accent',
  size = 40,
  round,
}: TintedIconProps): ReactNode {
  const borderRadius = round ? radius.round : radius.control;
  return (
    <View
      style={[
        layout.centred,
        { width: size, height: size, borderRadius, backgroundColor: tintOf(tone) },
      ]}
    >
      <Icon name={name} size={size / 2} color={colors[tone]} />
    </View>
  );
}
