import { useCallback, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius } from '../design-system/tokens';
import { requiredContext } from './requiredContext';

const SHOWN_MS = 4000;

const [ToastContext, useToast] = requiredContext<(message: string) => void>('toast');
export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<{ message: string; serial: number } | null>(null);
  const { top } = useSafeAreaInsets();
  const show = useCallback((message: string) => {
    setToast((last) => ({ message, serial: (last?.serial ?? 0) + 1 }));
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <Snackbar
          key={toast.serial}
          testID="toast"
          visible
          duration={SHOWN_MS}
          onDismiss={() => setToast(null)}
          // At the top, where it covers no button and no keyboard covers it.
          wrapperStyle={{ top, bottom: 'auto' }}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
});
