import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ControlledFieldProps } from "@/components/ui/form/field";
import { PickerField } from "@/components/ui/form/picker-field";
import { Icon } from "@/components/ui/icon";
import { formatStopLocation } from "@/domain/collection/route-stop-text";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { findRouteStop, LAYOUT_TYPES } from "@/state/collection/layout-queries";

import { EnclosurePickerSheet } from "./enclosure-picker-sheet";

/** Selects an enclosure id, or null for no enclosure. */
export function EnclosureField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Input, Output, string | null>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const enclosureId: string | null = field.value;
  const stop = useCollectionQuery(LAYOUT_TYPES, findRouteStop, enclosureId);
  return (
    <PickerField
      label={label}
      hint={hint}
      error={fieldState.error}
      valueLabel={stop ? formatStopLocation(stop) : t("collection.picker.none")}
      leading={<Icon name="enclosure" color="textSecondary" />}
      renderPicker={(closePicker) => (
        <EnclosurePickerSheet
          title={label}
          selectedId={enclosureId}
          onSelect={field.onChange}
          onSelectNone={() => field.onChange(null)}
          onClose={closePicker}
        />
      )}
    />
  );
}
