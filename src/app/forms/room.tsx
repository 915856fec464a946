import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RoomFormScreen } from "@/components/collection/forms/room-form-screen";

export default function RoomFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <RoomFormScreen id={id} />;
}
