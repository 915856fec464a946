import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { Platform } from "react-native";

/** `Screen` draws its own app bar wherever the native header is hidden. */
const SCREEN_OPTIONS = { headerShown: Platform.OS === "ios" };

/**
 * A form is a page sheet on iOS and a full-screen dialog on Android. "formSheet" suits neither: on iOS it
 * forces the scroll view to the sheet's frame, header included, and on Android it cannot hold a header.
 */
const FORM_OPTIONS = Platform.select({
  ios: { ...SCREEN_OPTIONS, presentation: "modal" } as const,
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
