import { existsSync } from "node:fs";
import { readFile, symlink } from "node:fs/promises";
import path from "node:path";
import { once } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { parseDevelopmentConfig } from "../../../dev/development-config.ts";
import { createImage, createTemporaryDirectory } from "../../../test/content-fixtures.ts";
import { createLogger } from "../../logger.ts";
import { createWorkerIdentifier } from "../identifier.ts";
import { decodePhoto } from "../network/image.ts";
import { MissingWeightsError, WEIGHTS_DIRECTORY } from "../network/weights.ts";

const { ASSET_DIRECTORY } = parseDevelopmentConfig(process.env);
const PHOTO_PATH = path.join(ASSET_DIRECTORY, "species_photos/python_regius.webp");

function createIdentifier(assetDirectory: string) {
  return createWorkerIdentifier(
    { ASSET_DIRECTORY: assetDirectory, IDENTIFY_THREAD_COUNT: 2 },
    createLogger("silent"),
  );
}

const getSharedIdentifier = once(() => createIdentifier(ASSET_DIRECTORY));
const plainImage = await decodePhoto(await createImage("grey").toBuffer());

describe.runIf(existsSync(path.join(ASSET_DIRECTORY, WEIGHTS_DIRECTORY)))(
  "the real model",
  { timeout: 120_000 },
  () => {
    // This photo is a training photo: the test checks the pipeline, and identify:evaluate the accuracy.
    it.runIf(existsSync(PHOTO_PATH))("recognizes a ball python", async () => {
      const candidates = await getSharedIdentifier().identify(await decodePhoto(await readFile(PHOTO_PATH)));
      expect(candidates[0]?.species.scientificName).toBe("Python regius");
    });

    it("finds no animal in a plain image", async () => {
      expect(await getSharedIdentifier().identify(plainImage)).toEqual([]);
    });

    it("loads weights that arrive after the start", async () => {
      const assetDirectory = createTemporaryDirectory();
      const { identify } = createIdentifier(assetDirectory);
      await expect(identify(plainImage)).rejects.toThrow(MissingWeightsError);
      await symlink(
        path.resolve(ASSET_DIRECTORY, "identify_model"),
        path.join(assetDirectory, "identify_model"),
      );
      expect(await identify(plainImage)).toEqual([]);
    });
  },
);
