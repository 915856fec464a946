import { readAssetDirectory } from "../assets/asset-directory.ts";
import { downloadPhotos } from "../assets/download-photos.ts";
import { PUBLIC_ORIGIN_URLS } from "../assets/photo-origins.ts";
import { createThrottledFetch } from "../assets/throttled-fetch.ts";
import { CONTENT_DIRECTORY, readContent } from "../content/read-content.ts";
import { downloadWeights, WEIGHTS_BASE_URL } from "../identify/network/download-weights.ts";
import { readWeightChecksums } from "../identify/network/weights.ts";
import { OperatorError, runEntryPoint } from "../operator-error.ts";

/** iNaturalist asks for at most 60 requests a minute. */
const REQUEST_INTERVAL_MS = 1000;
const WEIGHTS_REQUEST_INTERVAL_MS = 100;

await runEntryPoint(async () => {
  const assetDirectory = readAssetDirectory();
  console.log(`Downloading to ${assetDirectory}`);

  const { present, downloaded, skipped, failed } = await downloadPhotos({
    credits: readContent(CONTENT_DIRECTORY).photoCredits,
    assetDirectory,
    client: { urls: PUBLIC_ORIGIN_URLS, fetchUrl: createThrottledFetch(REQUEST_INTERVAL_MS) },
    reportProgress: console.log,
  });
  console.log(`Photos: ${present} present, ${downloaded} downloaded, ${skipped} skipped, ${failed} failed.`);

  const checksums = await readWeightChecksums();
  const fetchUrl = createThrottledFetch(WEIGHTS_REQUEST_INTERVAL_MS);
  const weightCount = await downloadWeights({
    assetDirectory,
    baseUrl: WEIGHTS_BASE_URL,
    checksums,
    fetchUrl,
  });
  console.log(`Model weights: ${checksums.length - weightCount} present, ${weightCount} downloaded.`);

  if (failed > 0) throw new OperatorError("Some downloads failed. Run the command again to resume.");
});
