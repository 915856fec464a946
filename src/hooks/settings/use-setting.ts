import { useSyncExternalStore } from "react";

import { getSetting, subscribeToSettings, type Settings } from "@/state/settings";

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useSyncExternalStore(subscribeToSettings, () => getSetting(key));
}
