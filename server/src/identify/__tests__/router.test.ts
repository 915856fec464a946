import { range } from "es-toolkit";
import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";
import { createImage, createTemporaryDirectory, importContent } from "../../../test/content-fixtures.ts";
import { countAllRows } from "../../../test/count-all-rows.ts";
import { createTestApp } from "../../../test/test-app.ts";
import { createLogger } from "../../logger.ts";
import { MAX_PHOTO_BYTES } from "../../photos/validate-photo.ts";
import type { Candidate } from "../classifier/classifier.ts";
import { createWorkerIdentifier, type Identifier } from "../identifier.ts";
import { QUEUE_CAPACITY } from "../router.ts";
import { buildReferenceSpecies } from "./fixtures.ts";

const jpegPhoto = await createImage().toBuffer();

async function createIdentifyApp(identify: Identifier["identify"] = async () => [], config = {}) {
  const app = await createTestApp({ identifier: { identify }, config });
  return {
    ...app,
    uploadPhoto: (photo: Buffer = jpegPhoto) => app.api.post("/identify").attach("photo", photo, "photo.jpg"),
  };
}

describe("POST /identify", () => {
  it("links a species to its guide, under the guide's name", async () => {
    const species = buildReferenceSpecies("Python regius");
    const { database, uploadPhoto } = await createIdentifyApp(async () => [{ species, confidence: 0.95 }]);
    await importContent(database);
    expect((await uploadPhoto()).body).toEqual([
      {
        speciesName: "Snake regius",
        speciesId: "python-regius",
        scientificName: "Python regius",
        group: "snakes",
        confidence: 0.95,
        confidenceLabel: "likely",
        isVenomous: false,
      },
    ]);
  });

  it("stores nothing of the photo", async () => {
    const { database, uploadPhoto } = await createIdentifyApp();
    await uploadPhoto().expect(200);
    expect(await countAllRows(database)).toBe(0);
  });

  it("keeps a venomous species that has no guide", async () => {
    const species = buildReferenceSpecies("Vipera berus", { commonName: "Adder", isVenomous: true });
    const { uploadPhoto } = await createIdentifyApp(async () => [{ species, confidence: 0.05 }]);
    expect((await uploadPhoto()).body).toMatchObject([
      { speciesName: "Adder", speciesId: null, isVenomous: true, confidenceLabel: "long_shot" },
    ]);
  });

  it("hands the model an upright photo", async () => {
    const identify = vi.fn(async () => []);
    const { uploadPhoto } = await createIdentifyApp(identify);
    await uploadPhoto(await createImage().withMetadata({ orientation: 6 }).toBuffer());
    expect(identify).toHaveBeenCalledWith(expect.objectContaining({ width: 512, height: 1024 }));
  });

  it.each([
    ["a transparent PNG", () => createImage().ensureAlpha(0.5).png()],
    ["a 16-bit greyscale PNG", () => createImage().toColourspace("grey16").png()],
    ["a CMYK JPEG", () => createImage().toColourspace("cmyk")],
    ["a WebP image", () => createImage().webp()],
  ])("decodes %s to three 8-bit channels", async (_name, createPipeline) => {
    const identify = vi.fn<Identifier["identify"]>(async () => []);
    const { uploadPhoto } = await createIdentifyApp(identify);
    await uploadPhoto(await createPipeline().toBuffer()).expect(200);
    expect(identify.mock.calls[0]?.[0].pixels.length).toBe(1024 * 512 * 3);
  });

  it.each([
    ["an empty file", 415, "unsupported_photo", async () => Buffer.alloc(0)],
    ["a text file", 415, "unsupported_photo", async () => Buffer.from("not an image")],
    ["a GIF", 415, "unsupported_photo", () => createImage().resize(8).gif().toBuffer()],
    ["a truncated JPEG", 422, "corrupt_photo", async () => jpegPhoto.subarray(0, jpegPhoto.length / 2)],
    ["a file above 10 MB", 413, "photo_too_large", async () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    [
      "a photo above 50 megapixels",
      413,
      "photo_too_large",
      () =>
        sharp({ create: { width: 8000, height: 6300, channels: 3, background: "green" } })
          .jpeg()
          .toBuffer(),
    ],
  ])("refuses %s with status %i", async (_name, status, code, createPhoto) => {
    const { uploadPhoto } = await createIdentifyApp();
    expect((await uploadPhoto(await createPhoto())).body).toMatchObject({ status, code });
  });

  it("refuses a file under another field name", async () => {
    const { api } = await createIdentifyApp();
    const response = await api.post("/identify").attach("image", jpegPhoto, "photo.jpg");
    expect(response.body).toMatchObject({ status: 400, code: "invalid_upload" });
  });

  it("refuses a body that is not multipart", async () => {
    const { api } = await createIdentifyApp();
    expect((await api.post("/identify").send({})).body).toMatchObject({
      status: 400,
      code: "invalid_upload",
    });
  });

  it("answers 503 with Retry-After when the queue is full, and completes the queued photos", async () => {
    const inference = Promise.withResolvers<Candidate[]>();
    const { uploadPhoto } = await createIdentifyApp(() => inference.promise);
    const responses = range(QUEUE_CAPACITY + 1).map(async () => uploadPhoto());

    const refusal = await Promise.race(responses);
    inference.resolve([]);

    expect(refusal.body).toMatchObject({ status: 503, code: "identify_busy" });
    expect(refusal.headers["retry-after"]).toBe("5");
    expect((await Promise.all(responses)).filter(({ ok }) => ok)).toHaveLength(QUEUE_CAPACITY);
  });

  it("limits the photos from one address", async () => {
    const { uploadPhoto } = await createIdentifyApp(undefined, { IDENTIFY_RATE_LIMIT_PER_MINUTE: 1 });
    await uploadPhoto().expect(200);
    expect((await uploadPhoto()).body).toMatchObject({ status: 429, code: "rate_limited" });
  });

  it("names the missing asset when the weights are absent", async () => {
    const config = { ASSET_DIRECTORY: createTemporaryDirectory(), IDENTIFY_THREAD_COUNT: 1 };
    const { uploadPhoto } = await createIdentifyApp(
      createWorkerIdentifier(config, createLogger("silent")).identify,
    );
    expect((await uploadPhoto()).body).toMatchObject({
      status: 503,
      code: "identify_not_set_up",
      detail: expect.stringContaining("identify_model/weights"),
    });
  });
});
