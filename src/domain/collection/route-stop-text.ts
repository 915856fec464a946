import { joinTextParts } from "@/utils/join-text";

import { filterByWords } from "../search-text";
import type { RouteStop } from "./layout";

/** Returns "Rack A · A2" for an enclosure in a rack, and otherwise the enclosure's name. */
export function formatStopName({ rack, enclosure }: RouteStop): string {
  return joinTextParts([rack?.name, enclosure.name]);
}

/** Returns the room's name followed by `formatStopName`. */
export function formatStopLocation(stop: RouteStop): string {
  return joinTextParts([stop.room?.name, formatStopName(stop)]);
}

/** Returns the stops whose room, rack, enclosure and animal names together contain every word of `query`. */
export function filterRouteStops(stops: readonly RouteStop[], query: string): RouteStop[] {
  return filterByWords(stops, query, ({ room, rack, enclosure }) =>
    [room, rack, enclosure, ...enclosure.animals].map((record) => record?.name),
  );
}
