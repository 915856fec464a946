import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { encodeFullPhoto } from "../media/photo-encoding.ts";

export function getPhotoPath(assetDirectory: string, speciesId: string): string {
  return path.join(assetDirectory, "species_photos", `${speciesId.replaceAll("-", "_")}.webp`);
}

/** Encodes `image` and stores it through a rename, so that an interruption leaves no partial photo. */
export async function writePhotoFile(
  assetDirectory: string,
  speciesId: string,
  image: Buffer,
): Promise<void> {
  const photo = await encodeFullPhoto(image);
  const photoPath = getPhotoPath(assetDirectory, speciesId);
  await mkdir(path.dirname(photoPath), { recursive: true });
  await writeFile(`${photoPath}.partial`, photo);
  await rename(`${photoPath}.partial`, photoPath);
}
