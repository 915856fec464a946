import { i18n } from "@/i18n";
import { formatShortDate } from "@/utils/format-date";
import { joinTextParts } from "@/utils/join-text";

import type { Animal, CalendarDate, ClutchState } from "../records";
import { getClutchStage, type ClutchData, type ClutchFields } from "./clutch-state";

/** Returns the translation key of `state`: a live birth reads "born" where eggs read "hatched". */
export function getStateKey<State extends ClutchState>(
  { isLiveBirth }: Pick<ClutchFields, "isLiveBirth">,
  state: State,
): State | "born" {
  return isLiveBirth && state === "hatched" ? "born" : state;
}

export function formatPairing({ female, male }: { female?: Animal; male?: Animal }): string {
  const femaleName = female?.name ?? i18n.t("breeding.unknownParent");
  return male ? i18n.t("breeding.pairing", { female: femaleName, male: male.name }) : femaleName;
}

export function formatCountdown(remainingDays: number): string {
  if (remainingDays === 0) return i18n.t("breeding.countdown.today");
  return remainingDays > 0
    ? i18n.t("breeding.countdown.ahead", { count: remainingDays })
    : i18n.t("breeding.countdown.late", { count: -remainingDays });
}

/** Returns the latest dated event with its count, such as "Laid 30 Nov · 8 eggs". */
export function formatLatestEvent(clutch: ClutchData, today: CalendarDate): string {
  const { matedOn, laidOn, hatchedOn, eggCount, hatchlingCount } = clutch;
  const stage = getClutchStage(clutch);
  const event = i18n.t(`breeding.states.${getStateKey(clutch, stage === "incubating" ? "laid" : stage)}`);
  return joinTextParts([
    `${event} ${formatShortDate(hatchedOn ?? laidOn ?? matedOn, today)}`,
    hatchlingCount === null
      ? eggCount !== null && i18n.t("breeding.eggs", { count: eggCount })
      : i18n.t("breeding.young", { count: hatchlingCount }),
  ]);
}
