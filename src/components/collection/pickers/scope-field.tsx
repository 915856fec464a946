import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PickerField } from "@/components/ui/form/picker-field";
import { PickerSheet, type PickerOption } from "@/components/ui/form/picker-sheet";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icons";
import type { CareScope } from "@/domain/collection/care-scope";
import { listRackNodes, listRouteStops } from "@/domain/collection/layout";
import { formatOccupants } from "@/domain/collection/occupant-text";
import { formatStopName } from "@/domain/collection/route-stop-text";
import { normalizeSearchText } from "@/domain/search-text";
import { useCollectionLayout } from "@/hooks/collection/use-collection-layout";
import { joinTextParts } from "@/utils/join-text";

type ScopeFieldProps = {
  scope: CareScope;
  onChange: (scope: CareScope) => void;
  hint?: string;
  errorMessage?: string;
};

function getScopeKey({ enclosureId, rackId, roomId }: CareScope): string {
  return enclosureId ?? rackId ?? roomId ?? "all";
}

/** Selects the whole collection, a room, a rack or one enclosure. */
export function ScopeField({ scope, onChange, hint, errorMessage }: ScopeFieldProps): ReactElement {
  const { t } = useTranslation();
  const layout = useCollectionLayout();
  const [query, setQuery] = useState("");

  function createOption(
    optionScope: CareScope,
    icon: IconName,
    title: string,
    subtitle?: string,
  ): PickerOption {
    const key = getScopeKey(optionScope);
    return {
      key,
      title,
      subtitle,
      leading: <Icon name={icon} color="textSecondary" />,
      isSelected: key === getScopeKey(scope),
      onSelect: () => onChange(optionScope),
    };
  }

  const options = [
    createOption({}, "today", t("collection.scope.all")),
    ...layout.rooms.map(({ id, name }) =>
      createOption({ roomId: id }, "room", name, t("collection.scope.room")),
    ),
    ...listRackNodes(layout).map(({ id, name }) =>
      createOption({ rackId: id }, "rack", name, t("collection.scope.rack")),
    ),
    ...listRouteStops(layout).map((stop) =>
      createOption(
        { enclosureId: stop.enclosure.id },
        "enclosure",
        formatStopName(stop),
        joinTextParts([stop.room?.name, formatOccupants(stop.enclosure.animals)]),
      ),
    ),
  ];
  const selectedOption = options.find((option) => option.isSelected);

  return (
    <PickerField
      label={t("collection.scope.label")}
      valueLabel={selectedOption?.title}
      leading={selectedOption?.leading}
      hint={hint}
      error={errorMessage ? { message: errorMessage } : undefined}
      renderPicker={(closePicker) => (
        <PickerSheet
          title={t("collection.scope.label")}
          options={options.filter(({ title, subtitle }) =>
            normalizeSearchText(joinTextParts([title, subtitle])).includes(normalizeSearchText(query)),
          )}
          emptyMessage={t("collection.picker.noMatches")}
          search={{ placeholder: t("collection.picker.search"), value: query, onChangeText: setQuery }}
          onClose={closePicker}
        />
      )}
    />
  );
}
