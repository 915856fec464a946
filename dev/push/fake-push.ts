import type { PushMessage, PushService, ScheduledMessage } from "@/services/push";

export type FakePush = PushService & {
  getScheduledMessages: () => ScheduledMessage[];
  getPromptCount: () => number;
  /** Emits a due-task message as if the keeper had opened it. With no handler yet, it waits as a launch message. */
  emitDueTaskMessage: () => void;
};

const DEFAULT_MESSAGE = { title: "Care is due", body: "Open Today." };

/** Returns an in-memory `PushService` whose permission prompt is answered with `isAllowed`. */
export function createFakePush({ isAllowed = true } = {}): FakePush {
  const handlers = new Set<(message: PushMessage) => void>();
  let scheduledMessages: ScheduledMessage[] = [];
  let launchMessage: PushMessage | null = null;
  let promptCount = 0;

  return {
    async register() {
      promptCount += 1;
      return isAllowed;
    },
    isRegistered: async () => isAllowed,
    async scheduleMessages(messages) {
      scheduledMessages = messages;
    },
    onMessage(handler) {
      handlers.add(handler);
      if (launchMessage) handler(launchMessage);
      launchMessage = null;
      return () => handlers.delete(handler);
    },
    getScheduledMessages: () => scheduledMessages,
    getPromptCount: () => promptCount,
    emitDueTaskMessage() {
      const message = scheduledMessages[0] ?? DEFAULT_MESSAGE;
      if (handlers.size === 0) launchMessage = message;
      for (const handler of handlers) handler(message);
    },
  };
}
