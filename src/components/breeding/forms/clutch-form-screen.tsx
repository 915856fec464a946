import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/ui/form/form-screen";
import { SectionHeader } from "@/components/ui/section";
import {
  getClutchStage,
  getNextClutchStage,
  type ClutchFields,
  type RecordedStage,
} from "@/domain/breeding/clutch-state";
import { getStateKey } from "@/domain/breeding/clutch-text";
import type { Clutch } from "@/domain/records";
import { useEditClutchForm, type ClutchFormHandle } from "@/hooks/breeding/use-clutch-form";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { BREEDING_TYPES, findClutch } from "@/state/breeding/clutch-queries";

import { ClutchNotFoundScreen } from "../clutch-not-found-screen";
import { PairingFields } from "./pairing-fields";
import { EggFields, ExpectedHatchField, HatchFields, TemperatureField } from "./stage-fields";

function AllFields({ form, clutch }: { form: ClutchFormHandle; clutch: ClutchFields }): ReactElement {
  const { t } = useTranslation();
  const isLiveBirth = useWatch({ control: form.control, name: "isLiveBirth" });
  return (
    <>
      <PairingFields form={form} canChangeBirthType={getClutchStage(clutch) === "mated"} />
      {!isLiveBirth && (
        <>
          <SectionHeader variant="title" title={t("breeding.form.eggsTitle")} />
          <EggFields form={form} isOptional />
          <SectionHeader variant="title" title={t("breeding.form.incubationTitle")} />
          <TemperatureField form={form} />
          <ExpectedHatchField form={form} />
        </>
      )}
      <SectionHeader variant="title" title={t("breeding.detail.young")} />
      <HatchFields form={form} isOptional />
    </>
  );
}

function StageFields({ form, stage }: { form: ClutchFormHandle; stage: RecordedStage }): ReactElement {
  if (stage === "hatched") return <HatchFields form={form} />;
  return (
    <>
      {stage === "laid" ? <EggFields form={form} /> : <TemperatureField form={form} />}
      <ExpectedHatchField form={form} />
    </>
  );
}

function ClutchFormContent({ clutch, stage }: { clutch: Clutch; stage?: RecordedStage }): ReactElement {
  const { t } = useTranslation();
  const { form, onSave, initialFields, visibleStage } = useEditClutchForm(clutch, stage);

  return (
    <FormScreen
      title={
        stage && stage === getNextClutchStage(initialFields)
          ? t(`breeding.record.${getStateKey(clutch, stage)}`)
          : t("breeding.actions.edit")
      }
      form={form}
      onSave={onSave}
    >
      {visibleStage ? (
        <StageFields form={form} stage={visibleStage} />
      ) : (
        <AllFields form={form} clutch={initialFields} />
      )}
    </FormScreen>
  );
}

/** Edits the fields of `stage`, or every field without it. */
export function ClutchFormScreen({
  clutchId,
  stage,
}: {
  clutchId: string;
  stage?: RecordedStage;
}): ReactElement {
  const clutch = useCollectionQuery(BREEDING_TYPES, findClutch, clutchId);
  return clutch ? <ClutchFormContent clutch={clutch} stage={stage} /> : <ClutchNotFoundScreen />;
}
