export type RoutePosition = { id: string; routeIndex: number };

/** The distance between neighbors, which lets a reorder rewrite only the moved record. */
export const ROUTE_INDEX_GAP = 1024;

/** Orders by `routeIndex`, then by `id`, so that every device resolves a tie in the same way. */
export function compareRoutePositions(first: RoutePosition, second: RoutePosition): number {
  if (first.routeIndex !== second.routeIndex) return first.routeIndex - second.routeIndex;
  return first.id < second.id ? -1 : 1;
}

/** Returns the `routeIndex` that follows all of `siblings`. */
export function getNextRouteIndex(siblings: readonly RoutePosition[]): number {
  return siblings.reduce((maximum, sibling) => Math.max(maximum, sibling.routeIndex), 0) + ROUTE_INDEX_GAP;
}

/**
 * Returns the siblings to rewrite so that `movedId` is at `targetIndex` of `orderedSiblings`:
 * the moved one alone, or all of them when no integer is left between its new neighbors.
 */
export function planReorder<Sibling extends RoutePosition>(
  orderedSiblings: readonly Sibling[],
  movedId: string,
  targetIndex: number,
): Sibling[] {
  const moved = orderedSiblings.find((sibling) => sibling.id === movedId);
  const index = Math.min(Math.max(targetIndex, 0), orderedSiblings.length - 1);
  if (!moved || orderedSiblings[index] === moved) return [];

  const others = orderedSiblings.filter((sibling) => sibling !== moved);
  const previous = others[index - 1];
  const next = others[index];
  if (!next) return [{ ...moved, routeIndex: getNextRouteIndex(others) }];
  if (!previous) return [{ ...moved, routeIndex: next.routeIndex - ROUTE_INDEX_GAP }];
  if (next.routeIndex - previous.routeIndex >= 2) {
    return [{ ...moved, routeIndex: Math.floor((previous.routeIndex + next.routeIndex) / 2) }];
  }
  return [...others.slice(0, index), moved, ...others.slice(index)].map((sibling, siblingIndex) => ({
    ...sibling,
    routeIndex: (siblingIndex + 1) * ROUTE_INDEX_GAP,
  }));
}
