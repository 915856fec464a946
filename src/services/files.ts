import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

export type PickedFile = {
  name: string;
  /** In bytes. */
  size: number;
  /** Returns up to `length` bytes from `offset`. Without arguments, returns the whole file. */
  readBytes(offset?: number, length?: number): Promise<Uint8Array>;
};

export type OutputFile = {
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Opens the share sheet with the bytes that were appended. */
  share(): Promise<void>;
};

export type FileDescription = { name: string; mimeType: string };

export type FileService = {
  /** Opens the system's document picker. Resolves with null when it is cancelled. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Creates an empty temporary file, which replaces an earlier one of the same name. */
  createOutputFile(description: FileDescription): OutputFile;
  /** Opens the share sheet with the temporary file at `uri`, moved to `description.name`. */
  shareFile(uri: string, description: FileDescription): Promise<void>;
  /** Deletes the cached copy of every file and photo that was exported, picked, captured or displayed. */
  deleteCachedFiles(): Promise<void>;
};

const OUTPUT_DIRECTORY_NAME = "Exports";
/** Where expo-camera, expo-document-picker, expo-image-manipulator and expo-image-picker write. */
const INPUT_DIRECTORY_NAMES = ["Camera", "DocumentPicker", "ImageManipulator", "ImagePicker"];

function getOutputFile(name: string): File {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

async function readFileRange(file: File, offset: number, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Every file is in the cache directory, which the operating system empties when storage is low. */
export const deviceFiles: FileService = {
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      size: file.size,
      readBytes: (offset = 0, length = file.size) => readFileRange(file, offset, length),
    };
  },

  createOutputFile({ name, mimeType }) {
    const file = getOutputFile(name);
    file.create({ overwrite: true });
    return {
      appendBytes: (bytes) => file.write(bytes, { append: true }),
      share: () => shareAsync(file.uri, { mimeType }),
    };
  },

  async shareFile(uri, { name, mimeType }) {
    const destination = getOutputFile(name);
    await new File(uri).move(destination, { overwrite: true });
    await shareAsync(destination.uri, { mimeType });
  },

  // The rest of the cache directory is in use: it holds the fonts, for example.
  async deleteCachedFiles() {
    for (const name of [OUTPUT_DIRECTORY_NAME, ...INPUT_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Image.clearDiskCache();
  },
};
