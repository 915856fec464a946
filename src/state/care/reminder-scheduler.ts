import { debounce } from "es-toolkit/function/debounce";
import { sumBy } from "es-toolkit/math/sumBy";
import { AppState } from "react-native";

import { planReminders, type Reminder } from "@/domain/care/reminders";
import { i18n } from "@/i18n";
import type { PushService, ScheduledMessage } from "@/services/push";
import { joinTextParts } from "@/utils/join-text";

import type { CollectionStore } from "../database/collection-store";
import { getSetting, subscribeToSettings } from "../settings";
import { readTasks, TASK_TYPES } from "./task-queries";

/** A keeper completes tasks in quick succession; one rebuild follows the last. */
const REBUILD_DELAY_MS = 2000;

function formatReminder({ deliverAt, kindCounts }: Reminder): ScheduledMessage {
  return {
    deliverAt,
    title: i18n.t("reminders.message.title", { count: sumBy(kindCounts, ({ count }) => count) }),
    body: joinTextParts(
      kindCounts.map(({ kind, count }) =>
        i18n.t("reminders.message.kindCount", { kind: i18n.t(`collection.scheduleKinds.${kind}`), count }),
      ),
    ),
  };
}

function createMessages(store: CollectionStore): ScheduledMessage[] {
  if (!getSetting("isReminderEnabled")) return [];
  return planReminders(readTasks(store), store.getNow(), getSetting("reminderTime")).map(formatReminder);
}

/** Keeps the pending notifications in step with the schedules and settings. Returns the stop function. */
export function startReminderScheduler(store: CollectionStore, push: PushService): () => void {
  let lastRebuild = Promise.resolve();

  function rebuildMessages(): void {
    // Chained, so that an older rebuild cannot add messages after a newer one has cancelled them.
    lastRebuild = lastRebuild.then(() => push.scheduleMessages(createMessages(store))).catch(console.error);
  }

  const requestRebuild = debounce(rebuildMessages, REBUILD_DELAY_MS);
  const unsubscribeFromSettings = subscribeToSettings(requestRebuild);
  const unsubscribeFromStore = store.subscribe(({ types }) => {
    if (getSetting("isReminderEnabled") && TASK_TYPES.some((type) => types.has(type))) requestRebuild();
  });
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    // The date or time zone may have changed in the background, and timers do not run there.
    if (appState === "active") requestRebuild();
    else requestRebuild.flush();
  });
  if (getSetting("isReminderEnabled")) requestRebuild();

  return () => {
    requestRebuild.cancel();
    unsubscribeFromSettings();
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
}
