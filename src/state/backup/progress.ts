import { AbortError } from "es-toolkit/error/AbortError";

import { createTimeSlicer } from "@/utils/time-slice";

export type ProgressOptions = {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

/** Counts finished work, and yields when the time slice is used up. Rejects after an abort. */
export type AdvanceProgress = (stepCount?: number) => Promise<void>;

export function trackProgress(
  totalStepCount: number,
  { onProgress, signal }: ProgressOptions,
): AdvanceProgress {
  let completedStepCount = 0;
  const endStep = createTimeSlicer(() =>
    onProgress?.(Math.min(1, completedStepCount / Math.max(1, totalStepCount))),
  );

  return async (stepCount = 1) => {
    completedStepCount += stepCount;
    await endStep();
    if (signal?.aborted) throw new AbortError();
  };
}
