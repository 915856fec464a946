import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditEventScreen } from "@/components/timeline/edit-event-screen";

export default function EventFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditEventScreen eventId={id} />;
}
