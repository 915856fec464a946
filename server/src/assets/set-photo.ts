import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { dump } from "js-yaml";
import { PHOTO_CREDITS_FILE, readContent } from "../content/read-content.ts";
import { OperatorError } from "../operator-error.ts";
import type { PhotoCredit } from "../species/schemas.ts";
import { writePhotoFile } from "./photo-files.ts";

interface SetPhotoOptions {
  contentDirectory: string;
  assetDirectory: string;
  speciesId: string;
  imagePath: string;
  credit: PhotoCredit;
}

const CREDITS_HEADER = "# Photo credits by species id. `npm run photo:set` rewrites this file.\n";

/** Adds or replaces one guide's photo file and its credit. The next import publishes both. */
export async function setPhoto(options: SetPhotoOptions): Promise<void> {
  const { contentDirectory, assetDirectory, speciesId, imagePath, credit } = options;
  const { genera, photoCredits } = readContent(contentDirectory);
  if (!genera.some((genus) => genus.species.some(({ id }) => id === speciesId))) {
    throw new OperatorError(`No guide has the id "${speciesId}".`);
  }

  try {
    await writePhotoFile(assetDirectory, speciesId, await readFile(imagePath));
  } catch (error) {
    throw new OperatorError(`Cannot store ${imagePath} (${(error as Error).message}).`, { cause: error });
  }
  const creditsText = dump({ ...photoCredits, [speciesId]: credit }, { sortKeys: true, lineWidth: -1 });
  await writeFile(path.join(contentDirectory, PHOTO_CREDITS_FILE), CREDITS_HEADER + creditsText);
}
