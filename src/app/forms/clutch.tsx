import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ClutchForm } from "@/components/breeding/forms/clutch-form";
import { RECORDED_STAGES } from "@/domain/breeding/clutch-state";

export default function ClutchFormRoute(): ReactElement {
  const { id, stage } = useLocalSearchParams<{ id: string; stage?: string }>();
  return (
    <ClutchForm clutchId={id} stage={RECORDED_STAGES.find((recordedStage) => recordedStage === stage)} />
  );
}
