import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PauseFormScreen } from "@/components/today/pause-form-screen";

export default function PauseFormRoute(): ReactElement {
  const { scheduleIds } = useLocalSearchParams<{ scheduleIds?: string }>();
  return <PauseFormScreen scheduleIds={scheduleIds ? scheduleIds.split(",") : []} />;
}
