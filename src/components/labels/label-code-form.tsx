import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormScrollView } from "@/components/ui/form/form-screen";
import { TextField } from "@/components/ui/form/text-field";
import { typedLabelCodeRule } from "@/domain/labels/label-payload";
import type { LabelScanner } from "@/hooks/labels/use-label-scanner";

const FORM_RULE = z.object({ labelCode: typedLabelCodeRule });

type LabelCodeFormProps = { openLabel: LabelScanner["openLabel"]; onUseCamera: () => void };

export function LabelCodeForm({ openLabel, onUseCamera }: LabelCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(FORM_RULE), defaultValues: { labelCode: "" } });
  const submitCode = form.handleSubmit(({ labelCode }) => {
    if (openLabel(labelCode)) form.reset();
    else form.setError("labelCode", { message: t("labels.scan.unknown.title") });
  });
  return (
    <FormScrollView>
      <TextField
        control={form.control}
        name="labelCode"
        label={t("labels.scan.codeLabel")}
        hint={t("labels.scan.codeHint")}
        isProminent
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitCode()}
      />
      <Button label={t("labels.scan.open")} onPress={() => void submitCode()} />
      <Button variant="text" label={t("labels.scan.useCamera")} onPress={onUseCamera} />
    </FormScrollView>
  );
}
