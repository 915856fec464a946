import type { Species } from "@/api/generated-types";
import { useServices } from "@/services/services";
import { createGuideQuery } from "@/state/guides/guide-queries";

import { useRemoteData, type RemoteData } from "./use-remote-data";

export function useGuide(speciesId: string): RemoteData<Species> {
  const { apiClient } = useServices();
  // Each request counts as a view, so a guide that stays open is requested again only while it has not loaded.
  const lacksData = ({ state }: { state: { data?: Species } }): boolean => state.data === undefined;
  return useRemoteData({
    ...createGuideQuery(apiClient, speciesId),
    refetchOnWindowFocus: lacksData,
    refetchOnReconnect: lacksData,
  });
}
