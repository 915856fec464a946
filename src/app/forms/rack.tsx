import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RackForm } from "@/components/collection/forms/rack-form";

export default function RackFormRoute(): ReactElement {
  const { id, roomId } = useLocalSearchParams<{ id?: string; roomId?: string }>();
  return <RackForm id={id} roomId={roomId} />;
}
