import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastContent } from '../components/common/Toast';
import { requiredContext } from './requiredContext';

const SHOWN_MS = 4000;
const TAPPABLE_SHOWN_MS = 6000;

/** Shows a result or a notice. Null takes away the one that is showing. */
type ShowToast = (content: string | ToastContent | null) => void;

const [ToastContext, useToast] = requiredContext<ShowToast>('toast');
export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [show] = useState(
    (): ShowToast => (content) =>
      setToast(typeof content === 'string' ? { message: content } : content),
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join('. '),
    );
    const timer = setTimeout(() => setToast(null), toast.onPress ? TAPPABLE_SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
