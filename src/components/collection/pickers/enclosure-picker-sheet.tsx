import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PickerSheet, type PickerOption } from "@/components/ui/form/picker-sheet";
import { listRouteStops } from "@/domain/collection/layout";
import { formatOccupants } from "@/domain/collection/occupant-text";
import { filterRouteStops, formatStopName } from "@/domain/collection/route-stop-text";
import { useCollectionLayout } from "@/hooks/collection/use-collection-layout";
import { joinTextParts } from "@/utils/join-text";

type EnclosurePickerSheetProps = {
  title: string;
  selectedId?: string | null;
  onSelect: (enclosureId: string) => void;
  /** Adds a "No enclosure" option. */
  onSelectNone?: () => void;
  onClose: () => void;
};

/** Lists the enclosures in route order, with a search. */
export function EnclosurePickerSheet({
  title,
  selectedId,
  onSelect,
  onSelectNone,
  onClose,
}: EnclosurePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const stops = listRouteStops(useCollectionLayout());

  const options = filterRouteStops(stops, query).map((stop): PickerOption => ({
    key: stop.enclosure.id,
    title: formatStopName(stop),
    subtitle: joinTextParts([stop.room?.name, formatOccupants(stop.enclosure.animals)]),
    isSelected: stop.enclosure.id === selectedId,
    onSelect: () => onSelect(stop.enclosure.id),
  }));
  const noneOptions: PickerOption[] =
    onSelectNone && query === ""
      ? [
          {
            key: "none",
            title: t("collection.picker.none"),
            subtitle: t("collection.picker.noneHint"),
            isSelected: selectedId === null,
            onSelect: onSelectNone,
          },
        ]
      : [];

  return (
    <PickerSheet
      title={title}
      options={[...noneOptions, ...options]}
      emptyMessage={t(stops.length === 0 ? "collection.picker.noEnclosures" : "collection.picker.noMatches")}
      search={{ placeholder: t("collection.picker.search"), value: query, onChangeText: setQuery }}
      onClose={onClose}
    />
  );
}
