import { range } from "es-toolkit/math/range";
import { z } from "zod";

import { i18n } from "@/i18n";

import { createIntegerRule, MAX_NAME_LENGTH, nameRule } from "../input-rules";
import type { ClutchFields } from "./clutch-state";

export const MAX_LITTER_SIZE = 200;
export const MAX_BATCH_SIZE = 200;
/** Leaves room for a suffix such as " #12345". */
const MAX_PREFIX_LENGTH = MAX_NAME_LENGTH - 8;

const NUMBERED_NAME_PATTERN = /^(.*) #(\d{1,5})$/;

export type YoungBatch = { count: number; namePrefix: string; enclosureId: string | null };
export type YoungBatchInput = Omit<YoungBatch, "count"> & { count: string };

/** Returns how many young the clutch can have: its hatchling count, or else the most that could have hatched. */
export function getYoungLimit({ hatchlingCount, eggCount }: ClutchFields): number {
  return hatchlingCount ?? eggCount ?? MAX_LITTER_SIZE;
}

export function countRemainingYoung(clutch: ClutchFields, youngCount: number): number {
  return Math.max(0, getYoungLimit(clutch) - youngCount);
}

/** Returns the batch's names, numbered after `youngCount` and after every existing name with its prefix. */
export function createYoungNames(
  { count, namePrefix }: Pick<YoungBatch, "count" | "namePrefix">,
  youngCount: number,
  existingNames: readonly string[],
): string[] {
  const lastNumber = existingNames.reduce((highestNumber, name) => {
    const [, prefix, number] = NUMBERED_NAME_PATTERN.exec(name) ?? [];
    return prefix === namePrefix ? Math.max(highestNumber, Number(number)) : highestNumber;
  }, youngCount);
  return range(1, count + 1).map((offset) => `${namePrefix} #${lastNumber + offset}`);
}

export function createYoungBatchRule(remainingCount: number): z.ZodType<YoungBatch, YoungBatchInput> {
  return z.object({
    count: createIntegerRule(1, MAX_BATCH_SIZE).refine(
      (count) => count <= remainingCount,
      i18n.t("breeding.errors.aboveRemaining", { count: remainingCount }),
    ),
    namePrefix: nameRule.max(
      MAX_PREFIX_LENGTH,
      i18n.t("validation.tooLong", { maxLength: MAX_PREFIX_LENGTH }),
    ),
    enclosureId: z.string().nullable(),
  });
}
