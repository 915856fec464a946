import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";

import { i18n } from "@/i18n";

export type PushMessage = { title: string; body: string };
export type ScheduledMessage = PushMessage & { deliverAt: Date };

export type PushService = {
  /** Asks for permission when the system still allows a prompt. Resolves with whether it is granted. */
  register(): Promise<boolean>;
  /** Reads the permission without a prompt. */
  isRegistered(): Promise<boolean>;
  /** Replaces every pending message. Await one call before making the next. */
  scheduleMessages(messages: ScheduledMessage[]): Promise<void>;
  /** Calls `handler` for each opened message, including the one that launched the app. Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
};

const CHANNEL_ID = "reminders";

/** Schedules local notifications. It never requests a push token, so no vendor is contacted. */
export const devicePush: PushService = {
  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === "android") {
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t("reminders.daily"),
        importance: AndroidImportance.DEFAULT,
      });
    }
    return (await requestPermissionsAsync()).granted;
  },

  isRegistered: async () => (await getPermissionsAsync()).granted,

  async scheduleMessages(messages) {
    await cancelAllScheduledNotificationsAsync();
    for (const { deliverAt, title, body } of messages) {
      await scheduleNotificationAsync({
        content: { title, body },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: deliverAt,
          channelId: CHANNEL_ID,
        },
      });
    }
  },

  onMessage(handler) {
    function handleResponse({ notification }: NotificationResponse): void {
      clearLastNotificationResponse();
      const { title, body } = notification.request.content;
      handler({ title: title ?? "", body: body ?? "" });
    }

    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
