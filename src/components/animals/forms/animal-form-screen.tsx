import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { EnclosureField } from "@/components/collection/pickers/enclosure-field";
import { ChoiceField } from "@/components/ui/form/choice-field";
import { DateField } from "@/components/ui/form/date-field";
import { FormScreen } from "@/components/ui/form/form-screen";
import { TextField } from "@/components/ui/form/text-field";
import { formatPartialDate } from "@/domain/animals/animal-text";
import { DATE_PRECISIONS, SEXES } from "@/domain/records";
import { useAnimalForm, type AnimalFormOptions } from "@/hooks/animals/use-animal-form";
import { useInitialRecord } from "@/hooks/database/use-initial-record";
import { useToday } from "@/hooks/database/use-today";

import { AnimalNotFoundScreen } from "../animal-not-found-screen";
import type { AnimalFormControl } from "./animal-form-control";
import { PhotoField } from "./photo-field";
import { SpeciesField } from "./species-field";

function HatchDateFields({ control }: { control: AnimalFormControl }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [hatchDate, hatchDatePrecision] = useWatch({ control, name: ["hatchDate", "hatchDatePrecision"] });
  return (
    <>
      <DateField
        control={control}
        name="hatchDate"
        label={t("animals.form.hatchDate")}
        isOptional
        maximumDate={today}
      />
      {hatchDate && (
        <ChoiceField
          control={control}
          name="hatchDatePrecision"
          label={t("animals.form.precision")}
          hint={t("animals.form.precisionHint", { date: formatPartialDate(hatchDate, hatchDatePrecision) })}
          options={DATE_PRECISIONS.map((value) => ({ value, label: t(`animals.form.precisions.${value}`) }))}
        />
      )}
    </>
  );
}

function AnimalForm(options: AnimalFormOptions): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const submission = useAnimalForm(options);
  const { control } = submission.form;
  const status = options.animal?.status ?? "active";
  return (
    <FormScreen
      title={t(options.animal ? "animals.form.editTitle" : "animals.form.newTitle")}
      {...submission}
    >
      <PhotoField control={control} />
      <TextField
        control={control}
        name="name"
        label={t("animals.form.name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SpeciesField control={control} />
      {status === "active" ? (
        <EnclosureField control={control} name="enclosureId" label={t("animals.form.enclosure")} />
      ) : (
        <DateField
          control={control}
          name="statusChangedOn"
          label={t(`animals.form.statusChangedOn.${status}`)}
          maximumDate={today}
        />
      )}
      <ChoiceField
        control={control}
        name="sex"
        label={t("animals.form.sex")}
        options={SEXES.map((value) => ({ value, label: t(`animals.sexes.${value}`) }))}
      />
      <TextField
        control={control}
        name="morph"
        label={t("animals.form.morph")}
        placeholder={t("animals.form.optional")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <HatchDateFields control={control} />
      <DateField
        control={control}
        name="acquiredOn"
        label={t("animals.form.acquiredOn")}
        isOptional
        maximumDate={today}
      />
    </FormScreen>
  );
}

type AnimalFormScreenProps = Omit<AnimalFormOptions, "animal"> & { animalId?: string };

export function AnimalFormScreen({ animalId, ...initialValues }: AnimalFormScreenProps): ReactElement {
  const animal = useInitialRecord("animal", animalId);
  if (!animalId) return <AnimalForm {...initialValues} />;
  return animal && !animal.deleted ? <AnimalForm animal={animal} /> : <AnimalNotFoundScreen />;
}
