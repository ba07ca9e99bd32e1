import { useEffect, useState } from 'react';
import type { ToastProps } from './Toast';

const TOAST_DURATION_MS = 5_000;

/** State for the `toast` prop of a Screen that clears itself after a few seconds. */
export function useTimedToast(): [ToastProps | undefined, (toast: ToastProps | undefined) => void] {
  const [toast, setToast] = useState<ToastProps>();
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return [toast, setToast];
}
