import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { readBody, type FetchUrl } from "../../assets/throttled-fetch.ts";
import { OperatorError } from "../../operator-error.ts";
import { matchesChecksum, readVerifiedFile, WEIGHTS_DIRECTORY, type WeightChecksum } from "./weights.ts";

/** EfficientNet-Lite4 (Apache-2.0) as exported by the W3C Web Machine Learning group, pinned to a commit. */
export const WEIGHTS_BASE_URL =
  "https://raw.githubusercontent.com/webmachinelearning/test-data/cd6633bd4b3bccd222ddd807d8b2f33b2dfc8f2a/models/efficientnet_fp16_nchw_optimized/weights";

interface DownloadWeightsOptions {
  assetDirectory: string;
  baseUrl: string;
  checksums: WeightChecksum[];
  fetchUrl: FetchUrl;
}

async function fetchVerifiedFile(
  { baseUrl, fetchUrl }: DownloadWeightsOptions,
  checksum: WeightChecksum,
): Promise<Buffer> {
  const bytes = await fetchUrl(`${baseUrl}/${checksum.fileName}`)
    .then(readBody)
    .catch((error: Error) => {
      throw new OperatorError(
        `Cannot download ${checksum.fileName} (${error.message}). Run the command again to resume.`,
      );
    });
  if (!matchesChecksum(bytes, checksum)) {
    throw new OperatorError(`The download of ${checksum.fileName} does not match its SHA-256 checksum.`);
  }
  return bytes;
}

/** Downloads each weight file that is absent or corrupt, and returns the number of downloads. */
export async function downloadWeights(options: DownloadWeightsOptions): Promise<number> {
  const outputDirectory = path.join(options.assetDirectory, WEIGHTS_DIRECTORY);
  await mkdir(outputDirectory, { recursive: true });
  let downloadedCount = 0;
  for (const checksum of options.checksums) {
    if (await readVerifiedFile(outputDirectory, checksum)) continue;
    await writeFile(
      path.join(outputDirectory, checksum.fileName),
      await fetchVerifiedFile(options, checksum),
    );
    downloadedCount++;
  }
  return downloadedCount;
}
