import { z } from "zod";

import { i18n } from "@/i18n";

import { createPastDateRule, ignoredTextRule, nameRule, noteRule, optionalNameRule } from "../input-rules";
import {
  CARE_EVENT_KINDS,
  DATE_PRECISIONS,
  SEXES,
  type Animal,
  type CalendarDate,
  type CareEventKind,
} from "../records";
import { truncateDate } from "./age";

export type AnimalFormValues = Pick<
  Animal,
  | "name"
  | "photoId"
  | "speciesId"
  | "speciesName"
  | "morph"
  | "sex"
  | "hatchDate"
  | "hatchDatePrecision"
  | "acquiredOn"
  | "enclosureId"
  | "statusChangedOn"
>;
export type AnimalFormInput = Omit<AnimalFormValues, "speciesName" | "morph"> & {
  speciesName: string;
  morph: string;
};

export function createAnimalFormRule(today: CalendarDate): z.ZodType<AnimalFormValues, AnimalFormInput> {
  const optionalDateRule = createPastDateRule(today).nullable();
  return z
    .object({
      name: nameRule,
      photoId: z.string().nullable(),
      speciesId: z.string().nullable(),
      speciesName: optionalNameRule,
      morph: optionalNameRule,
      sex: z.enum(SEXES),
      hatchDate: optionalDateRule,
      hatchDatePrecision: z.enum(DATE_PRECISIONS),
      acquiredOn: optionalDateRule,
      enclosureId: z.string().nullable(),
      statusChangedOn: optionalDateRule,
    })
    .overwrite((values) => ({
      ...values,
      hatchDate: values.hatchDate && truncateDate(values.hatchDate, values.hatchDatePrecision),
    }))
    .refine(({ hatchDate, acquiredOn }) => !hatchDate || !acquiredOn || hatchDate <= acquiredOn, {
      path: ["acquiredOn"],
      error: i18n.t("animals.form.acquiredBeforeHatch"),
    });
}

/** The kinds of event that name a food or a supplement. */
export const ITEM_EVENT_KINDS: readonly CareEventKind[] = ["fed", "refused", "supplement"];

export type EventFormInput = {
  kind: CareEventKind;
  date: CalendarDate;
  value: string;
  text: string;
  itemName: string;
};
export type EventFormValues = Pick<EventFormInput, "kind" | "date"> & {
  value: number | null;
  text: string | null;
  itemName: string | null;
};

/** A field that an event of `kind` lacks parses to null, whatever was typed into it. */
export function createEventFormRule(
  kind: CareEventKind,
  today: CalendarDate,
  weightRule: z.ZodType<number, string>,
): z.ZodType<EventFormValues, EventFormInput> {
  return z.object({
    kind: z.enum(CARE_EVENT_KINDS),
    date: createPastDateRule(today),
    value: kind === "weight" ? weightRule : ignoredTextRule,
    text: kind === "note" ? noteRule : ignoredTextRule,
    itemName: ITEM_EVENT_KINDS.includes(kind) ? optionalNameRule : ignoredTextRule,
  });
}
