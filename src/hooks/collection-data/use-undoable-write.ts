import { useTranslation } from "react-i18next";

import { useShowToast } from "@/hooks/ui/use-toast";
import type { Undo } from "@/state/database/record-writes";

export type WriteReport = { message: string; undo: Undo };

/**
 * Returns a function that runs `write` and shows its message with an Undo button, or an error when it
 * throws. A `write` that changed nothing returns null, which keeps the current toast.
 */
export function useUndoableWrite(): (write: () => WriteReport | null) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  function runReportingFailure(operation: () => void): void {
    try {
      operation();
    } catch {
      showToast({ message: t("common.writeFailed") });
    }
  }

  return (write) =>
    runReportingFailure(() => {
      const report = write();
      if (!report) return;
      const action = { label: t("common.undo"), onPress: () => runReportingFailure(report.undo) };
      showToast({ message: report.message, action });
    });
}
