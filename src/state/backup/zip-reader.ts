import { Inflate, strFromU8, ZipPassThrough } from "fflate";

import type { PickedFile } from "@/services/files";

import { BackupError } from "./backup-error";

// fflate's streaming `Unzip` ends an entry at the first bytes that look like a header, which large archives
// contain by chance, and verifies no checksum. This module therefore locates entries through the central
// directory. The offsets are those of PKWARE's APPNOTE.TXT, section 4.3.

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const MAX_COMMENT_BYTES = 65_535;
const METHOD_STORED = 0;

/** Above a photo, and above a batch of records whose every character needs a JSON escape. */
const MAX_READ_BYTES = 20 * 2 ** 20;
/** Deflate expands at most 1,032 times, so this bounds the memory of one step. */
const INFLATE_CHUNK_BYTES = 16_384;

export type ZipEntry = {
  path: string;
  method: number;
  checksum: number;
  packedSize: number;
  unpackedSize: number;
  headerOffset: number;
};

async function readRange(file: PickedFile, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > file.size || length > MAX_READ_BYTES) {
    throw new BackupError("damaged", `Cannot read ${length} bytes at offset ${offset} of ${file.size}.`);
  }
  return file.readBytes(offset, length);
}

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasHeaderAt(view: DataView, offset: number, header: { signature: number; size: number }): boolean {
  return offset + header.size <= view.byteLength && view.getUint32(offset, true) === header.signature;
}

async function readCentralDirectory(file: PickedFile): Promise<Uint8Array> {
  const tailSize = Math.min(file.size, END_RECORD.size + MAX_COMMENT_BYTES);
  const tail = toDataView(await readRange(file, file.size - tailSize, tailSize));
  for (let offset = tailSize - END_RECORD.size; offset >= 0; offset--) {
    if (hasHeaderAt(tail, offset, END_RECORD)) {
      return readRange(file, tail.getUint32(offset + 16, true), tail.getUint32(offset + 12, true));
    }
  }
  const head = toDataView(await file.readBytes(0, LOCAL_HEADER.size));
  const reason = hasHeaderAt(head, 0, LOCAL_HEADER) ? "truncated" : "notBackup";
  throw new BackupError(reason, "The file has no end of central directory record.");
}

export async function listZipEntries(file: PickedFile): Promise<ZipEntry[]> {
  const directory = await readCentralDirectory(file);
  const view = toDataView(directory);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (hasHeaderAt(view, offset, DIRECTORY_HEADER)) {
    const pathOffset = offset + DIRECTORY_HEADER.size;
    const pathEnd = pathOffset + view.getUint16(offset + 28, true);
    entries.push({
      // PowerShell writes backslashes.
      path: strFromU8(directory.subarray(pathOffset, pathEnd)).replaceAll("\\", "/"),
      method: view.getUint16(offset + 10, true),
      checksum: view.getUint32(offset + 16, true),
      packedSize: view.getUint32(offset + 20, true),
      unpackedSize: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = pathEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

function inflateEntry(packedBytes: Uint8Array, entry: ZipEntry): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(entry.unpackedSize);
  let byteCount = 0;
  const inflate = new Inflate((chunk) => {
    // Throws as soon as the data exceeds its declared size.
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  try {
    for (let offset = 0; offset < packedBytes.length; offset += INFLATE_CHUNK_BYTES) {
      const end = offset + INFLATE_CHUNK_BYTES;
      inflate.push(packedBytes.subarray(offset, end), end >= packedBytes.length);
    }
  } catch {
    throw new BackupError("damaged", `${entry.path} is not a deflate stream of ${entry.unpackedSize} bytes.`);
  }
  return bytes;
}

/** fflate exposes CRC-32 only as the `crc` of an entry that it has written. */
function computeChecksum(bytes: Uint8Array): number {
  const entry = new ZipPassThrough("");
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** Returns the entry's content, after verifying its checksum. */
export async function readZipEntry(file: PickedFile, entry: ZipEntry): Promise<Uint8Array<ArrayBuffer>> {
  if (entry.unpackedSize > MAX_READ_BYTES) {
    throw new BackupError(
      "tooLarge",
      `${entry.path} has ${entry.unpackedSize} bytes, above ${MAX_READ_BYTES}.`,
    );
  }
  const header = toDataView(await readRange(file, entry.headerOffset, LOCAL_HEADER.size));
  const headerSize = LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  const packedBytes = await readRange(file, entry.headerOffset + headerSize, entry.packedSize);
  const bytes = entry.method === METHOD_STORED ? packedBytes.slice() : inflateEntry(packedBytes, entry);
  if (computeChecksum(bytes) !== entry.checksum) {
    throw new BackupError("damaged", `${entry.path} does not match its CRC-32.`);
  }
  return bytes;
}
