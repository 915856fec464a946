import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useState, type PropsWithChildren, type ReactElement } from "react";

import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useGuideCacheReconciliation } from "@/hooks/guides/use-guide-cache-reconciliation";
import { listKeptSpeciesIds } from "@/state/animals/animal-queries";
import { createPersistOptions } from "@/state/guides/guide-cache";
import { createQueryClient } from "@/state/guides/guide-queries";

function GuideCacheReconciler(): null {
  useGuideCacheReconciliation();
  return null;
}

export function GuideCacheProvider({ children }: PropsWithChildren): ReactElement {
  const store = useCollectionStore();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(() => listKeptSpeciesIds(store)));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <GuideCacheReconciler />
      {children}
    </PersistQueryClientProvider>
  );
}
