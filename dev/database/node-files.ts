import { appendFileSync, closeSync, openSync, readSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { OutputFile, PickedFile } from "@/services/files";

export function createNodeOutputFile(filePath: string): OutputFile {
  writeFileSync(filePath, "");
  return { appendBytes: async (bytes) => appendFileSync(filePath, bytes), share: async () => undefined };
}

export function openNodeFile(filePath: string): PickedFile {
  const { size } = statSync(filePath);
  return {
    name: path.basename(filePath),
    size,
    async readBytes(offset = 0, length = size) {
      const bytes = new Uint8Array(length);
      const descriptor = openSync(filePath, "r");
      const byteCount = readSync(descriptor, bytes, 0, length, offset);
      closeSync(descriptor);
      return bytes.subarray(0, byteCount);
    },
  };
}
