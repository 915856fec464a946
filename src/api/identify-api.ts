import type { AxiosInstance } from "axios";

import type { FormDataFile } from "@/services/photos";

import type { Suggestion } from "./generated-types";

/** Allows for an upload on a slow connection and a wait in the server's queue. */
const IDENTIFY_TIMEOUT_MS = 30_000;

export async function fetchSuggestions(client: AxiosInstance, photo: FormDataFile): Promise<Suggestion[]> {
  const body = new FormData();
  // The DOM types lack the { uri, name, type } value that React Native's FormData accepts.
  body.append("photo", photo as Blob);
  const response = await client.post<Suggestion[]>("/identify", body, {
    headers: { "Content-Type": "multipart/form-data" },
    timeout: IDENTIFY_TIMEOUT_MS,
  });
  return response.data;
}
