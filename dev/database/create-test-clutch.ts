import { type ClutchFields, createPairingFields } from "@/domain/breeding/clutch-state";
import type { Animal, Clutch } from "@/domain/records";
import { createAnimal } from "@/state/animals/animal-writes";
import { createClutch } from "@/state/breeding/clutch-writes";
import type { CollectionStore } from "@/state/database/collection-store";

export type TestClutchOptions = Partial<ClutchFields> & {
  femaleName?: string;
  maleName?: string;
  speciesId?: string;
  speciesName?: string;
};

/** Creates two ball pythons and their clutch, mated on 2026-11-01 and with no eggs by default. */
export function createTestClutch(
  store: CollectionStore,
  {
    femaleName = "Nyx",
    maleName = "Atlas",
    speciesId = "python-regius",
    speciesName = "Ball Python",
    ...fields
  }: TestClutchOptions = {},
): { female: Animal; male: Animal; clutch: Clutch } {
  const female = createAnimal(store, { name: femaleName, sex: "female", speciesId, speciesName });
  const male = createAnimal(store, { name: maleName, sex: "male", speciesId, speciesName });
  const pairing = createPairingFields({ femaleId: female.id, maleId: male.id, matedOn: "2026-11-01" });
  return { female, male, clutch: createClutch(store, { ...pairing, ...fields }) };
}
