import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScanButton } from "@/components/labels/scan-button";
import { IconButton, MenuButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen/screen";
import type { TaskFilter } from "@/domain/care/tasks";
import { useTodayTasks } from "@/hooks/today/use-today-tasks";
import type { MenuItem } from "@/services/native-controls";

import { NoSchedulesState } from "./no-schedules-state";
import { TaskList } from "./task-list";

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TaskFilter>("all");
  const todayTasks = useTodayTasks(filter);
  const filterItems = todayTasks.filters.map((value): MenuItem => ({
    label: value === "all" ? t("today.filter.all") : t(`collection.scheduleKinds.${value}`),
    icon: value === "all" ? "today" : value,
    isSelected: value === filter,
    onSelect: () => setFilter(value),
  }));

  return (
    <Screen
      variant="large"
      title={t("common.tabs.today")}
      actions={
        <>
          {todayTasks.hasSchedules && (
            <IconButton
              variant="header"
              icon="print"
              accessibilityLabel={t("printing.checklist.title")}
              onPress={() => router.push("/forms/checklist")}
            />
          )}
          <ScanButton />
          {todayTasks.hasSchedules && (
            <MenuButton
              variant="header"
              icon="filter"
              accessibilityLabel={t("today.filter.label")}
              items={filterItems}
            />
          )}
        </>
      }
    >
      {todayTasks.hasSchedules ? (
        <TaskList todayTasks={todayTasks} filter={filter} onClearFilter={() => setFilter("all")} />
      ) : (
        <NoSchedulesState layout={todayTasks.layout} />
      )}
    </Screen>
  );
}
