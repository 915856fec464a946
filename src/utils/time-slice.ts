import { delay } from "es-toolkit/promise/delay";

/** The time that an operation runs before it lets the event loop handle taps and draw. */
const TIME_SLICE_MS = 16;

/**
 * Returns a function that a long operation awaits between its steps. When the time slice is used up, that
 * function calls `onYield` and yields to the event loop.
 */
export function createTimeSlicer(onYield?: () => void): () => Promise<void> {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
    onYield?.();
    await delay(0);
    sliceStartTime = performance.now();
  };
}
