import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ClutchFormScreen } from "@/components/breeding/forms/clutch-form-screen";
import { RECORDED_STAGES } from "@/domain/breeding/clutch-state";

export default function ClutchFormRoute(): ReactElement {
  const { id, stage } = useLocalSearchParams<{ id: string; stage?: string }>();
  return (
    <ClutchFormScreen
      clutchId={id}
      stage={RECORDED_STAGES.find((recordedStage) => recordedStage === stage)}
    />
  );
}
