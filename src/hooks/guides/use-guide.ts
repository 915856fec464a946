import type { Species } from "@/api/generated-types";
import { useServices } from "@/services/services";
import { createGuideQuery } from "@/state/guides/guide-queries";

import { useRemoteData, type RemoteData } from "./use-remote-data";

export function useGuide(speciesId: string): RemoteData<Species> {
  const { apiClient } = useServices();
  return useRemoteData(createGuideQuery(apiClient, speciesId));
}
