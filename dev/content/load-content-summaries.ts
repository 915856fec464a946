import type { SpeciesSummary } from "@/api/generated-types";

import { buildGuide } from "../../server/src/content/build-guide.ts";
import { loadCatalog } from "../../server/src/content/load-catalog.ts";
import { CONTENT_DIRECTORY } from "../../server/src/content/read-content.ts";

/** Reads the guides from the server's content files, for commands that run without a server. */
export function loadContentSummaries(): SpeciesSummary[] {
  const catalog = loadCatalog(CONTENT_DIRECTORY);
  const updatedAt = new Date().toISOString();
  return catalog.entries.map((entry) => ({
    ...buildGuide(entry, catalog.sources, null),
    thumbnailUrl: null,
    updatedAt,
  }));
}
