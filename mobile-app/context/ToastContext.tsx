import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/common/Text';
import { colors, radius, space } from '../design-system/tokens';
import { requiredContext } from './requiredContext';

const SHOWN_MS = 4000;
const BELOW_HEADER = 68;

const [ToastContext, useToast] = requiredContext<(message: string) => void>('toast');
export { useToast };

// Not Paper's Snackbar: that one swallows the taps meant for what is under it.
function Toast({ message }: { message: string }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View role="alert" style={[styles.toast, { top: top + BELOW_HEADER }]}>
      <Text centred color="textOnLight" numberOfLines={4} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const show = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // Near the top, where it hides no button and no keyboard hides it.
  toast: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  message: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.text,
    paddingHorizontal: space.base,
    paddingVertical: space.md,
  },
});
