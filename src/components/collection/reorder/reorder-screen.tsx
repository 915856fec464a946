import type { ReactElement } from "react";

import { NotFoundScreen } from "@/components/ui/screen/not-found-screen";
import type { CareScope } from "@/domain/collection/care-scope";
import { useReorder } from "@/hooks/collection/use-reorder";

import { ReorderGridScreen } from "./reorder-grid-screen";
import { ReorderListScreen } from "./reorder-list-screen";

export function ReorderScreen({ scope }: { scope: CareScope }): ReactElement {
  const target = useReorder(scope);
  if (!target) return <NotFoundScreen />;
  return target.display === "grid" ? <ReorderGridScreen {...target} /> : <ReorderListScreen {...target} />;
}
