import { useState, type ReactElement, type ReactNode } from "react";
import type { FieldError } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { SPACING } from "@/constants/theme";

import { Icon } from "../icon";
import { Text } from "../text";
import { Touchable } from "../touchable";
import { Field, FieldBox } from "./field";

type PickerFieldProps = {
  label: string;
  /** The current selection; without it the field reads "Not set". */
  valueLabel?: string | null;
  leading?: ReactNode;
  hint?: string;
  error?: Pick<FieldError, "message">;
  /** Renders the open picker, usually a `PickerSheet`. */
  renderPicker: (closePicker: () => void) => ReactNode;
};

/** A field whose value is selected from a list that is too long for chips. */
export function PickerField({
  label,
  valueLabel,
  leading,
  hint,
  error,
  renderPicker,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = valueLabel ?? t("common.notSet");

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable accessibilityLabel={`${label}: ${text}`} onPress={openPicker}>
        <FieldBox hasError={!!error} style={{ paddingVertical: SPACING.sm }}>
          {leading}
          <Text color={valueLabel ? "text" : "textSecondary"} style={{ flex: 1 }}>
            {text}
          </Text>
          <Icon name="chevronDown" size={18} color="textSecondary" />
        </FieldBox>
      </Touchable>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </Field>
  );
}
