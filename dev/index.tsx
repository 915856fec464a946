// The first import, because it enables Fast Refresh in the browser.
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { App } from "@/app-root";
import { createDeviceServices } from "@/device-services";
import { observeConnectivity } from "@/services/connectivity";

import { openStoreWithConsole } from "./development-console";
import { configureLocalQrDecoder } from "./preview/local-qr-decoder";
import { emulateFontScale, emulateSwitchThumbColor } from "./preview/preview-native-props";
import { previewServices } from "./preview/preview-services";

const isPreview = Platform.OS === "web";

/** The server runs on the computer that serves the bundle, unless a setting names another address. */
function getApiUrl(): string {
  const configuredUrl =
    process.env.EXPO_PUBLIC_API_URL ?? (isPreview ? localStorage.getItem("apiUrl") : null);
  const hostname = isPreview ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
  return configuredUrl ?? `http://${hostname}:${Constants.expoConfig?.extra?.apiPort}`;
}

const apiUrl = getApiUrl();
const services = { ...createDeviceServices(apiUrl), ...(isPreview && previewServices) };
observeConnectivity(apiUrl);
if (isPreview) {
  configureLocalQrDecoder();
  emulateFontScale(Number(localStorage.getItem("fontScale") ?? 1));
  emulateSwitchThumbColor();
}

registerRootComponent(() => <App services={services} openStore={openStoreWithConsole} />);
