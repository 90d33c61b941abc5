import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors, fontFamily } from './tokens';

// Paper's Babel plugin does not know MD3DarkTheme, so importing that would bundle all of Paper.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  // Each weight of Inter is a family of its own, and Android drops a family that is given a weight.
  fonts: configureFonts({
    config: { fontFamily: fontFamily.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.text,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.textMuted,
    surfaceDisabled: colors.chip,
    onSurfaceDisabled: colors.textMuted,
    inverseSurface: colors.chip,
    inverseOnSurface: colors.text,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    error: colors.red,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.hairline,
  },
};
