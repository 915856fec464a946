import type { ReactElement } from "react";

import { IconDisc } from "@/components/ui/icon";
import type { CareEventKind, ScheduleKind } from "@/domain/records";

/** The colored symbol of a kind of care. */
export function CareDisc({
  kind,
  size,
}: {
  kind: ScheduleKind | CareEventKind;
  size?: number;
}): ReactElement {
  const name = kind === "fed" ? "food" : kind;
  return <IconDisc name={name} accent={name} size={size} />;
}
