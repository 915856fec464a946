import { act, waitFor } from "expo-router/testing-library";
import type { ReactElement } from "react";
import { TextInput } from "react-native";

import { parseCalendarDate, toCalendarDate, toClockTime } from "@/domain/calendar-date";
import type { DialogRequest, DialogService } from "@/services/dialogs";
import type { DateTimeInputProps } from "@/services/native-controls";

type OpenDialog = DialogRequest<string> & { resolve: (value: string | null) => void };

export type TestDialogs = DialogService & {
  /** Resolves with the oldest unanswered dialog, once there is one. */
  findDialog: () => Promise<DialogRequest<string>>;
  /** Selects the choice with `label` in that dialog; null cancels it. */
  answerDialog: (label: string | null) => Promise<void>;
};

export function createTestDialogs(): TestDialogs {
  const openDialogs: OpenDialog[] = [];

  function findDialog(): Promise<OpenDialog> {
    return waitFor(() => {
      if (!openDialogs[0]) throw new Error("No dialog is open.");
      return openDialogs[0];
    });
  }

  return {
    showDialog: (request) =>
      new Promise((resolve) => openDialogs.push({ ...request, resolve: resolve as OpenDialog["resolve"] })),
    findDialog,
    async answerDialog(label) {
      const dialog = await findDialog();
      const choice = dialog.choices.find((candidate) => candidate.label === label);
      if (label !== null && !choice) throw new Error(`Dialog "${dialog.title}" has no choice "${label}".`);
      openDialogs.shift();
      await act(async () => dialog.resolve(choice?.value ?? null));
    },
  };
}

/** Takes "YYYY-MM-DD" in date mode and "HH:MM" in time mode as typed text. */
export function TestDateTimeInput({
  accessibilityLabel,
  mode,
  value,
  onChange,
}: DateTimeInputProps): ReactElement {
  const date = toCalendarDate(value);
  const time = toClockTime(value);
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={mode === "date" ? date : time}
      onChangeText={(text) =>
        onChange(mode === "date" ? parseCalendarDate(text, time) : parseCalendarDate(date, text))
      }
    />
  );
}
