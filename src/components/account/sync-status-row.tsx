import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { IconDisc } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { toCalendarDate } from "@/domain/calendar-date";
import { useAccount, useSyncStatus } from "@/hooks/account/use-account";
import { useToday } from "@/hooks/database/use-today";
import { useIsOnline } from "@/hooks/ui/use-is-online";
import type { SyncStatus } from "@/state/sync/sync-status";
import { formatShortDate, formatTime } from "@/utils/format-date";
import { formatNumber } from "@/utils/format-number";

const PHASE_DISCS = {
  syncing: { name: "sync", accent: "misting" },
  pending: { name: "clock", accent: "food" },
  upToDate: { name: "check", accent: "supplement" },
} as const;

function useStatusDetail({ phase, pendingCount: count, lastSyncedAt }: SyncStatus): string {
  const { t } = useTranslation();
  const today = useToday();
  if (count > 0) return t("account.status.pendingCount", { count, formattedCount: formatNumber(count) });
  if (phase === "syncing") return t("account.status.checking");
  if (lastSyncedAt === null) return t("account.status.neverSynced");

  const date = toCalendarDate(lastSyncedAt);
  const time = formatTime(new Date(lastSyncedAt));
  if (date === today) return t("account.status.syncedToday", { time });
  return t("account.status.syncedOn", { date: formatShortDate(date, today), time });
}

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const status = useSyncStatus();
  return (
    <ListRow
      leading={<IconDisc {...PHASE_DISCS[status.phase]} />}
      title={t(`account.status.${status.phase}`)}
      subtitle={useStatusDetail(status)}
      value={
        <Button
          variant="text"
          label={t("account.status.syncNow")}
          isLoading={status.phase === "syncing"}
          onPress={() => void account.syncNow()}
        />
      }
    />
  );
}

/** Explains why a sync is pending. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation();
  const { failure, rejectedCount: count } = useSyncStatus();
  const isOnline = useIsOnline();
  return (
    <>
      {failure && isOnline && <Notice tone="warning" message={t(`account.status.${failure}`)} />}
      {failure && !isOnline && <Notice icon="offline" message={t("account.status.offline")} />}
      {count > 0 && (
        <Notice
          tone="warning"
          message={t("account.status.rejected", { count, formattedCount: formatNumber(count) })}
        />
      )}
    </>
  );
}
