import type { ReactElement } from "react";

import { parseCalendarDate, toCalendarDate, toClockTime } from "@/domain/calendar-date";
import { useColors } from "@/hooks/ui/use-theme";
import type { DateTimeInputProps } from "@/services/native-controls";

export function PreviewDateTimeInput({
  accessibilityLabel,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactElement {
  const colors = useColors();
  const parts = { date: toCalendarDate(value), time: toClockTime(value) };

  function handleChange(text: string): void {
    if (text === "") return;
    const nextParts = { ...parts, [mode]: text };
    onChange(parseCalendarDate(nextParts.date, nextParts.time));
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={parts[mode]}
      min={minimumDate && toCalendarDate(minimumDate)}
      max={maximumDate && toCalendarDate(maximumDate)}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        minHeight: 44,
        border: 0,
        background: "none",
        color: colors.text,
        font: "16px Roboto, sans-serif",
      }}
    />
  );
}
