import { useTranslation } from "react-i18next";

import type { Undo } from "@/state/database/record-writes";

import { useShowToast } from "./use-toast";

export type WriteReport = { message: string; undo: Undo };

type WriteFeedback = {
  /** Runs a write that has no form, and shows an error when it fails. */
  runWrite: (write: () => void | Promise<void>) => void;
  offerUndo: (message: string, undo: Undo) => void;
  /** `runWrite`, then `offerUndo`. A `write` that changed nothing returns null, which keeps the current toast. */
  runUndoableWrite: (write: () => WriteReport | null) => void;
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

  function offerUndo(message: string, undo: Undo): void {
    showToast({
      message,
      action: { label: t("common.undo"), onPress: () => void runReportingFailure(undo) },
    });
  }

  return {
    runWrite: (write) => void runReportingFailure(write),
    offerUndo,
    runUndoableWrite: (write) =>
      void runReportingFailure(() => {
        const report = write();
        if (report) offerUndo(report.message, report.undo);
      }),
  };
}
