import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PauseForm } from "@/components/today/pause-form";

export default function PauseFormRoute(): ReactElement {
  const { scheduleIds } = useLocalSearchParams<{ scheduleIds?: string }>();
  return <PauseForm scheduleIds={scheduleIds ? scheduleIds.split(",") : []} />;
}
