import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Feeds the device's connection and foreground state to TanStack Query, which the app reads both from. */
export function observeConnectivity(apiUrl: string): void {
  // NetInfo's default reachability check requests a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityShouldRun: () => false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (status) => setFocused(status === "active"));
    return () => subscription.remove();
  });
}
