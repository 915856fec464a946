import { addCalendarDays } from "../calendar-date";
import type { CalendarDate, RecordData } from "../records";

export const DEFAULT_INCUBATION_DAYS = 60;
export const RECORDED_STAGES = ["laid", "incubating", "hatched"] as const;

export type ClutchData = RecordData["clutch"];
/** The fields that a keeper enters; the state is derived from them. */
export type ClutchFields = Omit<ClutchData, "state">;
/** A stage that is recorded after the pairing. */
export type RecordedStage = (typeof RECORDED_STAGES)[number];
/** Every state except "failed". */
export type ClutchStage = "mated" | RecordedStage;

/** Returns the last stage whose required fields, and those of every earlier stage, are set. */
export function getClutchStage(clutch: ClutchFields): ClutchStage {
  if (clutch.isLiveBirth) return clutch.hatchedOn === null ? "mated" : "hatched";
  if (clutch.laidOn === null || clutch.eggCount === null) return "mated";
  if (clutch.incubationTempC === null) return "laid";
  return clutch.hatchedOn === null ? "incubating" : "hatched";
}

export function listClutchStages({
  isLiveBirth,
}: Pick<ClutchFields, "isLiveBirth">): ["mated", ...RecordedStage[]] {
  return isLiveBirth ? ["mated", "hatched"] : ["mated", ...RECORDED_STAGES];
}

/** Returns undefined for a hatched clutch. */
export function getNextClutchStage(clutch: ClutchFields): RecordedStage | undefined {
  const stages = listClutchStages(clutch);
  const [, ...nextStages] = stages;
  return nextStages[stages.indexOf(getClutchStage(clutch))];
}

export function isActiveClutch({ state }: Pick<ClutchData, "state">): boolean {
  return state !== "hatched" && state !== "failed";
}

export function getDefaultExpectedHatch(laidOn: CalendarDate | null): CalendarDate | null {
  return laidOn === null ? null : addCalendarDays(laidOn, DEFAULT_INCUBATION_DAYS);
}

/** Returns `fields` with the state and the expected hatch date that follow from them. */
export function deriveClutchData(fields: ClutchFields, isFailed: boolean): ClutchData {
  const isExpectedHatchEdited = fields.isExpectedHatchEdited && fields.laidOn !== null;
  return {
    ...fields,
    isExpectedHatchEdited,
    expectedHatch: isExpectedHatchEdited ? fields.expectedHatch : getDefaultExpectedHatch(fields.laidOn),
    state: isFailed ? "failed" : getClutchStage(fields),
  };
}

/** Returns the fields of a clutch that has only been mated. */
export function createPairingFields(
  fields: Pick<ClutchFields, "femaleId" | "matedOn"> & Partial<Pick<ClutchFields, "maleId" | "isLiveBirth">>,
): ClutchFields {
  return {
    femaleId: fields.femaleId,
    maleId: fields.maleId ?? null,
    matedOn: fields.matedOn,
    isLiveBirth: fields.isLiveBirth ?? false,
    laidOn: null,
    eggCount: null,
    fertileCount: null,
    incubationTempC: null,
    expectedHatch: null,
    isExpectedHatchEdited: false,
    hatchedOn: null,
    hatchlingCount: null,
  };
}
