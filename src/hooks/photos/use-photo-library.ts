import { useServices } from "@/services/services";

import { usePermission } from "./use-permission";

export type PhotoLibrary = {
  isDenied: boolean;
  /** Asks for access, then opens the picker. Resolves with null when access is denied or nothing is picked. */
  pickPhoto: () => Promise<string | null>;
};

export function usePhotoLibrary(): PhotoLibrary {
  const { photos } = useServices();
  const { status, request } = usePermission(photos.libraryPermission);
  return {
    isDenied: status === "denied",
    pickPhoto: async () => ((await request()) === "granted" ? photos.pickFromLibrary() : null),
  };
}
