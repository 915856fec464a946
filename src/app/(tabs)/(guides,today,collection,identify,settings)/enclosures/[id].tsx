import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EnclosureScreen } from "@/components/collection/enclosure/enclosure-screen";

export default function EnclosureRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EnclosureScreen enclosureId={id} />;
}
