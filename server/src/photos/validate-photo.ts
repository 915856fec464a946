import sharp from "sharp";
import { HttpError } from "../http/problem.ts";

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const MAX_PHOTO_PIXELS = 50_000_000;

/** Throws a 415 unless `body` is an image in one of `formats`, and a 413 above the pixel limit. Reads only the header. */
export async function validatePhoto(body: unknown, formats = ["jpeg"]): Promise<Buffer> {
  const unsupportedError = new HttpError(
    415,
    "unsupported_photo",
    `The photo must be a ${formats.map((format) => format.toUpperCase()).join(" or ")} image.`,
  );
  if (!Buffer.isBuffer(body) || body.length === 0) throw unsupportedError;
  const metadata = await sharp(body, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!metadata || !formats.includes(metadata.format)) throw unsupportedError;
  if (metadata.width * metadata.height > MAX_PHOTO_PIXELS) {
    throw new HttpError(413, "photo_too_large", `The photo exceeds the limit of ${MAX_PHOTO_PIXELS} pixels.`);
  }
  return body;
}
