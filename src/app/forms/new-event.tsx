import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewEventScreen } from "@/components/timeline/new-event-screen";

export default function NewEventFormRoute(): ReactElement {
  const { animalId, kind } = useLocalSearchParams<{ animalId: string; kind?: string }>();
  return (
    <NewEventScreen animalId={animalId} kind={kind === "weight" || kind === "note" ? kind : undefined} />
  );
}
