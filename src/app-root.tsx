import { Solway_700Bold } from "@expo-google-fonts/solway/700Bold";
import { Solway_800ExtraBold } from "@expo-google-fonts/solway/800ExtraBold";
import { SpaceMono_700Bold } from "@expo-google-fonts/space-mono/700Bold";
import { loadAsync } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";

import "@/i18n";
import { CrashScreen } from "@/components/shell/crash-screen";
import { CollectionStoreContext } from "@/hooks/database/use-collection-store";
import { ServicesContext, type Services } from "@/services/services";
import type { CollectionStore } from "@/state/database/collection-store";

const routeContext = require.context("./app");

void SplashScreen.preventAutoHideAsync();

type AppProps = { services: Services; openStore: () => Promise<CollectionStore> };
type Startup =
  { status: "loading" } | { status: "failed"; error: unknown } | { status: "ready"; store: CollectionStore };

/** The root component of both entry points. The splash screen stays until fonts and database are ready. */
export function App({ services, openStore }: AppProps): ReactElement | null {
  const [startup, setStartup] = useState<Startup>({ status: "loading" });

  useEffect(() => {
    if (startup.status !== "loading") {
      SplashScreen.hide();
      return;
    }
    Promise.all([openStore(), loadAsync({ Solway_700Bold, Solway_800ExtraBold, SpaceMono_700Bold })]).then(
      ([store]) => setStartup({ status: "ready", store }),
      (error: unknown) => setStartup({ status: "failed", error }),
    );
  }, [startup.status, openStore]);

  if (startup.status === "loading") return null;
  return (
    <ServicesContext value={services}>
      {startup.status === "ready" ? (
        <CollectionStoreContext value={startup.store}>
          <ExpoRoot context={routeContext} />
        </CollectionStoreContext>
      ) : (
        <CrashScreen error={startup.error} retry={() => setStartup({ status: "loading" })} />
      )}
    </ServicesContext>
  );
}
