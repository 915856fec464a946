import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/ui/form/choice-field";
import { TextField } from "@/components/ui/form/text-field";
import { DIMENSION_NAMES, type EnclosureFormInput } from "@/domain/collection/form-rules";
import { ENCLOSURE_TYPES } from "@/domain/records";
import { useUnits } from "@/hooks/settings/use-units";

import { FieldRow } from "./field-row";

export function SizeAndTypeFields({ sizeHint }: { sizeHint: string }): ReactElement {
  const { t } = useTranslation();
  const { length: unit } = useUnits();
  const { control } = useFormContext<Pick<EnclosureFormInput, "size" | "type">>();
  return (
    <>
      <FieldRow fieldNames={DIMENSION_NAMES.map((name) => `size.${name}`)} hint={sizeHint}>
        {DIMENSION_NAMES.map((name) => (
          <TextField
            key={name}
            control={control}
            name={`size.${name}`}
            label={t(`common.dimensions.${name}`)}
            unit={t(`common.units.${unit}`)}
            inputMode="decimal"
            hidesErrorText
          />
        ))}
      </FieldRow>
      <ChoiceField
        control={control}
        name="type"
        label={t("collection.forms.type")}
        options={[
          { value: null, label: t("common.notSet") },
          ...ENCLOSURE_TYPES.map((type) => ({ value: type, label: t(`guides.enclosureTypes.${type}`) })),
        ]}
      />
    </>
  );
}
