import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PickerField } from "@/components/ui/form/picker-field";
import { Icon } from "@/components/ui/icon";
import { useSpeciesSummary } from "@/hooks/guides/use-catalog";

import type { AnimalFormControl } from "./animal-form-control";
import { SpeciesPickerSheet, type SpeciesSelection } from "./species-picker-sheet";

export function SpeciesField({ control }: { control: AnimalFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field: idField } = useController({ control, name: "speciesId" });
  const { field: nameField, fieldState } = useController({ control, name: "speciesName" });
  const selection = { speciesId: idField.value, speciesName: nameField.value };
  const species = useSpeciesSummary(selection.speciesId);
  const hasNoGuide = selection.speciesId === null && selection.speciesName !== "";

  function selectSpecies({ speciesId, speciesName }: SpeciesSelection): void {
    idField.onChange(speciesId);
    nameField.onChange(speciesName);
  }

  return (
    <PickerField
      label={t("animals.form.species")}
      valueLabel={species?.commonName ?? (selection.speciesName || selection.speciesId)}
      leading={<Icon name="guides" color="textSecondary" />}
      hint={hasNoGuide ? t("animals.speciesPicker.noGuide") : undefined}
      error={fieldState.error}
      renderPicker={(closePicker) => (
        <SpeciesPickerSheet selection={selection} onSelect={selectSpecies} onClose={closePicker} />
      )}
    />
  );
}
