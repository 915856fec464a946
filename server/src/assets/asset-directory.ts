import { configSchema, parseConfig } from "../config.ts";

/** Reads ASSET_DIRECTORY for a command that needs no other setting. */
export function readAssetDirectory(): string {
  return parseConfig(configSchema.pick({ ASSET_DIRECTORY: true }), process.env).ASSET_DIRECTORY;
}
