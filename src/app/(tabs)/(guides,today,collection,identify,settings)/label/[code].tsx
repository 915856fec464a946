import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { LabelMatchScreen } from "@/components/labels/label-match-screen";

export default function LabelMatchRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <LabelMatchScreen labelCode={code} />;
}
