import { z } from "zod";

import { i18n } from "@/i18n";

import type { DecimalSeparator } from "../decimal-input";
import { createDimensionRule, createIntegerRule, createOptionalRule, nameRule } from "../input-rules";
import { ENCLOSURE_TYPES, type EnclosureType } from "../records";
import type { LengthUnit } from "../units";
import type { EnclosureDimensions } from "./enclosure-size";
import { MAX_RACK_COLUMN_COUNT, MAX_RACK_ROW_COUNT } from "./rack-plan";

const MAX_TUB_PREFIX_LENGTH = 20;

export const DIMENSION_NAMES = ["lengthCm", "widthCm", "heightCm"] as const;

/** A null `roomId` stands for a room that the form creates with `newRoomName`. */
export type LocationInput = { roomId: string | null; rackId: string | null; newRoomName: string };
export type Location = { roomId: string; rackId: string | null } | { newRoomName: string };
export type SizeInput = Record<keyof EnclosureDimensions, string>;
type SizeRule = z.ZodType<EnclosureDimensions, SizeInput>;

export type RackFormInput = { name: string; location: LocationInput; columnCount: string };
export type RackFormValues = { name: string; location: Location; columnCount: number };
export type NewRackFormInput = RackFormInput & {
  rowCount: string;
  tubPrefix: string;
  size: SizeInput;
  type: EnclosureType | null;
};
export type NewRackFormValues = RackFormValues & {
  rowCount: number;
  tubPrefix: string;
  size: EnclosureDimensions;
  type: EnclosureType | null;
};
export type EnclosureFormInput = {
  name: string;
  location: LocationInput;
  size: SizeInput;
  type: EnclosureType | null;
};
export type EnclosureFormValues = {
  name: string;
  location: Location;
  size: EnclosureDimensions;
  type: EnclosureType | null;
};

const locationRule = z
  .object({ roomId: z.string().nullable(), rackId: z.string().nullable(), newRoomName: z.string() })
  .transform(({ roomId, rackId, newRoomName }, context): Location => {
    if (roomId !== null) return { roomId, rackId };
    const { data, error } = nameRule.safeParse(newRoomName);
    if (data !== undefined) return { newRoomName: data };
    context.addIssue({ code: "custom", path: ["newRoomName"], message: error.issues[0]?.message });
    return z.NEVER;
  });

const typeRule = z.enum(ENCLOSURE_TYPES).nullable();

/** Accepts all three dimensions or none. An unchanged field keeps its value from `currentSize`. */
export function createSizeRule(
  unit: LengthUnit,
  decimalSeparator: DecimalSeparator,
  currentSize?: EnclosureDimensions,
): SizeRule {
  const createRule = (currentCm?: number | null): z.ZodType<number | null, string> =>
    createOptionalRule(createDimensionRule(unit, decimalSeparator, currentCm));
  return z
    .object({
      lengthCm: createRule(currentSize?.lengthCm),
      widthCm: createRule(currentSize?.widthCm),
      heightCm: createRule(currentSize?.heightCm),
    })
    .superRefine((size, context) => {
      const missingNames = DIMENSION_NAMES.filter((name) => size[name] === null);
      if (missingNames.length === DIMENSION_NAMES.length) return;
      for (const name of missingNames) {
        context.addIssue({
          code: "custom",
          path: [name],
          message: i18n.t("collection.forms.sizeIncomplete"),
        });
      }
    });
}

export const roomFormRule = z.object({ name: nameRule });

export const rackFormRule = z.object({
  name: nameRule,
  location: locationRule,
  columnCount: createIntegerRule(1, MAX_RACK_COLUMN_COUNT),
});

export const rackGridRule = rackFormRule.pick({ columnCount: true }).extend({
  rowCount: createIntegerRule(1, MAX_RACK_ROW_COUNT),
  tubPrefix: z
    .string()
    .trim()
    .max(MAX_TUB_PREFIX_LENGTH, i18n.t("validation.tooLong", { maxLength: MAX_TUB_PREFIX_LENGTH })),
});

export function createNewRackFormRule(sizeRule: SizeRule): z.ZodType<NewRackFormValues, NewRackFormInput> {
  return rackFormRule.extend({ ...rackGridRule.shape, size: sizeRule, type: typeRule });
}

export function createEnclosureFormRule(
  sizeRule: SizeRule,
): z.ZodType<EnclosureFormValues, EnclosureFormInput> {
  return z.object({ name: nameRule, location: locationRule, size: sizeRule, type: typeRule });
}

export const swapFormRule = z.object({
  otherAnimalId: z.string().min(1, i18n.t("collection.swap.otherRequired")),
  movesSchedules: z.boolean(),
});
