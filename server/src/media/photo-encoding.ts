import sharp from "sharp";
import type { CropPosition } from "../species/schemas.ts";

const FULL_EDGE_PX = 1280;
/** The shape of the app's species cards, and close to that of most photos, so little is cropped. */
const THUMBNAIL_SIZE_PX = { width: 440, height: 330 };
const WEBP_QUALITY = 75;

/** Returns `image` as upright WebP of at most 1,280 px without metadata, which can hold a GPS position. */
export async function encodeFullPhoto(image: Buffer): Promise<Buffer> {
  const { format, width, height, exif, xmp } = await sharp(image).metadata();
  // A second lossy encoding would only lose detail.
  if (format === "webp" && Math.max(width, height) <= FULL_EDGE_PX && !exif && !xmp) return image;
  return sharp(image)
    .autoOrient()
    .resize(FULL_EDGE_PX, FULL_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();
}

/** Crops at `position`, or at the center. Sharp's attention strategy prefers bright scenery. */
export function encodeThumbnail(image: Buffer, position?: CropPosition): Promise<Buffer> {
  return sharp(image)
    .autoOrient()
    .resize({ ...THUMBNAIL_SIZE_PX, position })
    .webp({ quality: WEBP_QUALITY, effort: 2 })
    .toBuffer();
}
