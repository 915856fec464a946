import { useState } from "react";

import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import {
  readAnimalTimeline,
  readEnclosureTimeline,
  TIMELINE_PAGE_SIZE,
  type TimelineEvent,
} from "@/state/care/event-queries";

const TIMELINE_READERS = { animal: readAnimalTimeline, enclosure: readEnclosureTimeline };

export type TimelineOwnerType = keyof typeof TIMELINE_READERS;

/** Returns the newest page of events, and one more page after each call of `loadNextPage`. */
export function useTimeline(
  ownerType: TimelineOwnerType,
  ownerId: string,
): { events: TimelineEvent[]; loadNextPage: () => void } {
  const [eventCount, setEventCount] = useState(TIMELINE_PAGE_SIZE);
  const { events, hasMore } = useCollectionQuery(
    ["careEvent", "animal"],
    TIMELINE_READERS[ownerType],
    ownerId,
    eventCount,
  );
  return {
    events,
    loadNextPage: () => {
      if (hasMore) setEventCount(eventCount + TIMELINE_PAGE_SIZE);
    },
  };
}
