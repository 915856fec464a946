import { normalizeSearchText } from "../species/search-text.ts";
import { findTopicText, type Catalog, type CatalogEntry } from "./catalog.ts";
import { listSourceReferences } from "./citations.ts";
import type { ContentIssue } from "./content-issue.ts";
import { TEXT_TOPICS } from "./file-schemas.ts";

export function createEntryIssue(
  entry: CatalogEntry,
  field: string,
  rule: string,
  message: string,
): ContentIssue {
  return { file: entry.file, field: `${entry.species.id}.${field}`, rule, message };
}

function* checkSourceKeys({ classes, sources, entries }: Catalog): Iterable<ContentIssue> {
  for (const taxonClass of classes) {
    for (const key of taxonClass.furtherReading.filter((key) => !Object.hasOwn(sources, key))) {
      const field = `${taxonClass.class}.furtherReading`;
      yield { file: "taxa.yaml", field, rule: "unknown_source", message: `${key} is not in sources.yaml` };
    }
  }
  for (const entry of entries) {
    for (const { key, field } of listSourceReferences(entry)) {
      if (!Object.hasOwn(sources, key)) {
        yield createEntryIssue(entry, field, "unknown_source", `${key} is not in sources.yaml`);
      } else if (sources[key]?.access === "link_only") {
        yield createEntryIssue(entry, field, "unread_source", `${key} is link_only and cannot be cited`);
      }
    }
  }
}

function* checkUniqueNames({ entries }: Catalog): Iterable<ContentIssue> {
  for (const field of ["id", "scientificName", "commonName"] as const) {
    const entriesByName = new Map<string, CatalogEntry>();
    for (const entry of entries) {
      const name = normalizeSearchText(entry.species[field]);
      const other = entriesByName.get(name);
      if (other) {
        const message = `"${entry.species[field]}" is also used by ${other.species.id} in ${other.file}`;
        yield createEntryIssue(entry, field, "duplicate_name", message);
      }
      entriesByName.set(name, entry);
    }
  }
}

function* checkEntry(entry: CatalogEntry): Iterable<ContentIssue> {
  if (!entry.species.scientificName.startsWith(`${entry.genus.genus} `)) {
    yield createEntryIssue(
      entry,
      "scientificName",
      "wrong_genus",
      `The file's genus is ${entry.genus.genus}`,
    );
  }
  for (const topic of TEXT_TOPICS.filter((topic) => !findTopicText(entry, topic))) {
    yield createEntryIssue(entry, `text.${topic}`, "missing_text", "No species, genus or family text exists");
  }
}

/** Finds the errors that admit no exception, because a guide cannot be built or addressed with them. */
export function checkIntegrity(catalog: Catalog): ContentIssue[] {
  return [
    ...checkSourceKeys(catalog),
    ...checkUniqueNames(catalog),
    ...catalog.entries.flatMap((entry) => [...checkEntry(entry)]),
  ];
}
