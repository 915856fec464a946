import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/stack";
import type { CareStatus } from "@/domain/collection/care-status";
import { i18n } from "@/i18n";

/** Returns the markers of `CareMarkers` as text for an accessibility label. */
export function formatCareStatus(status: CareStatus | undefined): string[] {
  if (!status) return [];
  const dueTexts = status.dueKinds.map((kind) =>
    i18n.t(status.overdueKinds.includes(kind) ? "collection.list.overdue" : "collection.list.due", {
      kind: i18n.t(`collection.scheduleKinds.${kind}`),
    }),
  );
  return status.pausedScheduleIds.length > 0 ? [...dueTexts, i18n.t("collection.list.paused")] : dueTexts;
}

export function hasCareMarkers(status: CareStatus | undefined): boolean {
  return !!status && status.dueKinds.length + status.pausedScheduleIds.length > 0;
}

type CareMarkersProps = { status: CareStatus | undefined; size: number; maxCount?: number };

/** One icon for each kind of care that is due, overdue ones first, and one for a pause. */
export function CareMarkers({ status, size, maxCount }: CareMarkersProps): ReactElement | null {
  if (!status) return null;
  const { dueKinds, overdueKinds, pausedScheduleIds } = status;
  const markers = [
    ...overdueKinds.map((name) => ({ name, color: "danger" as const })),
    ...dueKinds
      .filter((kind) => !overdueKinds.includes(kind))
      .map((name) => ({ name, color: "primary" as const })),
    ...(pausedScheduleIds.length > 0 ? [{ name: "pause", color: "textSecondary" } as const] : []),
  ];
  return (
    <Row style={{ gap: 2 }}>
      {markers.slice(0, maxCount).map((marker) => (
        <Icon key={marker.name} size={size} {...marker} />
      ))}
    </Row>
  );
}
