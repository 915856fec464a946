import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PickerField } from "@/components/ui/form/picker-field";
import { PickerSheet, type PickerOption } from "@/components/ui/form/picker-sheet";
import { TextField } from "@/components/ui/form/text-field";
import { Icon } from "@/components/ui/icon";
import type { LocationInput } from "@/domain/collection/form-rules";
import { useCollectionLayout } from "@/hooks/collection/use-collection-layout";
import { joinTextParts } from "@/utils/join-text";

/** Selects a room or a rack, or names a new room, in a form that has a `location` value. */
export function LocationFields({
  label,
  offersRacks,
}: {
  label: string;
  offersRacks?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { rooms } = useCollectionLayout();
  const { control, setValue } = useFormContext<{ location: LocationInput }>();
  const location = useWatch({ control, name: "location" });

  function createOption(
    roomId: string | null,
    rackId: string | null,
  ): Pick<PickerOption, "key" | "isSelected" | "leading" | "onSelect"> {
    return {
      key: rackId ?? roomId ?? "new",
      isSelected: location.rackId === rackId && (rackId !== null || location.roomId === roomId),
      leading: <Icon name={rackId ? "rack" : roomId ? "room" : "add"} color="textSecondary" />,
      onSelect: () => {
        setValue("location.roomId", roomId, { shouldDirty: true });
        setValue("location.rackId", rackId, { shouldDirty: true });
      },
    };
  }

  const options: PickerOption[] = [
    ...rooms.flatMap((room) => [
      { ...createOption(room.id, null), title: room.name },
      ...room.items
        .filter((item) => offersRacks && item.nodeType === "rack")
        .map((rack) => ({ ...createOption(room.id, rack.id), title: rack.name, subtitle: room.name })),
    ]),
    { ...createOption(null, null), title: t("collection.forms.newRoom") },
  ];
  const selectedOption = options.find((option) => option.isSelected);

  return (
    <>
      {(rooms.length > 0 || location.roomId !== null) && (
        <PickerField
          label={label}
          valueLabel={selectedOption && joinTextParts([selectedOption.subtitle, selectedOption.title])}
          leading={selectedOption?.leading}
          renderPicker={(closePicker) => (
            <PickerSheet title={label} options={options} emptyMessage="" onClose={closePicker} />
          )}
        />
      )}
      {location.roomId === null && (
        <TextField
          control={control}
          name="location.newRoomName"
          label={t("collection.forms.roomName")}
          placeholder={t("collection.forms.roomPlaceholder")}
        />
      )}
    </>
  );
}
