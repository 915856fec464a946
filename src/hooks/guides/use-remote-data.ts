import { useQuery, type UseQueryOptions } from "@tanstack/react-query";

import { getResponseStatus } from "@/api/client";

export type RemoteStatus = "ready" | "loading" | "offline" | "failed" | "notFound";
export type RemoteData<Data> = { data: Data | undefined; status: RemoteStatus; retry: () => void };

/** Runs a query and reduces its state to what a screen shows. Cached data wins over any failure. */
export function useRemoteData<Data>(options: UseQueryOptions<Data>): RemoteData<Data> {
  const { data, error, fetchStatus, refetch } = useQuery(options);

  function getStatus(): RemoteStatus {
    if (data !== undefined) return "ready";
    if (fetchStatus === "paused") return "offline";
    if (!error || fetchStatus === "fetching") return "loading";
    const responseStatus = getResponseStatus(error);
    return responseStatus === 404 || responseStatus === 400 ? "notFound" : "failed";
  }

  return { data, status: getStatus(), retry: () => void refetch() };
}
