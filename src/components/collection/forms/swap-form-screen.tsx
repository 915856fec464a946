import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AnimalAvatar } from "@/components/animals/animal-avatar";
import { RowGroup } from "@/components/ui/card";
import { ChoiceField } from "@/components/ui/form/choice-field";
import { FormScreen } from "@/components/ui/form/form-screen";
import { PickerField } from "@/components/ui/form/picker-field";
import { PickerSheet } from "@/components/ui/form/picker-sheet";
import { ListRow } from "@/components/ui/list-row";
import { NotFoundScreen } from "@/components/ui/screen/not-found-screen";
import { filterAnimals } from "@/domain/collection/animal-search";
import { formatStopLocation } from "@/domain/collection/route-stop-text";
import { useSwapForm, type PlacedAnimal } from "@/hooks/collection/use-swap-form";

function SwapRow({ animal, target }: { animal: PlacedAnimal; target?: PlacedAnimal }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={animal.name}
      subtitle={
        target
          ? t("collection.swap.movesTo", { location: formatStopLocation(target.stop) })
          : formatStopLocation(animal.stop)
      }
      leading={<AnimalAvatar animal={animal} />}
    />
  );
}

export function SwapFormScreen({ animalId }: { animalId: string }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const { form, onSave, animal, otherAnimal, candidates } = useSwapForm(animalId);
  const { field, fieldState } = useController({ control: form.control, name: "otherAnimalId" });
  if (!animal) return <NotFoundScreen />;
  const areBothAlone = [animal, otherAnimal].every(
    (placedAnimal) => placedAnimal?.stop.enclosure.animals.length === 1,
  );

  return (
    <FormScreen
      title={t("collection.swap.title")}
      saveLabel={t("collection.swap.action")}
      form={form}
      onSave={onSave}
    >
      <RowGroup>
        <SwapRow animal={animal} target={otherAnimal} />
        {otherAnimal && <SwapRow animal={otherAnimal} target={animal} />}
      </RowGroup>
      <PickerField
        label={t("collection.swap.other")}
        valueLabel={otherAnimal?.name}
        error={fieldState.error}
        renderPicker={(closePicker) => (
          <PickerSheet
            title={t("collection.swap.other")}
            options={filterAnimals(candidates, query).map((candidate) => ({
              key: candidate.id,
              title: candidate.name,
              subtitle: formatStopLocation(candidate.stop),
              leading: <AnimalAvatar animal={candidate} />,
              isSelected: candidate.id === field.value,
              onSelect: () => field.onChange(candidate.id),
            }))}
            emptyMessage={t("collection.swap.noCandidates")}
            search={{ placeholder: t("collection.search.placeholder"), value: query, onChangeText: setQuery }}
            onClose={closePicker}
          />
        )}
      />
      {areBothAlone && (
        <ChoiceField
          control={form.control}
          name="movesSchedules"
          label={t("collection.swap.schedules")}
          options={[
            { value: true, label: t("collection.swap.schedulesFollow") },
            { value: false, label: t("collection.swap.schedulesStay") },
          ]}
        />
      )}
    </FormScreen>
  );
}
