import { assertNoIssues, type ContentIssue } from "./content-issue.ts";
import type { FamilyFile, GenusFile, SpeciesEntry, TaxaFile, TextTopic } from "./file-schemas.ts";
import type { Content } from "./read-content.ts";

/** One species with the files that it inherits from. */
export interface CatalogEntry {
  file: string;
  species: SpeciesEntry;
  genus: GenusFile;
  family: FamilyFile;
  order: TaxaFile[number]["orders"][number];
  taxonClass: TaxaFile[number];
}

export interface Catalog extends Pick<Content, "classes" | "sources" | "photoCredits"> {
  entries: CatalogEntry[];
}

/** Links each species to its genus, family, order and class. Throws when a link is broken or ambiguous. */
export function linkCatalog({ classes, sources, photoCredits, families, genera }: Content): Catalog {
  const issues: ContentIssue[] = [];
  const orders = classes.flatMap((taxonClass) => taxonClass.orders.map((order) => ({ order, taxonClass })));
  const lineagesByFamily = new Map<string, Pick<CatalogEntry, "family" | "order" | "taxonClass">>();

  for (const { file, ...family } of families) {
    const parents = orders.find(({ order }) => order.order === family.order);
    if (lineagesByFamily.has(family.family)) {
      issues.push({
        file,
        field: "family",
        rule: "duplicate_name",
        message: `${family.family} has two files`,
      });
    } else if (parents) {
      lineagesByFamily.set(family.family, { family, ...parents });
    } else {
      const message = `${family.order} is not in taxa.yaml`;
      issues.push({ file, field: "order", rule: "unknown_taxon", message });
    }
  }

  const entries = genera.flatMap(({ file, ...genus }) => {
    const lineage = lineagesByFamily.get(genus.family);
    if (lineage) return genus.species.map((species) => ({ file, species, genus, ...lineage }));
    const message = `${genus.family} has no valid file in families/`;
    issues.push({ file, field: "family", rule: "unknown_taxon", message });
    return [];
  });
  if (genera.length === 0) {
    issues.push({
      file: "species/",
      field: "",
      rule: "empty_catalog",
      message: "The directory has no guide",
    });
  }

  assertNoIssues(issues);
  return { classes, sources, photoCredits, entries };
}

/** Returns the species' own text for `topic`, else the genus's, else the family's. */
export function findTopicText(
  { species, genus, family }: CatalogEntry,
  topic: TextTopic,
): string | undefined {
  return species.text?.[topic] ?? genus.text?.[topic] ?? family.text?.[topic];
}
