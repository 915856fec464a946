import { uniqBy } from "es-toolkit";
import type { Taxon } from "../taxa/schemas.ts";
import type { CatalogEntry } from "./catalog.ts";

export function formatTaxonId(name: string): string {
  return name.toLowerCase();
}

function buildTaxon(rank: Taxon["rank"], name: string, commonName: string, parentName?: string): Taxon {
  return {
    id: formatTaxonId(name),
    rank,
    name,
    commonName,
    parentId: parentName ? formatTaxonId(parentName) : null,
  };
}

/** Returns the taxa that contain a guide, each after its parent. */
export function buildTaxa(entries: CatalogEntry[]): Taxon[] {
  const taxa = entries.flatMap(({ taxonClass, order, family }) => [
    buildTaxon("class", taxonClass.class, taxonClass.commonName),
    buildTaxon("order", order.order, order.commonName, taxonClass.class),
    buildTaxon("family", family.family, family.commonName, order.order),
  ]);
  return uniqBy(taxa, ({ id }) => id);
}
