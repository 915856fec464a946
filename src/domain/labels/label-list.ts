import { groupBy } from "es-toolkit/array/groupBy";

import type { RouteStop } from "../collection/layout";
import { createLabelContent, type LabelContent, type SpeciesNames } from "./label-content";

/** A room or rack heading selects all of `enclosureIds`. `name` is null for the unplaced enclosures. */
export type LabelGroupRow = {
  type: "room" | "rack";
  key: string;
  name: string | null;
  enclosureIds: string[];
};
export type LabelListRow = LabelGroupRow | { type: "label"; key: string; label: LabelContent };

/** Returns a row for each of `stops`, with a heading before the first enclosure of each room and rack. */
export function listLabelRows(
  stops: readonly RouteStop[],
  speciesById: ReadonlyMap<string, SpeciesNames>,
): LabelListRow[] {
  const stopsByGroup = {
    room: groupBy(stops, (stop) => stop.room?.id ?? ""),
    rack: groupBy(stops, (stop) => stop.rack?.id ?? ""),
  };

  function listHeadingRows(type: "room" | "rack", stop: RouteStop): LabelGroupRow[] {
    const groupId = stop[type]?.id ?? "";
    const groupStops = stopsByGroup[type][groupId]!;
    if (groupStops[0] !== stop) return [];
    const enclosureIds = groupStops.map(({ enclosure }) => enclosure.id);
    return [{ type, key: `${type}:${groupId}`, name: stop[type]?.name ?? null, enclosureIds }];
  }

  return stops.flatMap((stop): LabelListRow[] => [
    ...listHeadingRows("room", stop),
    ...(stop.rack ? listHeadingRows("rack", stop) : []),
    { type: "label", key: stop.enclosure.id, label: createLabelContent(stop, speciesById) },
  ]);
}

/** Returns the column of the label at `rowIndex`, in a grid whose headings span all columns. */
export function getColumnIndex(rows: readonly LabelListRow[], rowIndex: number, columnCount: number): number {
  const headingIndex = rows.slice(0, rowIndex).findLastIndex((row) => row.type !== "label");
  return (rowIndex - headingIndex - 1) % columnCount;
}

/** Deselects `ids` when all of them are selected, and otherwise selects them. */
export function toggleSelection(selectedIds: ReadonlySet<string>, ids: readonly string[]): Set<string> {
  const nextIds = new Set(selectedIds);
  const isEverySelected = ids.every((id) => selectedIds.has(id));
  for (const id of ids) {
    if (isEverySelected) nextIds.delete(id);
    else nextIds.add(id);
  }
  return nextIds;
}
