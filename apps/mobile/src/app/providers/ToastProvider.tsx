import { createContext, useCallback, useEffect, useId, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastOptions } from '../components/ui/modals/Toast';
import { useRequiredContext, useServices } from './contexts';

const TOAST_DURATION_MS = 3_500;
const ACTION_TOAST_DURATION_MS = 7_000;

type ShowToast = (options: ToastOptions) => void;

interface ToastOutlets {
  toastElement: ReactNode;
  topOutletId: string | undefined;
  setOutletIds(update: (outletIds: string[]) => string[]): void;
}

const ToastContext = createContext<ShowToast | null>(null);
const ToastOutletsContext = createContext<ToastOutlets | null>(null);

/** Shows a short message at the top of the screen. It takes no focus and keeps the keyboard open. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** Renders the toast while this is the latest outlet to mount. An overlay would cover it otherwise. */
export function ToastOutlet() {
  const outletId = useId();
  const { toastElement, topOutletId, setOutletIds } = useRequiredContext(
    ToastOutletsContext,
    'ToastOutletsContext',
  );

  useEffect(() => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, [outletId, setOutletIds]);

  return outletId === topOutletId ? toastElement : null;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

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

  const toastElement = toast && <Toast {...toast} onDismiss={() => setToast(null)} />;

  return (
    <ToastContext value={showToast}>
      <ToastOutletsContext value={{ toastElement, topOutletId: outletIds.at(-1), setOutletIds }}>
        {children}
      </ToastOutletsContext>
      {outletIds.length === 0 && toastElement}
    </ToastContext>
  );
}
