import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/ui/form/form-screen";
import { TextField } from "@/components/ui/form/text-field";
import { NotFoundScreen } from "@/components/ui/screen/not-found-screen";
import { useRoomForm } from "@/hooks/collection/use-layout-forms";
import { useInitialRecord } from "@/hooks/database/use-initial-record";

export function RoomFormScreen({ id }: { id?: string }): ReactElement {
  const { t } = useTranslation();
  const room = useInitialRecord("room", id);
  const { form, onSave } = useRoomForm(room);
  if (id && !room) return <NotFoundScreen />;
  return (
    <FormScreen
      title={t(room ? "collection.forms.editRoom" : "collection.forms.newRoom")}
      form={form}
      onSave={onSave}
    >
      <TextField
        control={form.control}
        name="name"
        label={t("collection.forms.name")}
        placeholder={t("collection.forms.roomPlaceholder")}
        hint={t("collection.forms.roomHint")}
        autoFocus
      />
    </FormScreen>
  );
}
