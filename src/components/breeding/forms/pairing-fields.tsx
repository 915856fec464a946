import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/ui/form/choice-field";
import { DateField } from "@/components/ui/form/date-field";
import type { Animal } from "@/domain/records";
import type { ClutchFormHandle } from "@/hooks/breeding/use-clutch-form";
import { useToday } from "@/hooks/database/use-today";
import { useCatalog } from "@/hooks/guides/use-catalog";

import { ParentField } from "./parent-field";

type PairingFieldsProps = {
  form: ClutchFormHandle;
  /** False once eggs or a birth are recorded, which a change would discard. */
  canChangeBirthType: boolean;
  matedOnHint?: string;
};

export function PairingFields({ form, canChangeBirthType, matedOnHint }: PairingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { speciesById } = useCatalog();

  function applyGuideBirthType(female: Animal | null): void {
    const species = female?.speciesId ? speciesById.get(female.speciesId) : undefined;
    if (species && canChangeBirthType) form.setValue("isLiveBirth", species.reproductiveMode === "live");
  }

  return (
    <>
      <ParentField control={form.control} sex="female" onChange={applyGuideBirthType} />
      <ParentField control={form.control} sex="male" />
      <DateField
        control={form.control}
        name="matedOn"
        label={t("breeding.form.matedOn")}
        hint={matedOnHint}
        maximumDate={today}
      />
      {canChangeBirthType && (
        <ChoiceField
          control={form.control}
          name="isLiveBirth"
          label={t("breeding.form.birthType")}
          options={[
            { value: false, label: t("breeding.form.birthTypeEggs") },
            { value: true, label: t("breeding.form.birthTypeLive") },
          ]}
        />
      )}
    </>
  );
}
