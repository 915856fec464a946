import type { PhotoStorage } from "@/services/photo-storage";
import { createListenerSet } from "@/utils/listener-set";

const CACHE_NAME = "animal-photos";

/** Keeps photos in the browser's Cache Storage, so that they survive a reload. */
export function createPreviewPhotoStorage(): PhotoStorage {
  const urisById = new Map<string, string>();
  const { subscribe, notifyListeners } = createListenerSet();
  let cachePromise: Promise<Cache> | undefined;

  function publishPhoto(photoId: string, blob: Blob): void {
    urisById.set(photoId, URL.createObjectURL(blob));
    notifyListeners();
  }

  async function loadCache(): Promise<Cache> {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const response = await cache.match(request);
      if (response) publishPhoto(new URL(request.url).pathname.slice(1), await response.blob());
    }
    return cache;
  }

  const openCache = (): Promise<Cache> => (cachePromise ??= loadCache());

  async function storeBlob(photoId: string, blob: Blob): Promise<void> {
    await (await openCache()).put(`/${photoId}`, new Response(blob));
    publishPhoto(photoId, blob);
  }

  return {
    findUri: (photoId) => urisById.get(photoId) ?? null,
    async listIds() {
      await openCache();
      return [...urisById.keys()];
    },
    async readBytes(photoId) {
      const response = await (await openCache()).match(`/${photoId}`);
      if (!response) throw new Error(`No photo has the id ${photoId}.`);
      return new Uint8Array(await response.arrayBuffer());
    },
    writeBytes: (photoId, bytes) => storeBlob(photoId, new Blob([bytes], { type: "image/jpeg" })),
    importFile: async (photoId, sourceUri) => storeBlob(photoId, await (await fetch(sourceUri)).blob()),
    async deletePhoto(photoId) {
      await (await openCache()).delete(`/${photoId}`);
      urisById.delete(photoId);
      notifyListeners();
    },
    subscribe(listener) {
      void openCache();
      return subscribe(listener);
    },
  };
}
