import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EarlierDayFormScreen } from "@/components/today/earlier-day-form-screen";

export default function EarlierDayFormRoute(): ReactElement {
  const { scheduleIds } = useLocalSearchParams<{ scheduleIds?: string }>();
  return <EarlierDayFormScreen scheduleIds={scheduleIds ? scheduleIds.split(",") : []} />;
}
