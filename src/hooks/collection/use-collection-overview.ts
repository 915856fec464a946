import type { CareStatuses } from "@/domain/collection/care-status";
import { listRouteStops, type Layout } from "@/domain/collection/layout";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { countArchivedAnimals } from "@/state/animals/animal-queries";

import { useCareStatuses } from "./use-care-statuses";
import { useCollectionLayout } from "./use-collection-layout";

type CollectionOverview = {
  layout: Layout;
  careStatuses: CareStatuses;
  archivedAnimalCount: number;
  isEmpty: boolean;
  /** True when enclosures hold animals and none of them has a schedule. */
  needsSchedules: boolean;
};

export function useCollectionOverview(): CollectionOverview {
  const layout = useCollectionLayout();
  const careStatuses = useCareStatuses();
  const archivedAnimalCount = useCollectionQuery(["animal"], countArchivedAnimals);
  const occupiedStops = listRouteStops(layout).filter(({ enclosure }) => enclosure.animals.length > 0);
  return {
    layout,
    careStatuses,
    archivedAnimalCount,
    isEmpty: layout.rooms.length + layout.unplacedItems.length + layout.unplacedAnimals.length === 0,
    needsSchedules:
      occupiedStops.length > 0 && occupiedStops.every(({ enclosure }) => !careStatuses[enclosure.id]),
  };
}
