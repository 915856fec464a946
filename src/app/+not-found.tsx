import type { ReactElement } from "react";

import { NotFoundScreen } from "@/components/ui/screen/not-found-screen";

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen />;
}
