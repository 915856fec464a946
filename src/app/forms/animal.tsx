import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AnimalFormScreen } from "@/components/animals/forms/animal-form-screen";

export default function AnimalFormRoute(): ReactElement {
  const { id, speciesId, enclosureId } = useLocalSearchParams<{
    id?: string;
    speciesId?: string;
    enclosureId?: string;
  }>();
  return <AnimalFormScreen animalId={id} speciesId={speciesId} enclosureId={enclosureId} />;
}
