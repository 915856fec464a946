import { setTimeout } from "node:timers/promises";
import packageJson from "../../package.json" with { type: "json" };
import { getRetryDelayMs } from "../http/retry-after.ts";

export type FetchUrl = (url: string) => Promise<Response>;

/** Wikimedia and iNaturalist both ask clients to identify themselves. */
const USER_AGENT = `ScuteAssetDownloader/${packageJson.version} (photos for reptile care guides)`;
const REQUEST_TIMEOUT_MS = 60_000;
const MAX_ATTEMPT_COUNT = 3;
const DEFAULT_RETRY_DELAY_MS = 10_000;
const RETRYABLE_STATUSES = [429, 503];

/** Returns a fetch for sequential use that starts requests `intervalMs` apart and honors Retry-After. */
export function createThrottledFetch(intervalMs: number): FetchUrl {
  let nextRequestTime = 0;

  return async (url) => {
    for (let attemptCount = 1; ; attemptCount++) {
      await setTimeout(Math.max(0, nextRequestTime - Date.now()));
      nextRequestTime = Date.now() + intervalMs;
      const response = await fetch(url, {
        headers: { "User-Agent": USER_AGENT },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!RETRYABLE_STATUSES.includes(response.status)) return response;

      nextRequestTime = Math.max(
        nextRequestTime,
        Date.now() + (getRetryDelayMs(response) ?? DEFAULT_RETRY_DELAY_MS),
      );
      if (attemptCount === MAX_ATTEMPT_COUNT) return response;
      await response.body?.cancel();
    }
  };
}

/** Returns the body of `response`. Throws when its status is not 2xx. */
export async function readBody(response: Response): Promise<Buffer> {
  const body = Buffer.from(await response.arrayBuffer());
  if (!response.ok) throw new Error(`${new URL(response.url).host} answered with status ${response.status}`);
  return body;
}
