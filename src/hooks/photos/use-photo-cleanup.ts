import { useEffect } from "react";

import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useServices } from "@/services/services";
import { deleteUnreferencedPhotos } from "@/state/photos/photo-files";

/** Deletes replaced and abandoned photos at launch. After a failure, the next launch tries again. */
export function usePhotoCleanup(): void {
  const store = useCollectionStore();
  const { photoStorage } = useServices();
  useEffect(() => {
    deleteUnreferencedPhotos(store, photoStorage).catch(console.error);
  }, [store, photoStorage]);
}
