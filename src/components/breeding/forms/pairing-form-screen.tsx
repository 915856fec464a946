import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/ui/form/form-screen";
import { type ClutchFields, createPairingFields } from "@/domain/breeding/clutch-state";
import { openClutch } from "@/hooks/breeding/clutch-navigation";
import { useClutchForm } from "@/hooks/breeding/use-clutch-form";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useToday } from "@/hooks/database/use-today";
import { useShowToast } from "@/hooks/ui/use-toast";
import { BREEDING_TYPES, findClutch } from "@/state/breeding/clutch-queries";
import { createClutch } from "@/state/breeding/clutch-writes";

import { PairingFields } from "./pairing-fields";

/** Starts a clutch, with the pairing of the clutch `previousId` when that is given. */
export function PairingFormScreen({ previousId }: { previousId?: string }): ReactElement {
  const { t } = useTranslation();
  const store = useCollectionStore();
  const today = useToday();
  const showToast = useShowToast();
  const previous = useCollectionQuery(BREEDING_TYPES, findClutch, previousId);
  const { form } = useClutchForm(createPairingFields(previous ?? { femaleId: "", matedOn: today }));

  function savePairing(fields: ClutchFields): void {
    const { id } = createClutch(store, fields);
    showToast({
      message: t("breeding.toast.created"),
      action: { label: t("breeding.actions.open"), onPress: () => openClutch(id) },
    });
  }

  return (
    <FormScreen
      title={t(previous ? "breeding.actions.nextClutch" : "breeding.newPairing")}
      form={form}
      onSave={savePairing}
    >
      <PairingFields
        form={form}
        canChangeBirthType
        matedOnHint={previous && t("breeding.form.matedOnCopied")}
      />
    </FormScreen>
  );
}
