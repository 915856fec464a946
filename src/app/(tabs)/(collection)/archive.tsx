import type { ReactElement } from "react";

import { AnimalListScreen } from "@/components/collection/animal-list-screen";

export default function ArchiveRoute(): ReactElement {
  return <AnimalListScreen source="archive" />;
}
