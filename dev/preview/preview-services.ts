import { deviceSystem } from "@/services/system";
import type { Services } from "@/services/services";

import { PreviewDateTimeInput } from "./preview-date-time-input";
import { previewDialogs } from "./preview-dialogs";
import { previewFiles } from "./preview-files";
import { PreviewMenu } from "./preview-menu";
import { createPreviewPhotoStorage } from "./preview-photo-storage";
import { previewSecureStorage } from "./preview-secure-storage";
import { previewPrinting } from "./preview-printing";
import { previewPhotos } from "./preview-photos";
import { previewPush } from "./preview-push";
import { PreviewTabNavigator } from "./preview-tab-navigator";

/** Browser stand-ins for the device services that have no web implementation. */
export const previewServices: Partial<Services> = {
  DateTimeInput: PreviewDateTimeInput,
  dialogs: previewDialogs,
  files: previewFiles,
  Menu: PreviewMenu,
  photoStorage: createPreviewPhotoStorage(),
  photos: previewPhotos,
  secureStorage: previewSecureStorage,
  push: previewPush,
  printing: previewPrinting,
  system: {
    ...deviceSystem,
    openAppSettings: async () => {
      await previewDialogs.showDialog({ title: "On a phone, this opens the system settings.", choices: [] });
    },
    setColorScheme: (scheme) => {
      document.documentElement.style.colorScheme = scheme === "system" ? "light dark" : scheme;
    },
  },
  TabNavigator: PreviewTabNavigator,
};
