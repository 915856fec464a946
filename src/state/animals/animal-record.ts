import { RECORD_ROW_COUNT, type AnimalRecord } from "@/domain/printing/animal-record-document";

import { findClutch } from "../breeding/clutch-queries";
import { listRecentCareEvents } from "../care/event-queries";
import type { CollectionStore } from "../database/collection-store";
import { findAnimalDetail } from "./animal-queries";

/** Returns the content of the animal's printed record. A sold or deleted parent is still named. */
export function readAnimalRecord(store: CollectionStore, animalId: string): AnimalRecord {
  const detail = findAnimalDetail(store, animalId);
  if (!detail) throw new Error(`No animal has the id ${animalId}.`);
  const clutch = findClutch(store, detail.animal.clutchId);
  return {
    ...detail,
    mother: clutch?.female ?? null,
    father: clutch?.male ?? null,
    recentEvents: listRecentCareEvents(store, animalId, RECORD_ROW_COUNT),
  };
}
