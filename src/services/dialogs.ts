import { Alert } from "react-native";

import { i18n } from "@/i18n";

export type DialogChoice<Value extends string> = { value: Value; label: string; isDestructive?: boolean };

export type DialogRequest<Value extends string> = {
  title: string;
  message?: string;
  /** At most two: an Android alert has three buttons, and one of them cancels. */
  choices: DialogChoice<Value>[];
  cancelLabel?: string;
};

export type DialogService = {
  /** Resolves with the value of the selected choice, or null when the dialog is cancelled. */
  showDialog<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
};

export const deviceDialogs: DialogService = {
  showDialog: ({ title, message, choices, cancelLabel = i18n.t("common.cancel") }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(null) },
          ...choices.map((choice) => ({
            text: choice.label,
            style: choice.isDestructive ? ("destructive" as const) : ("default" as const),
            onPress: () => resolve(choice.value),
          })),
        ],
        { cancelable: true, onDismiss: () => resolve(null) },
      );
    }),
};
