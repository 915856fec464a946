import { createContext, use } from "react";

import type { CollectionStore } from "@/state/database/collection-store";

export const CollectionStoreContext = createContext<CollectionStore | null>(null);

export function useCollectionStore(): CollectionStore {
  const store = use(CollectionStoreContext);
  if (!store) throw new Error("useCollectionStore requires a CollectionStoreContext provider.");
  return store;
}
