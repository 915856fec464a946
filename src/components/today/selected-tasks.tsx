import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CareDisc } from "@/components/care/care-disc";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { formatTaskDetail } from "@/domain/care/task-text";
import { formatStopName } from "@/domain/collection/route-stop-text";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { readTasks, TASK_TYPES } from "@/state/care/task-queries";

const MAX_ROW_COUNT = 5;

/** Shows which tasks a form applies to. */
export function SelectedTasks({ scheduleIds }: { scheduleIds: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const selectedIds = new Set(scheduleIds);
  const tasks = useCollectionQuery(TASK_TYPES, readTasks).filter((task) => selectedIds.has(task.schedule.id));
  if (tasks.length === 0) return null;
  const hiddenCount = tasks.length - MAX_ROW_COUNT;
  return (
    <RowGroup>
      {tasks.slice(0, MAX_ROW_COUNT).map((task) => (
        <ListRow
          key={task.schedule.id}
          title={formatStopName(task)}
          subtitle={formatTaskDetail(task)}
          leading={<CareDisc kind={task.schedule.kind} />}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow title={t("common.andMore", { count: hiddenCount })} titleColor="textSecondary" />
      )}
    </RowGroup>
  );
}
