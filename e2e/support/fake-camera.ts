import { writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createCanvas, loadImage } from "@napi-rs/canvas";

import { CHROMIUM_ARGUMENTS, CHROMIUM_PATH } from "./environment";

const VIDEO_PATH = path.join(tmpdir(), `scute-camera-${process.pid}.mjpeg`);
const FRAME = { width: 640, height: 480, margin: 40 };

/** Writes `png` on a white frame as the video file of Chromium's fake camera, which reads it at each start. */
export async function writeCameraFrame(png: Buffer): Promise<void> {
  const image = await loadImage(png);
  const canvas = createCanvas(FRAME.width, FRAME.height);
  const context = canvas.getContext("2d");
  const scale = Math.min(
    (FRAME.width - 2 * FRAME.margin) / image.width,
    (FRAME.height - 2 * FRAME.margin) / image.height,
  );
  const [width, height] = [image.width * scale, image.height * scale];
  context.fillStyle = "white";
  context.fillRect(0, 0, FRAME.width, FRAME.height);
  context.drawImage(image, (FRAME.width - width) / 2, (FRAME.height - height) / 2, width, height);
  writeFileSync(VIDEO_PATH, await canvas.encode("jpeg", 90));
}

/** Playwright options that allow the camera and show it a video file that belongs to this worker process. */
export const FAKE_CAMERA_OPTIONS = {
  permissions: ["camera"],
  launchOptions: {
    executablePath: CHROMIUM_PATH,
    args: [...CHROMIUM_ARGUMENTS, `--use-file-for-fake-video-capture=${VIDEO_PATH}`],
  },
};
