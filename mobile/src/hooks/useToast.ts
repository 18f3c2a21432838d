import { createContext, useMemo } from 'react';
import { getErrorText } from '../text/errorText';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  type: 'success' | 'error';
  text: string;
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);
ToastContext.displayName = 'ToastContext';

export function useToast() {
  const showToast = useRequiredContext(ToastContext);

  return useMemo(
    () => ({
      showSuccess: (text: string) => showToast({ type: 'success', text }),
      showErrorText: (text: string) => showToast({ type: 'error', text }),
      showError: (error: unknown) => showToast({ type: 'error', text: getErrorText(error) }),
    }),
    [showToast],
  );
}
