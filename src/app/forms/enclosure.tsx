import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EnclosureForm, type EnclosureFormProps } from "@/components/collection/forms/enclosure-form";

export default function EnclosureFormRoute(): ReactElement {
  const params = useLocalSearchParams<EnclosureFormProps>();
  return <EnclosureForm {...params} />;
}
