import { useState } from "react";

import { listRouteStops } from "@/domain/collection/layout";
import type { LabelContent } from "@/domain/labels/label-content";
import { listLabelRows, toggleSelection, type LabelListRow } from "@/domain/labels/label-list";
import { useCollectionLayout } from "@/hooks/collection/use-collection-layout";
import { useCatalog } from "@/hooks/guides/use-catalog";

export type LabelSelection = {
  rows: LabelListRow[];
  /** The enclosures that `rows` lists. */
  enclosureIds: string[];
  selectedIds: ReadonlySet<string>;
  /** In route order. */
  selectedLabels: LabelContent[];
  toggleEnclosures: (enclosureIds: readonly string[]) => void;
  /** Null when every enclosure is listed. */
  showAllEnclosures: (() => void) | null;
};

/** With `initialEnclosureId`, starts with only that enclosure, selected. */
export function useLabelSelection(initialEnclosureId?: string): LabelSelection {
  const allStops = listRouteStops(useCollectionLayout());
  const { speciesById } = useCatalog();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(initialEnclosureId ? [initialEnclosureId] : []),
  );

  const initialStop = allStops.find((stop) => stop.enclosure.id === initialEnclosureId);
  const stops = initialStop && !isShowingAll ? [initialStop] : allStops;
  const rows = listLabelRows(stops, speciesById);
  const labels = rows.flatMap((row) => (row.type === "label" ? row.label : []));

  return {
    rows,
    enclosureIds: labels.map((label) => label.enclosureId),
    selectedIds,
    selectedLabels: labels.filter((label) => selectedIds.has(label.enclosureId)),
    toggleEnclosures: (enclosureIds) =>
      setSelectedIds((currentIds) => toggleSelection(currentIds, enclosureIds)),
    showAllEnclosures: stops.length < allStops.length ? () => setIsShowingAll(true) : null,
  };
}
