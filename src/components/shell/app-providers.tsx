import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { AccountProvider } from "@/components/account/account-provider";
import { GuideCacheProvider } from "@/components/guides/guide-cache-provider";
import { useRestoreRecovery } from "@/hooks/backup/use-restore-recovery";
import { useReminders } from "@/hooks/reminders/use-reminders";
import { usePhotoCleanup } from "@/hooks/photos/use-photo-cleanup";
import { useSetting } from "@/hooks/settings/use-setting";
import { useColors, useColorScheme } from "@/hooks/ui/use-theme";
import { ToastProvider } from "@/hooks/ui/use-toast";
import { useServices } from "@/services/services";

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const { system } = useServices();
  const appearance = useSetting("appearance");
  const isDark = useColorScheme() === "dark";
  const { background, border, primary, text } = useColors();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => system.setColorScheme(appearance), [system, appearance]);
  usePhotoCleanup();
  useReminders();
  useRestoreRecovery();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <KeyboardProvider>
        <ThemeProvider
          value={{
            ...baseTheme,
            colors: { ...baseTheme.colors, background, card: background, border, primary, text },
          }}
        >
          <StatusBar style={isDark ? "light" : "dark"} />
          <GuideCacheProvider>
            <AccountProvider>
              <ToastProvider>{children}</ToastProvider>
            </AccountProvider>
          </GuideCacheProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
