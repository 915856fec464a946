import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { SERVER_DIRECTORY } from "../../config.ts";
import { OperatorError } from "../../operator-error.ts";

export const MODEL_DIRECTORY = path.join(SERVER_DIRECTORY, "identify-model");

/** Relative to ASSET_DIRECTORY. */
export const WEIGHTS_DIRECTORY = "identify_model/weights";

export interface WeightChecksum {
  fileName: string;
  sha256: string;
}

export interface WeightFile {
  fileName: string;
  bytes: Buffer;
}

/** A weight file is absent or corrupt. The message contains no absolute path, so clients may see it. */
export class MissingWeightsError extends OperatorError {}

/** Reads the committed checksums, which are in the format of `sha256sum`. */
export async function readWeightChecksums(): Promise<WeightChecksum[]> {
  const text = await readFile(path.join(MODEL_DIRECTORY, "weights.sha256"), "utf8");
  return [...text.matchAll(/^(\w+) {2}(.+)$/gm)].map(([, sha256 = "", fileName = ""]) => ({
    fileName,
    sha256,
  }));
}

export function matchesChecksum(bytes: Uint8Array, { sha256 }: WeightChecksum): boolean {
  return createHash("sha256").update(bytes).digest("hex") === sha256;
}

/** Returns the file's content, or undefined when it is unreadable or differs from `checksum`. */
export async function readVerifiedFile(
  directory: string,
  checksum: WeightChecksum,
): Promise<Buffer | undefined> {
  const bytes = await readFile(path.join(directory, checksum.fileName)).catch(() => undefined);
  return bytes && matchesChecksum(bytes, checksum) ? bytes : undefined;
}

export async function readWeights(assetDirectory: string): Promise<WeightFile[]> {
  const files: WeightFile[] = [];
  for (const checksum of await readWeightChecksums()) {
    const bytes = await readVerifiedFile(path.join(assetDirectory, WEIGHTS_DIRECTORY), checksum);
    if (!bytes) {
      throw new MissingWeightsError(
        `The asset ${WEIGHTS_DIRECTORY}/${checksum.fileName} is missing from ASSET_DIRECTORY or is corrupt. ` +
          "Run `npm --prefix server run assets:download`.",
      );
    }
    files.push({ fileName: checksum.fileName, bytes });
  }
  return files;
}
