import type { FileDescription, FileService, PickedFile } from "@/services/files";

/** An output file has `bytes`; a file passed to `shareFile` has `uri`. */
type SharedFile = FileDescription & { bytes?: Uint8Array; uri?: string };

export type MemoryFiles = FileService & {
  sharedFiles: SharedFile[];
  /** Sets the file that the next `pickFile` resolves with. Without one, the picker is cancelled. */
  selectFile: (name: string, content: Uint8Array | string) => void;
};

export function createPickedFile(name: string, content: Uint8Array | string): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    size: bytes.length,
    readBytes: async (offset = 0, length = bytes.length) => bytes.slice(offset, offset + length),
  };
}

export function createMemoryFiles(): MemoryFiles {
  const selectedFiles: PickedFile[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    selectFile: (name, content) => void selectedFiles.push(createPickedFile(name, content)),
    pickFile: async () => selectedFiles.shift() ?? null,
    createOutputFile(description) {
      const chunks: Uint8Array[] = [];
      return {
        appendBytes: async (bytes) => void chunks.push(bytes),
        share: async () => void sharedFiles.push({ ...description, bytes: Buffer.concat(chunks) }),
      };
    },
    shareFile: async (uri, description) => void sharedFiles.push({ ...description, uri }),
    deleteCachedFiles: async () => void sharedFiles.splice(0),
  };
}
