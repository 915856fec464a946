import type { ReactElement } from "react";

import { useServices } from "@/services/services";

export default function TabsLayout(): ReactElement {
  const { TabNavigator } = useServices();
  return <TabNavigator />;
}
