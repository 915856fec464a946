import type { Layout } from "@/domain/collection/layout";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { LAYOUT_TYPES, readLayout } from "@/state/collection/layout-queries";

export function useCollectionLayout(): Layout {
  return useCollectionQuery(LAYOUT_TYPES, readLayout);
}
