import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PairingFormScreen } from "@/components/breeding/forms/pairing-form-screen";

export default function PairingFormRoute(): ReactElement {
  const { previousId } = useLocalSearchParams<{ previousId?: string }>();
  return <PairingFormScreen previousId={previousId} />;
}
