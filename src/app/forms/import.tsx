import type { ReactElement } from "react";

import { ImportScreen } from "@/components/importing/import-screen";

export default function ImportRoute(): ReactElement {
  return <ImportScreen />;
}
