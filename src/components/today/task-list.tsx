import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HatchingSection } from "@/components/breeding/hatching-section";
import { RowGroup } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { ScreenColumns } from "@/components/ui/screen/screen-columns";
import { ScreenList } from "@/components/ui/screen/screen-list";
import { Column, Row } from "@/components/ui/stack";
import type { TaskFilter } from "@/domain/care/tasks";
import { buildRouteItems, buildWeekItems, type TodayListItem } from "@/domain/care/today-list-items";
import type { CalendarDate } from "@/domain/records";
import { useTaskActions } from "@/hooks/today/use-task-actions";
import type { TodayTasks } from "@/hooks/today/use-today-tasks";
import { useLayout } from "@/hooks/ui/use-layout";

import { DueTaskRow } from "./due-task-row";
import { FoodPreparationRow } from "./food-preparation-row";
import { ProgressSummary } from "./progress-summary";
import { RoomHeader } from "./room-header";
import { UpcomingTaskRow, UpcomingWeek } from "./upcoming-week";

type TaskListProps = { todayTasks: TodayTasks; filter: TaskFilter; onClearFilter: () => void };

/** A card of the given parts, without those that have nothing to show. */
function SummaryCard({
  progress,
  foodPreparation,
}: Partial<Pick<TodayTasks, "progress" | "foodPreparation">>): ReactElement | null {
  const hasProgress = progress && progress.doneCount + progress.remainingCount > 0;
  const hasFood = foodPreparation && foodPreparation.today.length + foodPreparation.tomorrow.length > 0;
  if (!hasProgress && !hasFood) return null;
  return (
    <RowGroup>
      {hasProgress && <ProgressSummary progress={progress} />}
      {hasFood && <FoodPreparationRow preparation={foodPreparation} />}
    </RowGroup>
  );
}

function TaskListHeader({
  todayTasks: { progress, foodPreparation },
  filter,
  onClearFilter,
}: TaskListProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  return (
    <Column gap="sm">
      {filter !== "all" && (
        <Row>
          <Chip
            label={t("today.filter.active", { kind: t(`collection.scheduleKinds.${filter}`) })}
            leading={<Icon name="close" size={16} />}
            onPress={onClearFilter}
          />
        </Row>
      )}
      <SummaryCard progress={progress} foodPreparation={isTablet ? undefined : foodPreparation} />
      {filter === "all" && <HatchingSection />}
    </Column>
  );
}

/** The day's summary and its tasks in route order, then the coming week. A tablet has the food and the week in a sidebar. */
export function TaskList(props: TaskListProps): ReactElement {
  const { t } = useTranslation();
  const { todayTasks, filter, onClearFilter } = props;
  const { today, layout, tasks, foodPreparation, upcomingDays, listAnimalsToFeed } = todayTasks;
  const { isTablet } = useLayout();
  const { actions, exits } = useTaskActions();
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const defaultDay = isTablet ? upcomingDays.find((day) => day.tasks.length > 0) : undefined;
  const selectedDay = upcomingDays.find((day) => day.date === selectedDate) ?? defaultDay;
  const routeItems = buildRouteItems({ today, rooms: layout.rooms, tasks, exits });
  const weekItems = buildWeekItems(selectedDay);

  function renderItem({ item }: { item: TodayListItem }): ReactElement {
    switch (item.type) {
      case "room":
        return <RoomHeader item={item} actions={actions} />;
      case "dueTask":
        return (
          <DueTaskRow
            item={item}
            today={today}
            unfedCount={listAnimalsToFeed(item.task).length}
            actions={actions}
          />
        );
      case "week":
        return <UpcomingWeek days={upcomingDays} selectedDay={selectedDay} onSelectDate={setSelectedDate} />;
      case "upcomingTask":
        return <UpcomingTaskRow item={item} />;
      case "nothingDue":
        return (
          <EmptyState
            scene={{ habitat: "rainforest", silhouette: "coiledSnake", activityPeriod: "nocturnal" }}
            title={t("today.empty.title")}
            message={t(filter === "all" ? "today.empty.allDone" : "today.empty.filtered")}
            action={filter === "all" ? undefined : { label: t("today.filter.clear"), onPress: onClearFilter }}
          />
        );
    }
  }

  function renderList(items: TodayListItem[], header: ReactElement): ReactElement {
    return (
      <ScreenList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={header}
      />
    );
  }

  const header = <TaskListHeader {...props} />;
  if (!isTablet) return renderList([...routeItems, ...weekItems], header);
  const sidebar = renderList(weekItems, <SummaryCard foodPreparation={foodPreparation} />);
  return (
    <ScreenColumns sidebar={sidebar} isSidebarTrailing>
      {renderList(routeItems, header)}
    </ScreenColumns>
  );
}
