import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SwapFormScreen } from "@/components/collection/forms/swap-form-screen";

export default function SwapFormRoute(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return <SwapFormScreen animalId={animalId} />;
}
