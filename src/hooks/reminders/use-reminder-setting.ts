import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useSetting } from "@/hooks/settings/use-setting";
import { useServices } from "@/services/services";
import { setSetting } from "@/state/settings";

type ReminderSetting = {
  isEnabled: boolean;
  isDenied: boolean;
  setEnabled: (isEnabled: boolean) => Promise<void>;
};

/** The setting stays on after a refusal, so that granting the permission in the system settings is enough. */
export function useReminderSetting(): ReminderSetting {
  const { push } = useServices();
  const isEnabled = useSetting("isReminderEnabled");
  const [isRegistered, setIsRegistered] = useState(true);

  useEffect(() => {
    if (!isEnabled) return;
    const refreshPermission = (): void => void push.isRegistered().then(setIsRegistered);
    refreshPermission();
    const subscription = AppState.addEventListener("change", refreshPermission);
    return () => subscription.remove();
  }, [push, isEnabled]);

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    if (shouldEnable) setIsRegistered(await push.register());
    setSetting("isReminderEnabled", shouldEnable);
  }

  return { isEnabled, isDenied: isEnabled && !isRegistered, setEnabled };
}
