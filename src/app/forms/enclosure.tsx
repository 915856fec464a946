import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import {
  EnclosureFormScreen,
  type EnclosureFormScreenProps,
} from "@/components/collection/forms/enclosure-form-screen";

export default function EnclosureFormRoute(): ReactElement {
  const params = useLocalSearchParams<EnclosureFormScreenProps>();
  return <EnclosureFormScreen {...params} />;
}
