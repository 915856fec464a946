/** Returns the delay that a Retry-After header requests, in milliseconds, or undefined without a valid one. */
export function getRetryDelayMs(response: Response): number | undefined {
  const header = response.headers.get("Retry-After") ?? "";
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? undefined : Math.max(0, delayMs);
}
