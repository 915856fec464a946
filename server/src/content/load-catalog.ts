import { linkCatalog, type Catalog } from "./catalog.ts";
import { assertNoIssues } from "./content-issue.ts";
import { checkHusbandry } from "./husbandry-rules.ts";
import { checkIntegrity } from "./integrity-checks.ts";
import { readContent } from "./read-content.ts";

/** Reads and checks the content. Throws an `OperatorError` that names the file and field of each error. */
export function loadCatalog(contentDirectory: string): Catalog {
  const catalog = linkCatalog(readContent(contentDirectory));
  assertNoIssues([...checkIntegrity(catalog), ...catalog.entries.flatMap(checkHusbandry)]);
  return catalog;
}
