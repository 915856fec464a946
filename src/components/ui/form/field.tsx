import type { PropsWithChildren, ReactElement } from "react";
import type { Control, FieldError, FieldPathByValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { Column } from "../stack";
import { Text } from "../text";

/** Binds a field to the form value at `name`, whose type must be `Value`. */
export type ControlledFieldProps<Input extends FieldValues, Output, Value> = {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
  label: string;
  hint?: string;
};

/** Shows a validation message, which is either a translation key or text that is already translated. */
export function FieldErrorText({ error }: { error?: Pick<FieldError, "message"> }): ReactElement | null {
  const { t } = useTranslation();
  if (!error?.message) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {t(error.message, { defaultValue: error.message })}
    </Text>
  );
}

type FieldProps = PropsWithChildren<{ label: string; hint?: string; error?: Pick<FieldError, "message"> }>;

export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? <FieldErrorText error={error} /> : hint && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

export function FieldBox({ hasError, style, ...props }: ViewProps & { hasError?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.box, hasError && styles.invalidBox, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  box: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.danger },
}));
