import { useEffect, useRef, useState } from "react";

import { useServices } from "@/services/services";
import { BackupError, type BackupFailure } from "@/state/backup/backup-error";
import type { ProgressOptions } from "@/state/backup/progress";

/** Progress is rounded to whole percents, which bounds the renders of one operation. */
const PROGRESS_STEP_COUNT = 100;

export type OperationFailure = BackupFailure | "unexpected";

type BackupOperation = {
  /** The completed fraction while an operation runs; otherwise null. */
  progress: number | null;
  failure: OperationFailure | null;
  /** Runs `operation` unless another is running. A rejection becomes `failure`. */
  runOperation: (operation: (options: ProgressOptions) => Promise<void>) => Promise<void>;
  /** Aborts the operation's `signal`. Leaving the screen does the same. */
  cancelOperation: () => void;
};

export function useBackupOperation(): BackupOperation {
  const { crashReporter } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<OperationFailure | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function onProgress(fraction: number): void {
    setProgress(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
  }

  function handleError(error: unknown): void {
    if (controllerRef.current?.signal.aborted) return;
    if (!(error instanceof BackupError)) crashReporter.reportError(error);
    setFailure(error instanceof BackupError ? error.reason : "unexpected");
  }

  return {
    progress,
    failure,
    cancelOperation: () => controllerRef.current?.abort(),
    async runOperation(operation) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      setFailure(null);
      setProgress(0);
      await operation({ onProgress, signal: controllerRef.current.signal }).catch(handleError);
      controllerRef.current = null;
      setProgress(null);
    },
  };
}
