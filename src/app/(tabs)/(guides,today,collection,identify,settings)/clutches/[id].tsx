import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ClutchScreen } from "@/components/breeding/detail/clutch-screen";

export default function ClutchScreenRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClutchScreen clutchId={id} />;
}
