import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatTile, TileGrid } from "@/components/ui/stat-tile";
import { formatDaysAgo } from "@/domain/animals/animal-text";
import { toCalendarDate } from "@/domain/calendar-date";
import type { CareEvent } from "@/domain/records";
import { useToday } from "@/hooks/database/use-today";
import type { AnimalDetail } from "@/state/animals/animal-queries";
import { formatShortDate } from "@/utils/format-date";

function LastEventTile({ label, event }: { label: string; event: CareEvent | null }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  if (!event) return <StatTile label={label} value="–" caption={t("animals.detail.notLogged")} />;
  const date = toCalendarDate(event.at);
  return (
    <StatTile
      label={label}
      value={formatDaysAgo(date, today)}
      caption={event.itemName ?? formatShortDate(date, today)}
    />
  );
}

export function LastEventTiles({
  lastFed,
  lastShed,
}: Pick<AnimalDetail, "lastFed" | "lastShed">): ReactElement {
  const { t } = useTranslation();
  return (
    <TileGrid>
      <LastEventTile label={t("animals.detail.lastFed")} event={lastFed} />
      <LastEventTile label={t("animals.detail.lastShed")} event={lastShed} />
    </TileGrid>
  );
}
