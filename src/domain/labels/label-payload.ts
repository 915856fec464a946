import { z } from "zod";

import { i18n } from "@/i18n";

import { LABEL_CODE_LENGTH } from "../collection/label-code";

const PAYLOAD_PREFIX = "herp:enc:";
const CODE_PATTERN = `[0-9A-Z]{${LABEL_CODE_LENGTH}}`;
const PAYLOAD_PATTERN = new RegExp(`^${PAYLOAD_PREFIX}(${CODE_PATTERN})$`, "i");

export function createLabelPayload(labelCode: string): string {
  return PAYLOAD_PREFIX + labelCode;
}

/** Returns the label code in a QR payload or link, or null when `payload` is not one of the app's labels. */
export function parseLabelPayload(payload: string): string | null {
  return PAYLOAD_PATTERN.exec(payload)?.[1]?.toUpperCase() ?? null;
}

/** Parses a typed code as Crockford base32: any case, separators ignored, O as 0, and I and L as 1. */
export const typedLabelCodeRule = z
  .string()
  .toUpperCase()
  .overwrite((text) => text.replace(/[\s-]/g, "").replace(/O/g, "0").replace(/[IL]/g, "1"))
  .regex(new RegExp(`^${CODE_PATTERN}$`), i18n.t("labels.scan.invalidCode", { count: LABEL_CODE_LENGTH }));
