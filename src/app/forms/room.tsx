import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RoomForm } from "@/components/collection/forms/room-form";

export default function RoomFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <RoomForm id={id} />;
}
