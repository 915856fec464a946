import { eq } from "drizzle-orm";

import type { RouteStop } from "@/domain/collection/layout";

import { findRouteStop } from "../collection/layout-queries";
import type { CollectionStore } from "../database/collection-store";
import { selectRows } from "../database/record-rows";
import { enclosures } from "../database/schema";

/** Returns the visible enclosures with `labelCode`. Sync has no unique constraint, so there can be several. */
export function listLabelMatches(store: CollectionStore, labelCode: string): RouteStop[] {
  return selectRows(store, "enclosure", eq(enclosures.labelCode, labelCode)).flatMap(
    (enclosure) => findRouteStop(store, enclosure.id) ?? [],
  );
}
