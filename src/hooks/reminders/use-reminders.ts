import { usePathname, useRouter } from "expo-router";
import { useEffect } from "react";

import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useServices } from "@/services/services";
import { startReminderScheduler } from "@/state/care/reminder-scheduler";

/** Schedules the daily reminders, and opens Today when one is tapped. Mount it once. */
export function useReminders(): void {
  const store = useCollectionStore();
  // The index route redirects at launch, which would replace a navigation made before it.
  const hasLeftIndexRoute = usePathname() !== "/";
  const router = useRouter();
  const { push } = useServices();
  useEffect(() => startReminderScheduler(store, push), [store, push]);
  useEffect(() => {
    // `navigate` would push a second set of tabs above an open form.
    if (hasLeftIndexRoute) return push.onMessage(() => router.dismissTo("/today"));
  }, [push, router, hasLeftIndexRoute]);
}
