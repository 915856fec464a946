import { clamp } from "es-toolkit";
import sharp, { type Region, type Sharp } from "sharp";

/** Interleaved 8-bit sRGB pixels. */
export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Leaves enough detail to crop to an animal that fills a third of the frame. */
const DECODED_SIZE = 1024;
/** A view has about as many pixels as a square of this side, the network's training size. */
const VIEW_SIZE = 300;
const MAX_VIEW_ASPECT_RATIO = 3;

async function toRgbImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function openRgbImage({ pixels, width, height }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** Decodes `photo` upright, opaque and at most `DECODED_SIZE` pixels on each side. */
export function decodePhoto(photo: Uint8Array): Promise<RgbImage> {
  return toRgbImage(
    sharp(photo, { autoOrient: true, failOn: "error" })
      .resize(DECODED_SIZE, DECODED_SIZE, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .toColourspace("srgb"),
  );
}

/** Scales `region` to a fixed pixel count, so that inference time does not depend on the photo. */
export function createView(image: RgbImage, region: Region, { isMirrored = false } = {}): Promise<RgbImage> {
  const aspectRatio = clamp(region.width / region.height, 1 / MAX_VIEW_ASPECT_RATIO, MAX_VIEW_ASPECT_RATIO);
  const width = Math.round(VIEW_SIZE * Math.sqrt(aspectRatio));
  const height = Math.round(VIEW_SIZE / Math.sqrt(aspectRatio));
  return toRgbImage(
    openRgbImage(image)
      .extract(region)
      .resize(width, height, { fit: "fill", kernel: "cubic" })
      .flop(isMirrored),
  );
}
