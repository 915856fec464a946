import { useSyncExternalStore } from "react";

import { useServices } from "@/services/services";

/** Returns the URI of an animal's own photo, or null while its file is not on this device. */
export function usePhotoUri(photoId: string | null): string | null {
  const { photoStorage } = useServices();
  return useSyncExternalStore(photoStorage.subscribe, () => (photoId ? photoStorage.findUri(photoId) : null));
}
