import type { Database } from "../database/connection.ts";
import type { Logger } from "../logger.ts";
import { addGuideViews, type GuideViews } from "./repository.ts";

export interface GuideViewCounter {
  recordView(speciesId: string): void;
  /** Writes the buffered views. After a failure they stay buffered for the next call. */
  flushViews(): Promise<void>;
}

export function formatUtcDay(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** Buffers views in memory, so that serving a guide never waits for a write. */
export function createGuideViewCounter(database: Database, logger: Logger): GuideViewCounter {
  const pendingViews = new Map<string, GuideViews>();

  function bufferViews({ day, speciesId, viewCount }: GuideViews): void {
    const key = `${day} ${speciesId}`;
    pendingViews.set(key, { day, speciesId, viewCount: viewCount + (pendingViews.get(key)?.viewCount ?? 0) });
  }

  return {
    recordView: (speciesId) => bufferViews({ day: formatUtcDay(new Date()), speciesId, viewCount: 1 }),

    async flushViews() {
      const views = [...pendingViews.values()];
      if (views.length === 0) return;
      pendingViews.clear();
      try {
        await addGuideViews(database, views);
      } catch (error) {
        logger.warn({ err: error }, "Writing guide views failed");
        views.forEach(bufferViews);
      }
    },
  };
}
