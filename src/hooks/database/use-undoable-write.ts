import { useWriteFeedback } from "@/hooks/ui/use-write-feedback";
import type { Undo } from "@/state/database/record-writes";

export type WriteReport = { message: string; undo: Undo };

/**
 * Returns a function that runs `write` and shows its message with an Undo button, or an error when it
 * throws. A `write` that changed nothing returns null, which keeps the current toast.
 */
export function useUndoableWrite(): (write: () => WriteReport | null) => void {
  const { offerUndo, runWrite } = useWriteFeedback();
  return (write) =>
    runWrite(() => {
      const report = write();
      if (report) offerUndo(report.message, report.undo);
    });
}
