import { Directory, File, Paths } from "expo-file-system";

import { createListenerSet } from "@/utils/listener-set";

/** The JPEG files of the animals' own photos, by `photoId`. The content of an id never changes. */
export type PhotoStorage = {
  /** Returns a URI that an image can show, or null when the photo is not on this device. */
  findUri(photoId: string): string | null;
  listIds(): Promise<string[]>;
  /** Rejects when the photo is not on this device. */
  readBytes(photoId: string): Promise<Uint8Array<ArrayBuffer>>;
  writeBytes(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Stores the temporary JPEG file at `sourceUri`. */
  importFile(photoId: string, sourceUri: string): Promise<void>;
  deletePhoto(photoId: string): Promise<void>;
  /** Calls `listener` after a photo is stored or deleted. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
};

const DIRECTORY_NAME = "animal-photos";
const EXTENSION = ".jpg";

// iOS moves the documents directory on an app update, so records hold the id and never a path.
function getPhotoFile(photoId: string): File {
  return new File(Paths.document, DIRECTORY_NAME, `${photoId}${EXTENSION}`);
}

function openPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export function createDevicePhotoStorage(): PhotoStorage {
  const { subscribe, notifyListeners } = createListenerSet();

  async function importFile(photoId: string, sourceUri: string): Promise<void> {
    openPhotoDirectory();
    await new File(sourceUri).move(getPhotoFile(photoId), { overwrite: true });
    notifyListeners();
  }

  return {
    findUri(photoId) {
      const file = getPhotoFile(photoId);
      return file.exists ? file.uri : null;
    },
    listIds: async () =>
      openPhotoDirectory()
        .list()
        .map(({ name }) => name.replace(EXTENSION, "")),
    readBytes: (photoId) => getPhotoFile(photoId).bytes(),
    async writeBytes(photoId, bytes) {
      // An interrupted write must not leave a truncated file under the photo's name.
      const temporaryFile = new File(Paths.cache, `${photoId}${EXTENSION}`);
      await temporaryFile.write(bytes);
      await importFile(photoId, temporaryFile.uri);
    },
    importFile,
    async deletePhoto(photoId) {
      const file = getPhotoFile(photoId);
      if (file.exists) file.delete();
      notifyListeners();
    },
    subscribe,
  };
}
