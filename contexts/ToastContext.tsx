import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastControls {
  setToast: (toast: Toast | null) => void;
  /** Returns a function that unregisters the outlet. */
  registerOutlet: (outletId: string) => () => void;
}

interface ToastState extends Toast {
  /** The outlet mounted last: that of the top screen or the open sheet. */
  activeOutletId?: string;
}

export const ToastControlsContext = createContext<ToastControls | null>(null);
ToastControlsContext.displayName = 'ToastControlsContext';
export const ToastStateContext = createContext<ToastState | null>(null);

export default function ToastProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const controls = useMemo<ToastControls>(
    () => ({
      setToast,
      registerOutlet: outletId => {
        setOutletIds(ids => [...ids, outletId]);
        return () => setOutletIds(ids => ids.filter(id => id !== outletId));
      },
    }),
    [],
  );

  return (
    <ToastControlsContext value={controls}>
      <ToastStateContext
        value={toast && { ...toast, activeOutletId: outletIds.at(-1) }}
      >
        {children}
      </ToastStateContext>
    </ToastControlsContext>
  );
}
