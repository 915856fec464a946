import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { LabelsScreen } from "@/components/labels/labels-screen";

export default function LabelsRoute(): ReactElement {
  const { enclosureId } = useLocalSearchParams<{ enclosureId?: string }>();
  return <LabelsScreen enclosureId={enclosureId} />;
}
