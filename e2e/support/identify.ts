import { existsSync, readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import { chooseFile } from "./choose-file";
import { API_URL } from "./environment";
import { tapButton } from "./fixtures";

/** The directory that the development server uses. */
const ASSET_DIRECTORY =
  process.env.ASSET_DIRECTORY || (existsSync("../shared") ? "../shared" : "server/assets");
const PHOTO_PATH = `${ASSET_DIRECTORY}/species_photos/eublepharis_macularius.webp`;

export const hasWeights = existsSync(`${ASSET_DIRECTORY}/identify_model/weights`);
export const leopardGeckoPhoto = existsSync(PHOTO_PATH) ? readFileSync(PHOTO_PATH) : undefined;

/** Picks `photo` from the library. Without one, it picks a screenshot of the page. */
export async function pickPhoto(page: Page, photo?: Buffer): Promise<void> {
  const buffer = photo ?? (await page.screenshot());
  const file = { name: "photo", mimeType: photo ? "image/webp" : "image/png", buffer };
  await chooseFile(page, () => tapButton(page, "Pick from library"), file);
}

export async function stubIdentify(page: Page, status: number, json: unknown): Promise<void> {
  await page.route(`${API_URL}/identify`, (route) =>
    route.fulfill({ status, json, headers: { "Access-Control-Allow-Origin": "*" } }),
  );
}
