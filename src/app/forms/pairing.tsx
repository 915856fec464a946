import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PairingForm } from "@/components/breeding/forms/pairing-form";

export default function PairingFormRoute(): ReactElement {
  const { previousId } = useLocalSearchParams<{ previousId?: string }>();
  return <PairingForm previousId={previousId} />;
}
