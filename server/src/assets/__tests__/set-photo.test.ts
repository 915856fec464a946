import { writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { expect, it } from "vitest";
import {
  createImage,
  createTemporaryDirectory,
  PHOTO_CREDIT,
  writeContent,
} from "../../../test/content-fixtures.ts";
import { readContent } from "../../content/read-content.ts";
import { getPhotoPath } from "../photo-files.ts";
import { setPhoto } from "../set-photo.ts";

const existingCredits = { "python-regius": PHOTO_CREDIT, "python-sebae": PHOTO_CREDIT };

async function createOptions() {
  const imagePath = path.join(createTemporaryDirectory(), "photo.jpg");
  await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: "N" } })
    .toFile(imagePath);
  return {
    contentDirectory: writeContent({ photoCredits: existingCredits }),
    assetDirectory: createTemporaryDirectory(),
    speciesId: "python-regius",
    imagePath,
    credit: { ...PHOTO_CREDIT, author: "Studio: #1" },
  };
}

it("replaces one credit and keeps the others", async () => {
  const options = await createOptions();
  await setPhoto(options);
  expect(readContent(options.contentDirectory).photoCredits).toEqual({
    ...existingCredits,
    "python-regius": options.credit,
  });
});

it("stores the photo without its EXIF data", async () => {
  const options = await createOptions();
  await setPhoto(options);
  const { format, exif } = await sharp(getPhotoPath(options.assetDirectory, "python-regius")).metadata();
  expect({ format, exif }).toEqual({ format: "webp", exif: undefined });
});

it("rejects an id without a guide", async () => {
  await expect(setPhoto({ ...(await createOptions()), speciesId: "boa-unknown" })).rejects.toThrow(
    "boa-unknown",
  );
});

it("keeps the credit when the file is not an image", async () => {
  const options = await createOptions();
  await writeFile(options.imagePath, "not an image");
  await expect(setPhoto(options)).rejects.toThrow("photo.jpg");
  expect(readContent(options.contentDirectory).photoCredits).toEqual(existingCredits);
});
