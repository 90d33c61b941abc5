import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../design-system/layout';
import { TapShield } from './TapShield';

/**
 * A whole window: the app's, or a sheet's. It makes room for the keyboard here, because a screen
 * that opens while the keyboard is already up is never told of it.
 */
export function Layer({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.layer, style]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, overflow: 'hidden' } });
