import type { AxiosInstance } from "axios";

import { createBearerConfig } from "./account-api";

/** A photo is a few hundred kilobytes, which a slow connection cannot carry within the default timeout. */
const TRANSFER_TIMEOUT_MS = 60_000;

export type PhotoApi = {
  /** Returns the ids that the account's animals refer to and that no device has uploaded yet. */
  listMissingIds: () => Promise<string[]>;
  uploadPhoto: (photoId: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  downloadPhoto: (photoId: string) => Promise<Uint8Array<ArrayBuffer>>;
};

/** Returns the photo routes of the account that `token` belongs to. */
export function createPhotoApi(client: AxiosInstance, token: string): PhotoApi {
  const { headers } = createBearerConfig(token);
  return {
    listMissingIds: async () =>
      (await client.get<{ photoIds: string[] }>("/photos/missing", { headers })).data.photoIds,
    async uploadPhoto(photoId, bytes) {
      await client.put(`/photos/${photoId}`, bytes, {
        headers: { ...headers, "Content-Type": "image/jpeg" },
        timeout: TRANSFER_TIMEOUT_MS,
      });
    },
    async downloadPhoto(photoId) {
      const { data } = await client.get<ArrayBuffer>(`/photos/${photoId}`, {
        headers,
        responseType: "arraybuffer",
        timeout: TRANSFER_TIMEOUT_MS,
      });
      return new Uint8Array(data);
    },
  };
}
