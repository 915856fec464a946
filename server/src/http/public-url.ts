import type { Request } from "express";
import type { Config } from "../config.ts";

/** Returns PUBLIC_URL. Only development omits it; there, each client gets the address that it called. */
export function getPublicUrl(config: Config, request: Request): string {
  return config.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
}
