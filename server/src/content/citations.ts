import type { Source } from "../species/schemas.ts";
import type { CatalogEntry } from "./catalog.ts";
import { FIGURE_TOPICS } from "./file-schemas.ts";

/** The annexes of this regulation note each species' CITES appendix. */
const CITES_SOURCE_KEY = "eu_338_97";

export interface SourceReference {
  key: string;
  subject: Source["supports"][number];
  /** The field of the species entry that causes the reference. */
  field: string;
}

/** Lists what a guide cites, in the order in which its sources are numbered. */
export function listSourceReferences({ species, taxonClass }: CatalogEntry): SourceReference[] {
  const references: SourceReference[] = [];
  for (const topic of FIGURE_TOPICS) {
    const { published, derivedFrom } = species[topic];
    if (published) references.push({ key: published, subject: topic, field: `${topic}.published` });
    if (derivedFrom) references.push({ key: derivedFrom, subject: topic, field: `${topic}.derivedFrom` });
  }
  references.push({ key: taxonClass.nameSource, subject: "names", field: "taxonUrl" });
  if (species.range.source)
    references.push({ key: species.range.source, subject: "range", field: "range.source" });
  if (species.citesAppendix)
    references.push({ key: CITES_SOURCE_KEY, subject: "cites", field: "citesAppendix" });
  return references;
}
