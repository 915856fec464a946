import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SwapForm } from "@/components/collection/forms/swap-form";

export default function SwapFormRoute(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return <SwapForm animalId={animalId} />;
}
