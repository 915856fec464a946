import type { ReactElement } from "react";

import { IconDisc } from "@/components/ui/icon";
import type { CareEventKind } from "@/domain/records";

export function EventDisc({ kind, size }: { kind: CareEventKind; size?: number }): ReactElement {
  const name = kind === "fed" ? "food" : kind;
  return <IconDisc name={name} accent={name} size={size} />;
}
