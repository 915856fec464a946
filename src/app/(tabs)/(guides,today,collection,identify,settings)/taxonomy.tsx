import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TaxonomyScreen } from "@/components/guides/taxonomy/taxonomy-screen";

export default function TaxonomyRoute(): ReactElement {
  const { taxonId, depth } = useLocalSearchParams<{ taxonId?: string; depth?: string }>();
  return <TaxonomyScreen taxonId={taxonId ?? null} depth={Number(depth ?? 0)} />;
}
