import { useTranslation } from "react-i18next";

import { useConfirm } from "@/hooks/ui/use-confirm";
import { formatNumber } from "@/utils/format-number";
import { joinSentences } from "@/utils/join-text";

import { useAccount } from "./use-account";

/** Returns a function that asks before the collection is erased, and names what would be lost. */
export function useEraseConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();

  return () => {
    const { pendingCount: count, failure, phase } = account.syncStatus.getValue();
    const warnings = [
      count > 0 && t("account.erase.unsynced", { count, formattedCount: formatNumber(count) }),
      (failure !== null || phase === "syncing") && t("account.erase.unsyncedPhotos"),
      !account.sessionState.getValue().session && t("account.erase.lastCopy"),
    ];
    return confirm({
      title: t("account.erase.title"),
      message: `${t("account.erase.message")}\n\n${joinSentences(warnings)}`.trim(),
      confirmLabel: t("account.erase.confirm"),
      isDestructive: true,
    });
  };
}
