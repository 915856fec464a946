import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RackFormScreen } from "@/components/collection/forms/rack-form-screen";

export default function RackFormRoute(): ReactElement {
  const { id, roomId } = useLocalSearchParams<{ id?: string; roomId?: string }>();
  return <RackFormScreen id={id} roomId={roomId} />;
}
