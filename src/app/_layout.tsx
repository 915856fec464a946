import type { ReactElement } from "react";

import "@/i18n";
import { AppProviders } from "@/components/shell/app-providers";
import { RootStack } from "@/components/shell/stacks";

export { CrashScreen as ErrorBoundary } from "@/components/shell/crash-screen";

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
