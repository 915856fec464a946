import { AxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from "axios";

import { createApiClient } from "@/api/client";

export type FakeResponse = { status?: number; data?: unknown };
/** Handlers by method and path, such as "GET /taxa". */
export type FakeRoutes = Record<
  string,
  (request: InternalAxiosRequestConfig) => FakeResponse | Promise<FakeResponse>
>;

/** Returns the app's API client with `routes` in place of the network. Any other path gets a 404. */
export function createFakeApiClient(routes: FakeRoutes): AxiosInstance {
  const client = createApiClient("https://api.scute.test");
  client.defaults.adapter = async (config) => {
    const handler = routes[`${config.method?.toUpperCase()} ${config.url}`];
    const { status = 200, data } = handler ? await handler(config) : { status: 404, data: undefined };
    const response = { status, data, statusText: "", headers: {}, config };
    if (status < 400) return response;
    throw new AxiosError(`Request failed with status ${status}`, undefined, config, undefined, response);
  };
  return client;
}
