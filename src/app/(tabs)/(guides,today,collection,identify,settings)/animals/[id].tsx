import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AnimalScreen } from "@/components/animals/detail/animal-screen";

export default function AnimalRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AnimalScreen key={id} animalId={id} />;
}
