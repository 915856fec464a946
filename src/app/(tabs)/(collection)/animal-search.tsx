import type { ReactElement } from "react";

import { AnimalListScreen } from "@/components/collection/animal-list-screen";

export default function AnimalSearchRoute(): ReactElement {
  return <AnimalListScreen source="search" />;
}
