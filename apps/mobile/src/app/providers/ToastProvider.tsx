import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastOptions } from '../components/ui/modals/Toast';
import { useRequiredContext, useServices } from './contexts';

const TOAST_DURATION_MS = 3_500;
const ACTION_TOAST_DURATION_MS = 7_000;

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows a short message at the top of the screen. It takes no focus and keeps the keyboard open. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const [toast, setToast] = useState<ToastOptions | null>(null);

  const showToast = useCallback<ShowToast>((options) => {
    setToast(options);
    AccessibilityInfo.announceForAccessibility(options.message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const needsAttention = toast.action !== undefined || toast.tone === 'error';
    return clock.scheduleTimeout(
      () => setToast(null),
      needsAttention ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
  }, [clock, toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
