import { createApiClient } from "@/api/client";
import { NativeDateTimeInput } from "@/components/ui/native/native-date-time-input";
import { NativeMenu } from "@/components/ui/native/native-menu";
import { NativeTabNavigator } from "@/components/ui/native/native-tab-navigator";
import { consoleCrashReporter } from "@/services/crash-reporter";
import { deviceDialogs } from "@/services/dialogs";
import { deviceFiles } from "@/services/files";
import { createDevicePhotoStorage } from "@/services/photo-storage";
import { devicePhotos } from "@/services/photos";
import { deviceSecureStorage } from "@/services/secure-storage";
import { devicePush } from "@/services/push";
import { devicePrinting } from "@/services/printing";
import type { Services } from "@/services/services";
import { deviceSystem } from "@/services/system";

/** Returns the services of a phone or tablet that uses the server at `apiUrl`. */
export function createDeviceServices(apiUrl: string): Services {
  return {
    apiClient: createApiClient(apiUrl),
    crashReporter: consoleCrashReporter,
    DateTimeInput: NativeDateTimeInput,
    dialogs: deviceDialogs,
    files: deviceFiles,
    Menu: NativeMenu,
    photoStorage: createDevicePhotoStorage(),
    photos: devicePhotos,
    secureStorage: deviceSecureStorage,
    push: devicePush,
    printing: devicePrinting,
    system: deviceSystem,
    TabNavigator: NativeTabNavigator,
  };
}
