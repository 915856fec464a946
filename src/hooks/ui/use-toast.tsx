import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from "react";

const TOAST_DURATION_MS = 8000;

export type Toast = { message: string; action?: { label: string; onPress: () => void } };
type ShowToast = (toast: Toast | null) => void;

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast>(() => undefined);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Returns a function that replaces the visible toast; null dismisses it. */
export function useShowToast(): ShowToast {
  return use(ShowToastContext);
}

export function useCurrentToast(): Toast | null {
  return use(CurrentToastContext);
}
