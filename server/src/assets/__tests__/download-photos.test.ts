import { existsSync } from "node:fs";
import express, { type RequestHandler } from "express";
import sharp from "sharp";
import { expect, it } from "vitest";
import { createImage, createTemporaryDirectory, PHOTO_CREDIT } from "../../../test/content-fixtures.ts";
import { startLocalServer } from "../../../test/local-server.ts";
import { downloadPhotos } from "../download-photos.ts";
import { getPhotoPath } from "../photo-files.ts";
import { createThrottledFetch } from "../throttled-fetch.ts";

const COMMONS_PAGE = "https://commons.wikimedia.org/wiki/File:K%C3%B6nigspython_(1).jpg";
const OBSERVATION_PAGE = "https://www.inaturalist.org/observations/12";

interface OriginOptions {
  commonsLicense?: string;
  observationLicense?: string | null;
  intercept?: RequestHandler;
}

/** Serves both origins' APIs and images locally. A credit's page address is only parsed, never requested. */
async function startOrigins({
  commonsLicense = "CC BY-SA 4.0",
  observationLicense = "cc-by",
  intercept,
}: OriginOptions = {}) {
  const requestPaths: string[] = [];
  const app = express();
  const baseUrl = await startLocalServer(app);
  const imageInfo = {
    thumburl: `${baseUrl}/photos/7/large.jpeg`,
    extmetadata: { LicenseShortName: { value: commonsLicense } },
  };
  const observation = {
    photos: [{ url: `${baseUrl}/photos/7/square.jpeg`, license_code: observationLicense }],
  };

  app.use((request, response, next) => {
    requestPaths.push(request.path);
    return intercept ? intercept(request, response, next) : next();
  });
  app.get("/w/api.php", ({ query }, response) => {
    const page =
      query.titles === "File:Königspython_(1).jpg" ? { imageinfo: [imageInfo] } : { missing: true };
    response.json({ query: { pages: [page] } });
  });
  app.get("/v1/observations", ({ query }, response) => {
    response.json({ results: query.id === "12" || query.uuid === "8efc-6d03" ? [observation] : [] });
  });
  app.get("/photos/7/large.jpeg", async (_request, response) =>
    response.send(await createImage().toBuffer()),
  );

  const assetDirectory = createTemporaryDirectory();
  const progressLines: string[] = [];
  const download = (...sourceUrls: string[]) =>
    downloadPhotos({
      credits: Object.fromEntries(
        sourceUrls.map((sourceUrl, index) => [`species-${index}`, { ...PHOTO_CREDIT, sourceUrl }]),
      ),
      assetDirectory,
      client: {
        urls: {
          commonsApi: `${baseUrl}/w/api.php`,
          inaturalistApi: `${baseUrl}/v1`,
          inaturalistOpenData: baseUrl,
        },
        fetchUrl: createThrottledFetch(0),
      },
      reportProgress: (line) => progressLines.push(line),
    });
  return { download, requestPaths, progressLines, firstPhotoPath: getPhotoPath(assetDirectory, "species-0") };
}

it.each([
  COMMONS_PAGE,
  OBSERVATION_PAGE,
  "https://www.inaturalist.org/observations/8efc-6d03",
  "https://www.inaturalist.org/photos/7",
])("stores the photo of %s as WebP", async (sourceUrl) => {
  const { download, firstPhotoPath } = await startOrigins();
  await download(sourceUrl);
  expect(await sharp(firstPhotoPath).metadata()).toMatchObject({ format: "webp", width: 1280 });
});

it.each<[string, string, OriginOptions]>([
  ["a non-commercial Commons license", COMMONS_PAGE, { commonsLicense: "CC BY-NC 4.0" }],
  ["a deleted Commons file", "https://commons.wikimedia.org/wiki/File:Deleted.jpg", {}],
  ["a no-derivatives observation", OBSERVATION_PAGE, { observationLicense: "cc-by-nd" }],
  ["an observation with all rights reserved", OBSERVATION_PAGE, { observationLicense: null }],
  ["a photo that left the open data", "https://www.inaturalist.org/photos/8", {}],
  ["an unsupported origin", "https://photos.example/1", {}],
])("skips %s", async (_description, sourceUrl, options) => {
  const { download, firstPhotoPath } = await startOrigins(options);
  expect(await download(sourceUrl)).toMatchObject({ skipped: 1, failed: 0 });
  expect(existsSync(firstPhotoPath)).toBe(false);
});

it("resumes with the photos that are missing", async () => {
  const { download, progressLines } = await startOrigins();
  await download(COMMONS_PAGE);
  expect(await download(COMMONS_PAGE, OBSERVATION_PAGE)).toMatchObject({ present: 1, downloaded: 1 });
  expect(progressLines).toEqual(["[1/1] species-0: downloaded", "[1/1] species-1: downloaded"]);
});

it("repeats a request that was rate limited", async () => {
  let requestCount = 0;
  const { download } = await startOrigins({
    intercept: (_request, response, next) =>
      requestCount++ ? next() : response.set("Retry-After", "0").sendStatus(429),
  });
  expect(await download(COMMONS_PAGE)).toMatchObject({ downloaded: 1 });
});

it("leaves no file for a response that is not an image", async () => {
  const { download, firstPhotoPath } = await startOrigins({
    intercept: (_request, response) => response.send("<html>"),
  });
  expect(await download("https://www.inaturalist.org/photos/7")).toMatchObject({ failed: 1 });
  expect(existsSync(firstPhotoPath)).toBe(false);
});

it("stops after five consecutive failures", async () => {
  const { download, requestPaths } = await startOrigins({
    intercept: (_request, response) => response.sendStatus(403),
  });
  await download(...Array<string>(9).fill(COMMONS_PAGE));
  expect(requestPaths).toHaveLength(5);
});
