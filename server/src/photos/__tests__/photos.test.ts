import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { createAnimalRecord } from "../../../dev/record-factories.ts";
import { signInTestAccount } from "../../../test/test-account.ts";
import { createTestApp } from "../../../test/test-app.ts";
import { runMaintenance } from "../../maintenance.ts";
import { MAX_PHOTO_BYTES_PER_ACCOUNT } from "../repository.ts";
import { animalPhotosTable } from "../tables.ts";

const PHOTO_ID = randomUUID();

function createImage(width = 8, height = 8) {
  return sharp({ create: { width, height, channels: 3, background: "green" } });
}

const photo = await createImage().jpeg().toBuffer();

async function createPhotoApp() {
  const app = await createTestApp();
  const account = await signInTestAccount(app);
  const uploadPhoto = (content = photo, id: string = PHOTO_ID) =>
    account.client.put(`/photos/${id}`).type("image/jpeg").send(content);
  const downloadPhoto = () => account.client.get(`/photos/${PHOTO_ID}`);
  async function runMaintenanceAfterTwoDays() {
    await app.database.update(animalPhotosTable).set({ uploadedAt: sql`now() - interval '2 days'` });
    await runMaintenance(app.database);
  }
  return { app, ...account, uploadPhoto, downloadPhoto, runMaintenanceAfterTwoDays };
}

describe("upload and download", () => {
  it("returns the bytes with private, immutable cache headers", async () => {
    const { uploadPhoto, downloadPhoto } = await createPhotoApp();
    await uploadPhoto().expect(204);
    await downloadPhoto()
      .expect(200, photo)
      .expect("Cache-Control", /^private,.*immutable$/);
  });

  it("answers 404 to another account", async () => {
    const { app, uploadPhoto } = await createPhotoApp();
    await uploadPhoto();
    await (await signInTestAccount(app)).client.get(`/photos/${PHOTO_ID}`).expect(404);
  });

  it("keeps the first bytes of an id", async () => {
    const { uploadPhoto, downloadPhoto } = await createPhotoApp();
    await uploadPhoto();
    await uploadPhoto(await createImage(16).jpeg().toBuffer()).expect(204);
    await downloadPhoto().expect(200, photo);
  });

  it.each([
    ["text", 415, () => Buffer.from("<html></html>")],
    ["an empty body", 415, () => Buffer.alloc(0)],
    ["a PNG image", 415, () => createImage().png().toBuffer()],
    ["more than 10 MB", 413, () => Buffer.concat([photo, Buffer.alloc(10 * 1024 * 1024)])],
    [
      "more than 50 megapixels",
      413,
      () => createImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
  ])("refuses %s with %i", async (_description, status, createContent) => {
    const { uploadPhoto, downloadPhoto } = await createPhotoApp();
    await uploadPhoto(await createContent()).expect(status);
    await downloadPhoto().expect(404);
  });

  it("refuses a photo above the account's quota", async () => {
    const { app, accountId, uploadPhoto } = await createPhotoApp();
    // PostgreSQL generates and compresses the content, so the test transfers none of it.
    await app.database.execute(sql`
      insert into animal_photos (owner_id, id, content)
      select ${accountId}, index, repeat('a', ${MAX_PHOTO_BYTES_PER_ACCOUNT / 50})::bytea
      from generate_series(1, 50) as index`);
    expect((await uploadPhoto().expect(413)).body.code).toBe("photo_quota_reached");
  });
});

describe("GET /photos/missing", () => {
  it("lists the photos of live animals that were not uploaded", async () => {
    const { client, sync, uploadPhoto } = await createPhotoApp();
    const missingPhotoId = randomUUID();
    const deletedAnimal = createAnimalRecord(randomUUID(), { deleted: true });
    await sync([deletedAnimal, ...[PHOTO_ID, missingPhotoId, null].map((id) => createAnimalRecord(id))]);
    await uploadPhoto();
    await client.get("/photos/missing").expect(200, { photoIds: [missingPhotoId] });
  });

  it("ignores another account's photo with the same id", async () => {
    const { app, uploadPhoto } = await createPhotoApp();
    await uploadPhoto();
    const { client, sync } = await signInTestAccount(app);
    await sync([createAnimalRecord(PHOTO_ID)]);
    await client.get("/photos/missing").expect(200, { photoIds: [PHOTO_ID] });
  });
});

describe("maintenance", () => {
  it("keeps an animal's photo", async () => {
    const { sync, uploadPhoto, downloadPhoto, runMaintenanceAfterTwoDays } = await createPhotoApp();
    await sync([createAnimalRecord(PHOTO_ID)]);
    await uploadPhoto();
    await runMaintenanceAfterTwoDays();
    await downloadPhoto().expect(200);
  });

  it("keeps a new photo whose record has not arrived", async () => {
    const { app, uploadPhoto, downloadPhoto } = await createPhotoApp();
    await uploadPhoto();
    await runMaintenance(app.database);
    await downloadPhoto().expect(200);
  });

  it("deletes a photo that no live animal has", async () => {
    const { sync, uploadPhoto, downloadPhoto, runMaintenanceAfterTwoDays } = await createPhotoApp();
    await sync([createAnimalRecord(PHOTO_ID, { deleted: true }), createAnimalRecord(randomUUID())]);
    await uploadPhoto();
    await runMaintenanceAfterTwoDays();
    await downloadPhoto().expect(404);
  });
});
