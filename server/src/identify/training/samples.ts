import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { deserialize, serialize } from "node:v8";
import { parse } from "csv-parse/sync";
import { z } from "zod";
import { configSchema, parseConfig } from "../../config.ts";
import { OperatorError } from "../../operator-error.ts";
import {
  readReferenceSpecies,
  type FindReferenceSpecies,
  type ReferenceSpecies,
} from "../classifier/reference-species.ts";
import type { PhotoFeatures } from "../network/features.ts";
import { decodePhoto } from "../network/image.ts";
import { loadNetwork } from "../network/network.ts";
import type { Method } from "./methods.ts";
import { getFoldIndex } from "./splits.ts";

const PHOTO_DIRECTORIES = ["species_photos", "identify_photos"];
const PROGRESS_INTERVAL = 100;

const creditsSchema = z.array(
  z.object({ scientific_name: z.string(), file_name: z.string(), author: z.string() }),
);

export interface Sample {
  species: ReferenceSpecies;
  foldIndex: number;
  features: PhotoFeatures;
}

type ReferencePhoto = Omit<Sample, "features"> & { photoPath: string };

async function listReferencePhotos(
  directory: string,
  findSpecies: FindReferenceSpecies,
): Promise<ReferencePhoto[]> {
  const creditsPath = path.join(directory, "credits.csv");
  if (!existsSync(creditsPath)) {
    throw new OperatorError(
      `${creditsPath} does not exist. Set ASSET_DIRECTORY; see docs/identification.md.`,
    );
  }
  return creditsSchema.parse(parse(await readFile(creditsPath), { columns: true })).map((credit) => ({
    species: findSpecies(credit.scientific_name),
    foldIndex: getFoldIndex(credit.author),
    photoPath: path.join(directory, credit.file_name),
  }));
}

async function readThroughCache(
  cachePath: string,
  compute: () => Promise<PhotoFeatures>,
): Promise<PhotoFeatures> {
  if (existsSync(cachePath)) return deserialize(await readFile(cachePath)) as PhotoFeatures;
  const features = await compute();
  await mkdir(path.dirname(cachePath), { recursive: true });
  await writeFile(cachePath, serialize(features));
  return features;
}

/**
 * Extracts the features of every reference photo in ASSET_DIRECTORY with `method`. `cacheDirectory` keeps
 * them between runs, and must be emptied after a change to feature extraction.
 */
export async function loadSamples(method: Method, cacheDirectory?: string): Promise<Sample[]> {
  const config = parseConfig(
    configSchema.pick({ ASSET_DIRECTORY: true, IDENTIFY_THREAD_COUNT: true }),
    process.env,
  );
  const findSpecies = await readReferenceSpecies();
  const photoLists = await Promise.all(
    PHOTO_DIRECTORIES.map((name) =>
      listReferencePhotos(path.join(config.ASSET_DIRECTORY, name), findSpecies),
    ),
  );
  const photos = photoLists.flat();
  const runNetwork = await loadNetwork(config.ASSET_DIRECTORY, config.IDENTIFY_THREAD_COUNT);

  const samples: Sample[] = [];
  for (const { photoPath, ...photo } of photos) {
    const compute = async (): Promise<PhotoFeatures> =>
      method.extractFeatures(runNetwork, await decodePhoto(await readFile(photoPath)));
    const cachePath =
      cacheDirectory && path.join(cacheDirectory, method.name, `${path.basename(photoPath)}.features`);
    samples.push({
      ...photo,
      features: await (cachePath ? readThroughCache(cachePath, compute) : compute()),
    });
    if (samples.length % PROGRESS_INTERVAL === 0) {
      console.error(`Features (${method.name}): ${samples.length} of ${photos.length} photos`);
    }
  }
  return samples;
}
