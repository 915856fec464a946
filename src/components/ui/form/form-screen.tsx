import type { PropsWithChildren, ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { MAX_FORM_WIDTH, SPACING } from "@/constants/theme";
import { useFormSubmission, type FormSubmissionOptions } from "@/hooks/ui/use-form-submission";

import { Button } from "../button";
import { Notice } from "../notice";
import { Screen } from "../screen/screen";
import { useScreenScrollProps } from "../screen/screen-context";
import { Column } from "../stack";

/** Leaves room for a field's error message above the keyboard. */
const KEYBOARD_CLEARANCE = 56;

/** A `ScreenScrollView` that keeps the focused field above the keyboard. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAwareScrollView {...useScreenScrollProps()} bottomOffset={KEYBOARD_CLEARANCE}>
      <Column gap="lg" style={{ paddingTop: SPACING.sm }}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

type FormScreenProps<Input extends FieldValues, Output> = PropsWithChildren<
  FormSubmissionOptions<Input, Output> & { title: string; saveLabel?: string }
>;

/** A sheet with Cancel and Save in its header, where the keyboard cannot cover them. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  saveLabel,
  children,
  ...options
}: FormScreenProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, hasSaveFailed } = useFormSubmission(options);
  return (
    <Screen
      variant="sheet"
      title={title}
      maxContentWidth={MAX_FORM_WIDTH}
      actions={
        <Button
          variant="text"
          label={saveLabel ?? t("common.save")}
          isLoading={isSubmitting}
          onPress={submitForm}
          style={{ paddingHorizontal: SPACING.sm }}
        />
      }
    >
      <FormScrollView>
        {hasSaveFailed && <Notice tone="danger" message={t("common.saveFailed")} />}
        {children}
      </FormScrollView>
    </Screen>
  );
}
