import type { PhotoStorage } from "@/services/photo-storage";
import { createListenerSet } from "@/utils/listener-set";

/** Keeps photos in memory. An imported file's content is the text of its URI. */
export function createMemoryPhotoStorage(): PhotoStorage {
  const bytesById = new Map<string, Uint8Array<ArrayBuffer>>();
  const { subscribe, notifyListeners } = createListenerSet();

  async function writeBytes(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    bytesById.set(photoId, bytes);
    notifyListeners();
  }

  return {
    findUri: (photoId) => (bytesById.has(photoId) ? `memory://${photoId}.jpg` : null),
    listIds: async () => [...bytesById.keys()],
    async readBytes(photoId) {
      const bytes = bytesById.get(photoId);
      if (!bytes) throw new Error(`No photo has the id ${photoId}.`);
      return bytes;
    },
    writeBytes,
    importFile: (photoId, sourceUri) => writeBytes(photoId, new Uint8Array(Buffer.from(sourceUri))),
    async deletePhoto(photoId) {
      bytesById.delete(photoId);
      notifyListeners();
    },
    subscribe,
  };
}
