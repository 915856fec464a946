import { execFileSync } from "node:child_process";

export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4300);
export const API_PORT = PREVIEW_PORT + 1;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
export const CHROMIUM_ARGUMENTS = ["--disable-gpu", "--use-fake-device-for-media-stream"];
