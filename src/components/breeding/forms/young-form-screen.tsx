import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EnclosureField } from "@/components/collection/pickers/enclosure-field";
import { Badge } from "@/components/ui/badge";
import { FormScreen } from "@/components/ui/form/form-screen";
import { TextField } from "@/components/ui/form/text-field";
import { Section } from "@/components/ui/section";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useYoungForm } from "@/hooks/breeding/use-young-form";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { BREEDING_TYPES, type ClutchDetail, findClutchDetail } from "@/state/breeding/clutch-queries";

import { ClutchNotFoundScreen } from "../clutch-not-found-screen";

const MAX_PREVIEW_COUNT = 8;

function YoungFormContent({ detail }: { detail: ClutchDetail }): ReactElement {
  const { t } = useTranslation();
  const { form, maxCount, previewNames, saveBatch } = useYoungForm(detail);
  return (
    <FormScreen
      title={t("breeding.youngForm.title")}
      saveLabel={t("breeding.youngForm.save")}
      form={form}
      onSave={saveBatch}
    >
      <TextField
        control={form.control}
        name="count"
        label={t("breeding.youngForm.count")}
        hint={t("breeding.youngForm.countHint", { count: maxCount })}
        inputMode="numeric"
      />
      <TextField
        control={form.control}
        name="namePrefix"
        label={t("breeding.youngForm.namePrefix")}
        hint={t("breeding.youngForm.namePrefixHint")}
      />
      <EnclosureField control={form.control} name="enclosureId" label={t("breeding.youngForm.enclosure")} />
      {previewNames.length > 0 && (
        <Section title={t("breeding.youngForm.preview")}>
          <Row wraps>
            {previewNames.slice(0, MAX_PREVIEW_COUNT).map((name) => (
              <Column key={name} style={{ maxWidth: "100%" }}>
                <Badge label={name} />
              </Column>
            ))}
            {previewNames.length > MAX_PREVIEW_COUNT && (
              <Text variant="caption">
                {t("common.andMore", { count: previewNames.length - MAX_PREVIEW_COUNT })}
              </Text>
            )}
          </Row>
        </Section>
      )}
    </FormScreen>
  );
}

export function YoungFormScreen({ clutchId }: { clutchId: string }): ReactElement {
  const detail = useCollectionQuery(BREEDING_TYPES, findClutchDetail, clutchId);
  return detail?.clutch.state === "hatched" ? <YoungFormContent detail={detail} /> : <ClutchNotFoundScreen />;
}
