import { getDocumentAsync } from "expo-document-picker";

import type { FileService } from "@/services/files";

function startDownload(url: string, name: string): void {
  const link = document.createElement("a");
  link.href = url;
  link.download = name;
  link.click();
}

/** Picks with the browser's file chooser, and downloads a file where a phone opens the share sheet. */
export const previewFiles: FileService = {
  async pickFile(mimeTypes) {
    const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      readBytes: async (offset = 0, length = file.size) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },

  createOutputFile({ name, mimeType }) {
    const chunks: BlobPart[] = [];
    return {
      appendBytes: async (bytes) => void chunks.push(bytes.slice()),
      share: async () => startDownload(URL.createObjectURL(new Blob(chunks, { type: mimeType })), name),
    };
  },

  shareFile: async (uri, { name }) => startDownload(uri, name),

  // The browser keeps no copy of a picked or downloaded file.
  deleteCachedFiles: async () => {},
};
