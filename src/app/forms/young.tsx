import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { YoungFormScreen } from "@/components/breeding/forms/young-form-screen";

export default function YoungFormRoute(): ReactElement {
  const { clutchId } = useLocalSearchParams<{ clutchId: string }>();
  return <YoungFormScreen clutchId={clutchId} />;
}
