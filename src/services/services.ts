import type { AxiosInstance } from "axios";
import { createContext, use } from "react";

import type { CrashReporter } from "./crash-reporter";
import type { DialogService } from "./dialogs";
import type { FileService } from "./files";
import type { NativeControls } from "./native-controls";
import type { PhotoStorage } from "./photo-storage";
import type { PhotoService } from "./photos";
import type { SecureStorage } from "./secure-storage";
import type { PushService } from "./push";
import type { PrintingService } from "./printing";
import type { SystemService } from "./system";

/** The device boundaries that an entry point hands to the app. */
export type Services = NativeControls & {
  apiClient: AxiosInstance;
  crashReporter: CrashReporter;
  dialogs: DialogService;
  files: FileService;
  photoStorage: PhotoStorage;
  photos: PhotoService;
  secureStorage: SecureStorage;
  push: PushService;
  printing: PrintingService;
  system: SystemService;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider.");
  return services;
}
