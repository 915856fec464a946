import { existsSync } from "node:fs";
import type { PhotoCreditsFile } from "../content/file-schemas.ts";
import { getPhotoPath, writePhotoFile } from "./photo-files.ts";
import { fetchOriginPhoto, type OriginClient } from "./photo-origins.ts";

interface DownloadPhotosOptions {
  credits: PhotoCreditsFile;
  assetDirectory: string;
  client: OriginClient;
  reportProgress: (line: string) => void;
}

export interface DownloadCounts {
  present: number;
  downloaded: number;
  skipped: number;
  failed: number;
}

/** This many failures in a row indicate a lost connection or a block, so the run stops. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

/** Downloads the credited photos that `assetDirectory` lacks, so a second run resumes the first. */
export async function downloadPhotos(options: DownloadPhotosOptions): Promise<DownloadCounts> {
  const { credits, assetDirectory, client, reportProgress } = options;
  const missingCredits = Object.entries(credits).filter(
    ([id]) => !existsSync(getPhotoPath(assetDirectory, id)),
  );
  const counts = {
    present: Object.keys(credits).length - missingCredits.length,
    downloaded: 0,
    skipped: 0,
    failed: 0,
  };
  let consecutiveFailureCount = 0;

  for (const [index, [speciesId, { sourceUrl }]] of missingCredits.entries()) {
    const prefix = `[${index + 1}/${missingCredits.length}] ${speciesId}`;
    try {
      const photo = await fetchOriginPhoto(client, sourceUrl);
      if ("image" in photo) {
        await writePhotoFile(assetDirectory, speciesId, photo.image);
        counts.downloaded++;
        reportProgress(`${prefix}: downloaded`);
      } else {
        counts.skipped++;
        reportProgress(`${prefix}: skipped, ${photo.skipReason}`);
      }
      consecutiveFailureCount = 0;
    } catch (error) {
      counts.failed++;
      reportProgress(`${prefix}: failed, ${(error as Error).message}`);
      if (++consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) {
        reportProgress(`Stopped after ${consecutiveFailureCount} consecutive failures.`);
        break;
      }
    }
  }
  return counts;
}
