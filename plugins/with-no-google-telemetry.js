// ML Kit, which decodes QR codes for expo-camera on Android, reports usage metrics to Google. Google's
// DataTransport library finds its upload backend through this service, and has none without it.
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const BACKEND_DISCOVERY_SERVICE =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

module.exports = function withNoGoogleTelemetry(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $["android:name"] !== BACKEND_DISCOVERY_SERVICE),
      { $: { "android:name": BACKEND_DISCOVERY_SERVICE, "tools:node": "remove" } },
    ];
    return modConfig;
  });
};
