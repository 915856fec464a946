import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";
import type { DateTimeInputProps } from "@/services/native-controls";

import { Text } from "../text";
import { Touchable } from "../touchable";

export function NativeDateTimeInput({
  accessibilityLabel,
  onChange,
  ...pickerProps
}: DateTimeInputProps): ReactElement {
  const colors = useColors();
  const onValueChange = (_event: unknown, value: Date): void => onChange(value);

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accentColor={colors.primary}
        accessibilityLabel={accessibilityLabel}
        onValueChange={onValueChange}
      />
    );
  }

  const text = pickerProps.value.toLocaleString(
    undefined,
    pickerProps.mode === "date" ? { dateStyle: "medium" } : { timeStyle: "short" },
  );
  return (
    <Touchable
      accessibilityLabel={`${accessibilityLabel}: ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, onValueChange })}
      style={{ flexGrow: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" }}
    >
      <Text>{text}</Text>
    </Touchable>
  );
}
