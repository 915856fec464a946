import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { Platform } from "react-native";

/** `Screen` draws its own app bar wherever the native header is hidden. */
const SCREEN_OPTIONS = { headerShown: Platform.OS === "ios" };

/** Android's form sheet cannot hold a header, so forms open there as full-screen dialogs. */
const FORM_OPTIONS = Platform.select({
  ios: { ...SCREEN_OPTIONS, presentation: "formSheet", sheetGrabberVisible: true } as const,
  default: { ...SCREEN_OPTIONS, animation: "slide_from_bottom" } as const,
});

/** Holds the tabs, and presents every route under `forms/` as a sheet above them. */
export function RootStack(): ReactElement {
  return (
    <Stack screenOptions={({ route }) => (route.name.startsWith("forms/") ? FORM_OPTIONS : SCREEN_OPTIONS)}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}

export function TabStack(): ReactElement {
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}
