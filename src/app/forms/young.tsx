import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { YoungForm } from "@/components/breeding/forms/young-form";

export default function YoungFormRoute(): ReactElement {
  const { clutchId } = useLocalSearchParams<{ clutchId: string }>();
  return <YoungForm clutchId={clutchId} />;
}
