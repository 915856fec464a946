import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EarlierDayForm } from "@/components/today/earlier-day-form";

export default function EarlierDayFormRoute(): ReactElement {
  const { scheduleIds } = useLocalSearchParams<{ scheduleIds?: string }>();
  return <EarlierDayForm scheduleIds={scheduleIds ? scheduleIds.split(",") : []} />;
}
