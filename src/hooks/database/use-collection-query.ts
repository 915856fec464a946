import { useNavigation } from "expo-router";
import { useCallback, useMemo, useSyncExternalStore } from "react";

import type { RecordType } from "@/domain/records";
import type { CollectionStore } from "@/state/database/collection-store";

import { useCollectionStore } from "./use-collection-store";

type QueryArgument = string | number | boolean | null | undefined;

/** Returns a function that calls `read` only when `getRevision` has changed since its last call. */
function cacheByRevision<Result>(getRevision: () => number, read: () => Result): () => Result {
  let cache: { revision: number; result: Result } | undefined;
  return () => {
    const revision = getRevision();
    if (cache?.revision !== revision) cache = { revision, result: read() };
    return cache.result;
  };
}

/**
 * Returns `read(store, ...queryArguments)`, and reads again after a commit changes one of `types`.
 * A screen that is not focused defers that read until it is focused again.
 * `read` must be a module-level function: a new function on each render would query on each render.
 */
export function useCollectionQuery<Arguments extends QueryArgument[], Result>(
  types: readonly RecordType[],
  read: (store: CollectionStore, ...queryArguments: Arguments) => Result,
  ...queryArguments: Arguments
): Result {
  "use no memo"; // The dependency list below compares `types` and `queryArguments` by value.
  const store = useCollectionStore();
  const navigation = useNavigation();
  const queryKey = JSON.stringify([types, queryArguments]);

  const getSnapshot = useMemo(
    () =>
      cacheByRevision(
        () => store.getRevision(types),
        () => read(store, ...queryArguments),
      ),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- queryKey stands for types and queryArguments.
    [store, read, queryKey],
  );

  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromFocus = navigation.addListener("focus", notify);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) notify();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [store, navigation],
  );

  return useSyncExternalStore(subscribe, getSnapshot);
}
