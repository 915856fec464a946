import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { GuideScreen } from "@/components/guides/guide/guide-screen";

export default function SpeciesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GuideScreen speciesId={id} />;
}
