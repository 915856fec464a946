import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/ui/form/form-screen";
import { TextField } from "@/components/ui/form/text-field";
import { NotFoundScreen } from "@/components/ui/screen/not-found-screen";
import type { Rack } from "@/domain/records";
import { useEditRackForm, useNewRackForm } from "@/hooks/collection/use-layout-forms";
import { useInitialRecord } from "@/hooks/database/use-initial-record";

import { LocationFields } from "../pickers/location-fields";
import { FieldRow } from "./field-row";
import { RackPreview } from "./rack-preview";
import { SizeAndTypeFields } from "./size-and-type-fields";

function NewRackForm({ roomId }: { roomId?: string }): ReactElement {
  const { t } = useTranslation();
  const { form, onSave } = useNewRackForm({ roomId });
  const { control } = form;
  return (
    <FormScreen title={t("collection.forms.newRack")} form={form} onSave={onSave}>
      <FormProvider {...form}>
        <TextField control={control} name="name" label={t("collection.forms.name")} />
        <LocationFields label={t("collection.forms.room")} />
        <FieldRow fieldNames={["rowCount", "columnCount", "tubPrefix"]}>
          <TextField
            control={control}
            name="rowCount"
            label={t("collection.forms.rows")}
            inputMode="numeric"
            selectTextOnFocus
            hidesErrorText
          />
          <TextField
            control={control}
            name="columnCount"
            label={t("collection.forms.columns")}
            inputMode="numeric"
            selectTextOnFocus
            hidesErrorText
          />
          <TextField
            control={control}
            name="tubPrefix"
            label={t("collection.forms.tubPrefix")}
            autoCorrect={false}
            hidesErrorText
          />
        </FieldRow>
        <RackPreview />
        <SizeAndTypeFields sizeHint={t("collection.forms.tubSizeHint")} />
      </FormProvider>
    </FormScreen>
  );
}

function EditRackForm({ rack }: { rack: Rack }): ReactElement {
  const { t } = useTranslation();
  const { form, onSave } = useEditRackForm(rack);
  return (
    <FormScreen title={t("collection.forms.editRack")} form={form} onSave={onSave}>
      <FormProvider {...form}>
        <TextField control={form.control} name="name" label={t("collection.forms.name")} />
        <LocationFields label={t("collection.forms.room")} />
        <TextField
          control={form.control}
          name="columnCount"
          label={t("collection.forms.columns")}
          hint={t("collection.forms.columnsHint")}
          inputMode="numeric"
          selectTextOnFocus
        />
      </FormProvider>
    </FormScreen>
  );
}

export function RackFormScreen({ id, roomId }: { id?: string; roomId?: string }): ReactElement {
  const rack = useInitialRecord("rack", id);
  if (!id) return <NewRackForm roomId={roomId} />;
  return rack ? <EditRackForm rack={rack} /> : <NotFoundScreen />;
}
