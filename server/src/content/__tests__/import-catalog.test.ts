import { writeFile } from "node:fs/promises";
import supertest from "supertest";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { z } from "zod";
import {
  buildSpecies,
  createImage,
  createTemporaryDirectory,
  importContent,
  PHOTO_CREDIT,
} from "../../../test/content-fixtures.ts";
import { createTestApp } from "../../../test/test-app.ts";
import { createTestDatabase } from "../../../test/test-database.ts";
import { getPhotoPath, writePhotoFile } from "../../assets/photo-files.ts";
import { speciesGroupSchema, speciesSchema } from "../../species/schemas.ts";
import { importCatalog } from "../import-catalog.ts";
import { loadCatalog } from "../load-catalog.ts";
import { CONTENT_DIRECTORY } from "../read-content.ts";

const photoCredits = { "python-regius": PHOTO_CREDIT };

async function createAppWithPhoto() {
  const app = await createTestApp();
  const assetDirectory = createTemporaryDirectory();
  await writePhotoFile(assetDirectory, "python-regius", await createImage().toBuffer());
  await importContent(app.database, { photoCredits, assetDirectory });
  const getGuide = async () => (await app.api.get("/species/python-regius")).body;
  return { ...app, assetDirectory, getGuide };
}

describe("importing guides", () => {
  it("serves the project's content, in every group, in the documented shape", async () => {
    const { api, database } = await createTestApp();
    const catalog = loadCatalog(CONTENT_DIRECTORY);
    await importCatalog(database, catalog, createTemporaryDirectory());
    const guides = z.array(speciesSchema.strict()).parse((await api.get("/species")).body);
    expect(guides).toHaveLength(catalog.entries.length);
    expect(new Set(guides.map(({ group }) => group))).toEqual(new Set(speciesGroupSchema.options));
  });

  it("changes updatedAt only for the guides that changed", async () => {
    const { api, database } = await createTestApp();
    await importContent(database, { species: [buildSpecies("regius"), buildSpecies("sebae")] });
    const [regius, sebae] = (await api.get("/species")).body;
    await importContent(database, {
      species: [buildSpecies("regius"), buildSpecies("sebae", { habitat: "wetland" })],
    });
    const { body } = await api.get("/species");
    expect(body[0]).toEqual(regius);
    expect(body[1].updatedAt > sebae.updatedAt).toBe(true);
  });

  it("writes each guide once when two imports run together", async () => {
    const database = await createTestDatabase();
    const results = await Promise.all([importContent(database), importContent(database)]);
    expect(results.map(({ writtenCount }) => writtenCount).sort()).toEqual([0, 1]);
  });

  it("deletes a family that no longer has a guide", async () => {
    const { api, database } = await createTestApp();
    await importContent(database);
    await importContent(database, {
      genus: { family: "Boidae" },
      family: { family: "Boidae", commonName: "Boas" },
    });
    await api.get("/taxa").expect(200, [
      { id: "reptilia", rank: "class", name: "Reptilia", commonName: "Reptiles", parentId: null },
      {
        id: "squamata",
        rank: "order",
        name: "Squamata",
        commonName: "Lizards and Snakes",
        parentId: "reptilia",
      },
      { id: "boidae", rank: "family", name: "Boidae", commonName: "Boas", parentId: "squamata" },
    ]);
  });

  it("takes text from the species, genus or family, and appends the notes", async () => {
    const { api, database } = await createTestApp();
    await importContent(database, {
      genus: { text: { diet: "Genus diet.", breeding: "Genus breeding." } },
      species: [buildSpecies("regius", { text: { diet: "Own diet." }, notes: { health: "Own note." } })],
    });
    const { body } = await api.get("/species/python-regius");
    expect(body).toMatchObject({
      diet: "Own diet.",
      breeding: "Genus breeding.",
      health: "Family health.\n\nOwn note.",
    });
  });

  it("numbers each cited source once and links the topics to it", async () => {
    const { api, database } = await createTestApp();
    const species = buildSpecies("regius", {
      humidity: { percent: [50, 60], published: "austria_annex_3" },
      enclosure: {
        sizeCm: [120, 60, 60],
        type: "terrarium",
        derived: "A rule",
        derivedFrom: "austria_annex_3",
      },
      uvb: { zone: 1, indexMax: 1, derived: "A zone", derivedFrom: "baines_2016" },
    });
    await importContent(database, { species: [species] });
    const { body } = await api.get("/species/python-regius");
    expect(body.provenance).toMatchObject({
      temperature: { sourceType: "estimate", sourceNumber: null, note: null },
      humidity: { sourceType: "published", sourceNumber: 1, note: null },
      uvb: { sourceType: "derived", sourceNumber: 2, note: "A zone" },
    });
    expect(body.sources).toMatchObject([
      { number: 1, supports: ["humidity", "enclosure"] },
      { number: 2, supports: ["uvb"] },
      { number: 3, supports: ["names"], url: species.taxonUrl },
    ]);
    expect(body.furtherReading).not.toContainEqual(expect.objectContaining({ url: body.sources[1].url }));
  });
});

describe("importing photos", () => {
  it.each([
    ["photoUrl", 1280, 640],
    ["thumbnailUrl", 440, 330],
  ])("serves %s to any origin as an immutable WebP", async (field, width, height) => {
    const { getGuide } = await createAppWithPhoto();
    const response = await supertest((await getGuide())[field])
      .get("")
      .expect("Cache-Control", /immutable/)
      .expect("Cross-Origin-Resource-Policy", "cross-origin");
    expect(await sharp(response.body).metadata()).toMatchObject({ format: "webp", width, height });
  });

  it("crops the thumbnail at the credit's cropPosition", async () => {
    const { database, assetDirectory, getGuide } = await createAppWithPhoto();
    const redOnTheRight = createImage("blue").extend({ right: 4000, background: "red" });
    await writePhotoFile(assetDirectory, "python-regius", await redOnTheRight.toBuffer());
    await importContent(database, { photoCredits, assetDirectory });

    await importContent(database, {
      photoCredits: { "python-regius": { ...PHOTO_CREDIT, cropPosition: "left" } },
      assetDirectory,
    });

    const guide = await getGuide();
    const { dominant } = await sharp((await supertest(guide.thumbnailUrl).get("")).body).stats();
    expect(dominant.b).toBeGreaterThan(dominant.r);
    expect(guide.cropPosition).toBe("left");
  });

  it("gives a guide no credit without its photo", async () => {
    const { api, database } = await createTestApp();
    await importContent(database, { photoCredits });
    const { body } = await api.get("/species/python-regius");
    expect(body).toMatchObject({ photoUrl: null, thumbnailUrl: null, photoCredit: null });
  });

  it("keeps a stored photo when the asset directory is empty", async () => {
    const { database, getGuide } = await createAppWithPhoto();
    const guide = await getGuide();
    await importContent(database, { photoCredits });
    expect(await getGuide()).toEqual({ ...guide, photoCredit: PHOTO_CREDIT });
  });

  it("never shows a stored photo under the credit of another", async () => {
    const { database, getGuide } = await createAppWithPhoto();
    await importContent(database, {
      photoCredits: { "python-regius": { ...PHOTO_CREDIT, sourceUrl: "https://photos.example/2" } },
    });
    expect((await getGuide()).photoUrl).toBeNull();
  });

  it("gives a replaced photo a new URL and deletes the old one", async () => {
    const { database, assetDirectory, getGuide } = await createAppWithPhoto();
    const { photoUrl } = await getGuide();
    await writePhotoFile(assetDirectory, "python-regius", await createImage("red").toBuffer());
    await importContent(database, { photoCredits, assetDirectory });
    await supertest((await getGuide()).photoUrl)
      .get("")
      .expect(200);
    await supertest(photoUrl).get("").expect(404);
  });

  it("changes nothing when a photo cannot be decoded", async () => {
    const { database, assetDirectory, getGuide } = await createAppWithPhoto();
    const guide = await getGuide();
    await writeFile(getPhotoPath(assetDirectory, "python-regius"), "not an image");
    const species = [buildSpecies("regius", { habitat: "wetland" })];
    await expect(importContent(database, { species, photoCredits, assetDirectory })).rejects.toThrow(
      "python_regius.webp",
    );
    expect(await getGuide()).toEqual(guide);
  });

  it("builds URLs from the requested host without PUBLIC_URL", async () => {
    const { api } = await createAppWithPhoto();
    await api.get("/species/summaries");
    const { body } = await api.get("/species/summaries").set("Host", "laptop.example:3000");
    expect(body[0].thumbnailUrl).toMatch(/^http:\/\/laptop\.example:3000\/media\//);
  });

  it("builds URLs from PUBLIC_URL when it is set", async () => {
    const { database } = await createAppWithPhoto();
    const { api } = await createTestApp({ database, config: { PUBLIC_URL: "https://api.example" } });
    expect((await api.get("/species/python-regius")).body.photoUrl).toMatch(
      /^https:\/\/api\.example\/media\//,
    );
  });
});
