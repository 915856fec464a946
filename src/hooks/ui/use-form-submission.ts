import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { closeScreen } from "@/utils/navigation";

import { useConfirm } from "./use-confirm";

export type FormSubmissionOptions<Input extends FieldValues, Output> = {
  form: UseFormReturn<Input, unknown, Output>;
  /** Saves valid values. Returning false keeps the form open; throwing shows the save error. */
  onSave: (values: Output) => boolean | void | Promise<boolean | void>;
  /** Navigates away after a save. The default closes the form. */
  onSaved?: () => void;
};

type FormSubmission = { submitForm: () => void; isSubmitting: boolean; hasSaveFailed: boolean };

/** Submits a form once, and asks before its screen is closed with unsaved changes. */
export function useFormSubmission<Input extends FieldValues, Output>({
  form,
  onSave,
  onSaved = closeScreen,
}: FormSubmissionOptions<Input, Output>): FormSubmission {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [status, setStatus] = useState<"editing" | "failed" | "saved">("editing");

  usePreventRemove(isDirty && status !== "saved", async ({ repeat }) => {
    const shouldDiscard = await confirm({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
    if (!shouldDiscard) return;
    form.reset();
    repeat();
  });

  // Navigation waits for the render that turns off the unsaved-changes prompt.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (status === "saved") handleSaved();
  }, [status]);

  async function saveValues(values: Output): Promise<void> {
    try {
      const result = await onSave(values);
      setStatus(result === false ? "editing" : "saved");
    } catch {
      setStatus("failed");
    }
  }

  return {
    submitForm: () => {
      if (!isSubmitting && status !== "saved") void form.handleSubmit(saveValues)();
    },
    isSubmitting,
    hasSaveFailed: status === "failed",
  };
}
