import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { colors, fontFamily } from '../../design-system/tokens';
import { initialsOf } from '../../utils/format';
import { TintedIcon } from './Icon';

export function Avatar({
  name,
  isYou,
  size = 40,
}: {
  name: string;
  isYou?: boolean;
  size?: number;
}): ReactNode {
  const initials = initialsOf(name);
  if (!initials) return <TintedIcon name="account" size={size} round />;
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initials}
      size={size}
      color={isYou ? colors.text : colors.textOnLight}
      maxFontSizeMultiplier={1}
      style={isYou ? styles.yours : styles.theirs}
      labelStyle={{ fontFamily: fontFamily.bold, fontSize: size * 0.38 }}
    />
  );
}

const styles = StyleSheet.create({
  yours: { backgroundColor: colors.accentFill },
  theirs: { backgroundColor: colors.textSoft },
});
