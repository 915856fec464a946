import { type ReactElement, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/ui/form/form-screen";
import { SectionHeader } from "@/components/ui/section";
import {
  type ClutchFields,
  type RecordedStage,
  getClutchStage,
  getNextClutchStage,
} from "@/domain/breeding/clutch-state";
import { getStateKey } from "@/domain/breeding/clutch-text";
import type { Clutch } from "@/domain/records";
import { type ClutchFormHandle, useClutchForm } from "@/hooks/breeding/use-clutch-form";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { BREEDING_TYPES, findClutch } from "@/state/breeding/clutch-queries";
import { updateClutch } from "@/state/breeding/clutch-writes";
import { pickChangedFields } from "@/utils/changed-fields";

import { ClutchNotFoundScreen } from "../clutch-not-found-screen";
import { PairingFields } from "./pairing-fields";
import { EggFields, ExpectedHatchField, HatchFields, TemperatureField } from "./stage-fields";

const STAGE_FIELD_NAMES: Record<RecordedStage, string[]> = {
  laid: ["laidOn", "eggCount", "fertileCount", "expectedHatch"],
  incubating: ["incubationTempC", "expectedHatch"],
  hatched: ["hatchedOn", "hatchlingCount"],
} satisfies Record<RecordedStage, (keyof ClutchFields)[]>;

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
  const store = useCollectionStore();
  const { form, initialFields } = useClutchForm(clutch, stage);
  const { errors } = useFormState({ control: form.control });

  // A change can invalidate a field of another stage. The form then expands, so that the error is visible.
  const [visibleStage, setVisibleStage] = useState(stage);
  if (visibleStage && Object.keys(errors).some((name) => !STAGE_FIELD_NAMES[visibleStage].includes(name))) {
    setVisibleStage(undefined);
  }

  return (
    <FormScreen
      title={
        stage && stage === getNextClutchStage(initialFields)
          ? t(`breeding.record.${getStateKey(clutch, stage)}`)
          : t("breeding.actions.edit")
      }
      form={form}
      onSave={(fields) => void updateClutch(store, clutch.id, pickChangedFields(initialFields, fields))}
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
