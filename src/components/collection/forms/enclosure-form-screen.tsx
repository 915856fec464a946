import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/ui/form/form-screen";
import { TextField } from "@/components/ui/form/text-field";
import { NotFoundScreen } from "@/components/ui/screen/not-found-screen";
import { useEnclosureForm, type ParentParams } from "@/hooks/collection/use-layout-forms";
import { useInitialRecord } from "@/hooks/database/use-initial-record";

import { LocationFields } from "../pickers/location-fields";
import { SizeAndTypeFields } from "./size-and-type-fields";

export type EnclosureFormScreenProps = ParentParams & {
  id?: string;
  /** An animal that moves into the new enclosure. */
  animalId?: string;
};

export function EnclosureFormScreen({ id, ...params }: EnclosureFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const enclosure = useInitialRecord("enclosure", id);
  const { form, onSave } = useEnclosureForm(enclosure, params);
  if (id && !enclosure) return <NotFoundScreen />;
  return (
    <FormScreen
      title={t(enclosure ? "collection.forms.editEnclosure" : "collection.forms.newEnclosure")}
      form={form}
      onSave={onSave}
    >
      <FormProvider {...form}>
        <TextField
          control={form.control}
          name="name"
          label={t("collection.forms.name")}
          placeholder={t("collection.forms.enclosurePlaceholder")}
          autoFocus={!enclosure}
        />
        <LocationFields label={t("collection.forms.location")} offersRacks />
        <SizeAndTypeFields sizeHint={t("collection.forms.sizeHint")} />
      </FormProvider>
    </FormScreen>
  );
}
