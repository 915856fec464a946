import { AbortError } from "es-toolkit/error";
import { delay } from "es-toolkit/promise";

/** The time that an operation runs before it lets the event loop handle taps and draw. */
const TIME_SLICE_MS = 25;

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
  let sliceStartTime = performance.now();

  return async (stepCount = 1) => {
    completedStepCount += stepCount;
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.(Math.min(1, completedStepCount / Math.max(1, totalStepCount)));
      await delay(0);
      sliceStartTime = performance.now();
    }
    if (signal?.aborted) throw new AbortError();
  };
}
