import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReorderScreen } from "@/components/collection/reorder/reorder-screen";
import type { CareScope } from "@/domain/collection/care-scope";

export default function ReorderRoute(): ReactElement {
  const scope = useLocalSearchParams<CareScope>();
  return <ReorderScreen scope={scope} />;
}
