import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

import type { OutputFile } from "@/services/files";

import { assertWithinLimits } from "./archive-format";

/** Higher levels take longer and gain little on text that is mostly random ids. */
const COMPRESSION_LEVEL = 1;

type AppendText = (text: string, isLast?: boolean) => Promise<void>;

/** Entries are written one at a time: end a text entry with `isLast` before starting the next. */
export type ZipWriter = {
  startTextEntry: (path: string) => AppendText;
  /** Stores `bytes` without compression. */
  writeBinaryEntry: (path: string, bytes: Uint8Array) => Promise<void>;
  finishArchive: () => Promise<void>;
};

/** Streams a ZIP archive to `output`. Each call resolves when its bytes are in the file. */
export function createZipWriter(output: OutputFile): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let entryCount = 0;
  let unpackedBytes = 0;

  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await output.appendBytes(chunk);
  }

  function startEntry(
    entry: ZipDeflate | ZipPassThrough,
  ): (bytes: Uint8Array, isLast: boolean) => Promise<void> {
    entryCount++;
    zip.add(entry);
    return (bytes, isLast) => {
      unpackedBytes += bytes.length;
      assertWithinLimits(entryCount, unpackedBytes);
      entry.push(bytes, isLast);
      return flushChunks();
    };
  }

  return {
    startTextEntry(path) {
      const appendBytes = startEntry(new ZipDeflate(path, { level: COMPRESSION_LEVEL }));
      return (text, isLast = false) => appendBytes(strToU8(text), isLast);
    },
    writeBinaryEntry: (path, bytes) => startEntry(new ZipPassThrough(path))(bytes, true),
    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
