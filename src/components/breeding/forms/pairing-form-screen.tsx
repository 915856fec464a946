import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/ui/form/form-screen";
import { usePairingForm } from "@/hooks/breeding/use-clutch-form";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { BREEDING_TYPES, findClutch } from "@/state/breeding/clutch-queries";

import { PairingFields } from "./pairing-fields";

/** Starts a clutch, with the pairing of the clutch `previousId` when that is given. */
export function PairingFormScreen({ previousId }: { previousId?: string }): ReactElement {
  const { t } = useTranslation();
  const previous = useCollectionQuery(BREEDING_TYPES, findClutch, previousId);
  const { form, onSave } = usePairingForm(previous);

  return (
    <FormScreen
      title={t(previous ? "breeding.actions.nextClutch" : "breeding.newPairing")}
      form={form}
      onSave={onSave}
    >
      <PairingFields
        form={form}
        canChangeBirthType
        matedOnHint={previous && t("breeding.form.matedOnCopied")}
      />
    </FormScreen>
  );
}
