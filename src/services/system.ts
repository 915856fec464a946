import { Appearance, Linking } from "react-native";

import type { ColorScheme } from "@/constants/theme";

export type SystemService = {
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Applies the color scheme to native controls such as alerts, menus and the keyboard. */
  setColorScheme(scheme: ColorScheme | "system"): void;
};

export const deviceSystem: SystemService = {
  openAppSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === "system" ? "auto" : scheme),
};
