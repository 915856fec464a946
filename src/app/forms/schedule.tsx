import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ScheduleFormScreen } from "@/components/collection/forms/schedule-form-screen";
import type { CareScope } from "@/domain/collection/care-scope";

export default function ScheduleFormRoute(): ReactElement {
  const params = useLocalSearchParams<CareScope & { id?: string }>();
  return <ScheduleFormScreen {...params} />;
}
