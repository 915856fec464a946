import { create, isAxiosError, type AxiosInstance } from "axios";

const REQUEST_TIMEOUT_MS = 10_000;

export function createApiClient(apiUrl: string): AxiosInstance {
  // With allowAbsoluteUrls off, no request (and so no bearer token) can leave the API's origin.
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, allowAbsoluteUrls: false });
}

/** Returns the HTTP status of a failed request, or undefined when no response arrived. */
export function getResponseStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}
