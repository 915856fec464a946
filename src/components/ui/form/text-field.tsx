import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { TextInput, type TextInputProps } from "react-native";

import { FONT_FAMILIES, MAX_FONT_SCALE, SPACING, TEXT_STYLES } from "@/constants/theme";
import { createStylesHook, useColors } from "@/hooks/ui/use-theme";

import { Text } from "../text";
import { Field, FieldBox, type ControlledFieldProps } from "./field";

type TextFieldProps<Input extends FieldValues, Output> = ControlledFieldProps<Input, Output, string> &
  Omit<TextInputProps, "value" | "onChangeText" | "style"> & {
    unit?: string;
    /** Shows the value as a large figure, for the one number or code that a form is about. */
    isProminent?: boolean;
    /** For a narrow field whose parent shows the error message. */
    hidesErrorText?: boolean;
  };

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  unit,
  isProminent,
  hidesErrorText,
  ...inputProps
}: TextFieldProps<Input, Output>): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const isNumeric = inputProps.inputMode === "decimal" || inputProps.inputMode === "numeric";
  return (
    <Field label={label} hint={hint} error={hidesErrorText ? undefined : error}>
      <FieldBox hasError={!!error}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE[isProminent ? "figureLarge" : "body"]}
          style={[
            styles.input,
            isNumeric && styles.numericInput,
            isProminent && styles.prominentInput,
            inputProps.multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
        {unit ? (
          <Text variant={isProminent ? "title" : "body"} color="textSecondary">
            {unit}
          </Text>
        ) : null}
      </FieldBox>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    paddingHorizontal: 0,
    fontSize: 16,
    color: colors.text,
  },
  numericInput: { fontFamily: FONT_FAMILIES.mono },
  prominentInput: { fontFamily: FONT_FAMILIES.mono, fontSize: TEXT_STYLES.figureLarge.fontSize },
  multilineInput: { minHeight: 120, textAlignVertical: "top" },
}));
