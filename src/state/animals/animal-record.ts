import { RECORD_ROW_COUNT, type AnimalRecord } from "@/domain/printing/animal-record-document";
import type { Animal } from "@/domain/records";

import { listRecentCareEvents } from "../care/event-queries";
import type { CollectionStore } from "../database/collection-store";
import { findRow } from "../database/record-rows";
import { findAnimalDetail } from "./animal-queries";

/** Returns the content of the animal's printed record. A sold or deleted parent is still named. */
export function readAnimalRecord(store: CollectionStore, animalId: string): AnimalRecord {
  const detail = findAnimalDetail(store, animalId);
  if (!detail) throw new Error(`No animal has the id ${animalId}.`);
  const { clutchId } = detail.animal;
  const clutch = clutchId === null ? undefined : findRow(store, "clutch", clutchId);
  const findParent = (id?: string | null): Animal | null =>
    id ? (findRow(store, "animal", id) ?? null) : null;
  return {
    ...detail,
    mother: findParent(clutch?.femaleId),
    father: findParent(clutch?.maleId),
    recentEvents: listRecentCareEvents(store, animalId, RECORD_ROW_COUNT),
  };
}
