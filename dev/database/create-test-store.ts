import { sql } from "drizzle-orm";

import type { CollectionStore } from "@/state/database/collection-store";

import { openNodeStore, type NodeStore } from "./open-node-store";

export type TestStore = NodeStore & { setNow: (dateTime: string) => void };

/** Opens an in-memory store whose clock stays at `dateTime` (local time unless it has an offset). */
export function createTestStore(dateTime = "2027-03-03T12:00:00"): TestStore {
  let now = new Date(dateTime);
  return {
    ...openNodeStore({ getNow: () => now }),
    setNow: (nextDateTime) => {
      now = new Date(nextDateTime);
    },
  };
}

/** Makes every later write fail, as a full disk does. */
export function failWrites(store: CollectionStore): void {
  store.database.run(sql`PRAGMA query_only = ON`);
}
