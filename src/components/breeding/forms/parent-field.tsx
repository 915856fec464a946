import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AnimalAvatar } from "@/components/animals/animal-avatar";
import { PickerField } from "@/components/ui/form/picker-field";
import { PickerSheet, type PickerOption } from "@/components/ui/form/picker-sheet";
import { listParentCandidates, type ParentSex } from "@/domain/breeding/parent-candidates";
import { filterAnimals } from "@/domain/collection/animal-search";
import type { Animal } from "@/domain/records";
import type { ClutchFormHandle } from "@/hooks/breeding/use-clutch-form";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { listAnimals } from "@/state/animals/animal-queries";
import { findParent } from "@/state/breeding/clutch-queries";
import { joinTextParts } from "@/utils/join-text";

type ParentPickerProps = {
  sex: ParentSex;
  selectedId: string | null;
  partnerId: string | null;
  onSelect: (animal: Animal | null) => void;
  onClose: () => void;
};

function ParentPicker({ sex, selectedId, partnerId, onSelect, onClose }: ParentPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const animals = useCollectionQuery(["animal"], listAnimals);
  const partner = useCollectionQuery(["animal"], findParent, partnerId);
  const options = filterAnimals(listParentCandidates(animals, sex, partner), query).map(
    (animal): PickerOption => ({
      key: animal.id,
      title: animal.name,
      subtitle: joinTextParts([t(`animals.sexes.${animal.sex}`), animal.speciesName, animal.morph]),
      leading: <AnimalAvatar animal={animal} />,
      isSelected: animal.id === selectedId,
      onSelect: () => onSelect(animal),
    }),
  );
  const noMaleOption: PickerOption = {
    key: "none",
    title: t("breeding.form.noMale"),
    isSelected: selectedId === null,
    onSelect: () => onSelect(null),
  };

  return (
    <PickerSheet
      title={t(`breeding.form.${sex}`)}
      options={sex === "male" ? [noMaleOption, ...options] : options}
      emptyMessage={t("breeding.form.noCandidates")}
      search={{ placeholder: t("collection.search.placeholder"), value: query, onChangeText: setQuery }}
      onClose={onClose}
    />
  );
}

type ParentFieldProps = {
  control: ClutchFormHandle["control"];
  sex: ParentSex;
  onChange?: (animal: Animal | null) => void;
};

export function ParentField({ control, sex, onChange }: ParentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: sex === "female" ? "femaleId" : "maleId" });
  const partnerId = useWatch({ control, name: sex === "female" ? "maleId" : "femaleId" });
  const parent = useCollectionQuery(["animal"], findParent, field.value);

  function selectParent(animal: Animal | null): void {
    field.onChange(animal?.id ?? null);
    onChange?.(animal);
  }

  return (
    <PickerField
      label={t(`breeding.form.${sex}`)}
      hint={sex === "male" && !parent ? t("breeding.form.maleHint") : undefined}
      error={fieldState.error}
      valueLabel={parent && joinTextParts([parent.name, parent.speciesName])}
      leading={parent && <AnimalAvatar animal={parent} size={32} />}
      renderPicker={(closePicker) => (
        <ParentPicker
          sex={sex}
          selectedId={field.value}
          partnerId={partnerId}
          onSelect={selectParent}
          onClose={closePicker}
        />
      )}
    />
  );
}
