import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

export type CameraAccess = {
  status: "loading" | "undetermined" | "granted" | "denied";
  /** False once the system no longer shows its prompt, and only its settings can allow the camera. */
  canAskAgain: boolean;
  requestAccess: () => void;
};

/** Returns the camera permission, which is read again when the app returns from the system settings. */
export function useCameraAccess({ requestsOnMount = false } = {}): CameraAccess {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: requestsOnMount });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  return {
    status: permission?.status ?? "loading",
    canAskAgain: permission?.canAskAgain ?? true,
    requestAccess: () => void requestPermission(),
  };
}
