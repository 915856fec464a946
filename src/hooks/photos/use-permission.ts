import { useEffect, useState } from "react";
import { AppState } from "react-native";

import type { Permission, PermissionStatus } from "@/services/photos";

export type PermissionState = {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
};

/** Tracks a permission, including a change that was made in the system settings. */
export function usePermission(permission: Permission): PermissionState {
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const refreshStatus = (): void => void permission.getStatus().then(setStatus);
    refreshStatus();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refreshStatus();
    });
    return () => subscription.remove();
  }, [permission]);

  async function request(): Promise<PermissionStatus> {
    const requestedStatus = await permission.request();
    setStatus(requestedStatus);
    return requestedStatus;
  }

  return { status, request };
}
