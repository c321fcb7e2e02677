import { createContext, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '@/utils/useRequiredContext';

import { type Toast, ToastView } from './ToastView';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

/** Replaces the current toast. Passing undefined hides it. */
type SetToast = (toast: Toast | undefined) => void;

const ToastContext = createContext<SetToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.isError || toast.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onHide={() => setToast(undefined)} />}
    </ToastContext>
  );
}

export function useToast(): SetToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
