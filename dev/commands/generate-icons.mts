import { readFile, writeFile } from "node:fs/promises";

import { createCanvas, loadImage } from "@napi-rs/canvas";

import { COLORS } from "../../src/constants/theme.ts";

const ASSET_DIRECTORY = new URL("../../assets/", import.meta.url);
const DEFAULT_SIZE = 1024;
/** Android masks an adaptive icon to any shape that contains the central 66 of its 108 units. */
const ADAPTIVE_SCALE = 0.52;

/** `scale` is the mark's height as a fraction of the image's. Without `background` the image is transparent. */
type IconVariant = { name: string; color: string; scale: number; background?: string; size?: number };

const { light, dark } = COLORS;
const VARIANTS: IconVariant[] = [
  { name: "icon", color: light.primary, background: light.background, scale: 0.76 },
  { name: "icon-dark", color: dark.primary, background: dark.background, scale: 0.76 },
  { name: "adaptive-icon", color: light.primary, scale: ADAPTIVE_SCALE },
  { name: "adaptive-icon-monochrome", color: "#FFFFFF", scale: ADAPTIVE_SCALE },
  { name: "notification-icon", color: "#FFFFFF", scale: 0.92, size: 96 },
  { name: "splash-icon-light", color: light.primary, scale: 1 },
  { name: "splash-icon-dark", color: dark.primary, scale: 1 },
];

const source = await readFile(new URL("source/scute.svg", ASSET_DIRECTORY), "utf8");

for (const { name, color, scale, background, size = DEFAULT_SIZE } of VARIANTS) {
  const context = createCanvas(size, size).getContext("2d");
  if (background) {
    context.fillStyle = background;
    context.fillRect(0, 0, size, size);
  }
  const mark = await loadImage(Buffer.from(source.replace("currentColor", color)));
  const margin = (size * (1 - scale)) / 2;
  context.imageSmoothingQuality = "high";
  context.drawImage(mark, margin, margin, size * scale, size * scale);
  await writeFile(new URL(`${name}.png`, ASSET_DIRECTORY), await context.canvas.encode("png"));
}
