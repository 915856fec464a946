import { registerRootComponent } from "expo";

import { App } from "@/app-root";
import { createDeviceServices } from "@/device-services";
import { observeConnectivity } from "@/services/connectivity";
import { startCrashReporting } from "@/services/sentry";
import { openCollectionDatabase } from "@/state/database/open-collection-database";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl)
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address when the app is built.");

const crashReporter = startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
const services = { ...createDeviceServices(apiUrl), crashReporter };
observeConnectivity(apiUrl);

registerRootComponent(() => <App services={services} openStore={openCollectionDatabase} />);
