import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { parseCalendarDate, toCalendarDate, toClockTime } from "@/domain/calendar-date";
import type { DateTimeInputProps } from "@/services/native-controls";
import { formatDate, formatTime } from "@/utils/format-date";

/** The formatted value, under a transparent input that opens the browser's picker. */
export function PreviewDateTimeInput({
  accessibilityLabel,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactElement {
  const parts = { date: toCalendarDate(value), time: toClockTime(value) };

  function handleChange(text: string): void {
    if (text === "") return;
    const nextParts = { ...parts, [mode]: text };
    onChange(parseCalendarDate(nextParts.date, nextParts.time));
  }

  return (
    <View style={{ flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" }}>
      <Text aria-hidden>{mode === "date" ? formatDate(parts.date) : formatTime(value)}</Text>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={parts[mode]}
        min={minimumDate && toCalendarDate(minimumDate)}
        max={maximumDate && toCalendarDate(maximumDate)}
        onChange={(event) => handleChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={{ position: "absolute", inset: 0, width: "100%", height: "100%", opacity: 0 }}
      />
    </View>
  );
}
