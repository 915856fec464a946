import { useTranslation } from "react-i18next";

import { useShowToast } from "./use-toast";

type WriteFeedback = {
  /** Runs a write that has no form, and shows an error when it fails. */
  runWrite: (write: () => void | Promise<void>) => void;
  offerUndo: (message: string, undo: () => void) => void;
};

export function useWriteFeedback(): WriteFeedback {
  const { t } = useTranslation();
  const showToast = useShowToast();

  async function runReportingFailure(write: () => void | Promise<void>): Promise<void> {
    try {
      await write();
    } catch {
      showToast({ message: t("common.writeFailed") });
    }
  }

  return {
    runWrite: (write) => void runReportingFailure(write),
    offerUndo: (message, undo) =>
      showToast({
        message,
        action: { label: t("common.undo"), onPress: () => void runReportingFailure(undo) },
      }),
  };
}
