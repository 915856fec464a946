import { useState } from "react";

import type { CollectionRecord, RecordType } from "@/domain/records";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { findRow } from "@/state/database/record-rows";

/** Returns the record as it was when the form opened. It can be a tombstone that is visible for its contents. */
export function useInitialRecord<Type extends RecordType>(
  type: Type,
  id: string | undefined,
): CollectionRecord<Type> | undefined {
  const store = useCollectionStore();
  const [record] = useState(() => (id ? findRow(store, type, id) : undefined));
  return record;
}
