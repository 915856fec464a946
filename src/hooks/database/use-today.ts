import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { addCalendarDays, parseCalendarDate, toCalendarDate } from "@/domain/calendar-date";
import type { CalendarDate } from "@/domain/records";
import type { CollectionStore } from "@/state/database/collection-store";
import { getToday } from "@/state/database/store-clock";

import { useCollectionStore } from "./use-collection-store";

/** Calls `notify` at each local midnight, on foreground and after each write. */
function subscribeToDateChange(store: CollectionStore, notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function startMidnightTimer(): void {
    const now = store.getNow();
    const midnight = parseCalendarDate(addCalendarDays(toCalendarDate(now), 1));
    timer = setTimeout(checkDate, midnight.getTime() - now.getTime());
  }

  function checkDate(): void {
    clearTimeout(timer);
    startMidnightTimer();
    notify();
  }

  startMidnightTimer();
  const appStateSubscription = AppState.addEventListener("change", checkDate);
  const unsubscribeFromStore = store.subscribe(checkDate);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
    unsubscribeFromStore();
  };
}

/** Returns the keeper's current date, by the store's clock. */
export function useToday(): CalendarDate {
  const store = useCollectionStore();
  const subscribe = useCallback((notify: () => void) => subscribeToDateChange(store, notify), [store]);
  return useSyncExternalStore(subscribe, () => getToday(store));
}
