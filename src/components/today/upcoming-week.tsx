import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CareDisc } from "@/components/care/care-disc";
import { Card, CardSegment } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { ACCENT_COLORS, RADIUS, SPACING } from "@/constants/theme";
import { formatTaskDetail } from "@/domain/care/task-text";
import type { UpcomingDay } from "@/domain/care/tasks";
import type { UpcomingTaskItem } from "@/domain/care/today-list-items";
import { formatStopName } from "@/domain/collection/route-stop-text";
import { SCHEDULE_KINDS, type CalendarDate } from "@/domain/records";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { formatDate } from "@/utils/format-date";
import { joinLabelParts } from "@/utils/join-text";

/** Seven columns share the width of a phone, so their text can grow only a little. */
const MAX_DAY_FONT_SCALE = 1.2;
const DOT_SIZE = 6;

function formatDay(date: CalendarDate): string {
  return `${formatDate(date, "weekday")} ${formatDate(date, "dayMonth")}`;
}

type DayButtonProps = { day: UpcomingDay; isSelected: boolean; onPress: () => void };

function DayButton({ day: { date, tasks }, isSelected, onPress }: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const weekday = formatDate(date, "weekday");
  const kinds = SCHEDULE_KINDS.filter((kind) => tasks.some((task) => task.schedule.kind === kind));
  return (
    <Touchable
      accessibilityLabel={t("today.upcoming.dayLabel", {
        weekday,
        date: formatDate(date, "dayMonth"),
        count: tasks.length,
      })}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
        {weekday}
      </Text>
      <Text
        variant="figure"
        color={tasks.length > 0 ? "text" : "textSecondary"}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {tasks.length > 0 ? tasks.length : "–"}
      </Text>
      <Row style={styles.dots}>
        {kinds.map((kind) => (
          <View key={kind} style={[styles.dot, { backgroundColor: ACCENT_COLORS[kind] }]} />
        ))}
      </Row>
    </Touchable>
  );
}

type UpcomingWeekProps = {
  days: UpcomingDay[];
  selectedDay: UpcomingDay | undefined;
  onSelectDate: (date: CalendarDate | null) => void;
};

/** The task count of each of the next seven days. The selected day's tasks follow as list rows. */
export function UpcomingWeek({ days, selectedDay, onSelectDate }: UpcomingWeekProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const footnote =
    selectedDay &&
    t("today.upcoming.day", { date: formatDay(selectedDay.date), count: selectedDay.tasks.length });
  return (
    <View style={styles.section}>
      <Section title={t("today.upcoming.title")} footnote={footnote}>
        <Card style={styles.card}>
          {days.map((day) => (
            <DayButton
              key={day.date}
              day={day}
              isSelected={day === selectedDay}
              onPress={() => onSelectDate(day === selectedDay ? null : day.date)}
            />
          ))}
        </Card>
      </Section>
    </View>
  );
}

export function UpcomingTaskRow({
  item: { task, date, isFirst, isLast },
}: {
  item: UpcomingTaskItem;
}): ReactElement {
  const title = formatStopName(task);
  const detail = formatTaskDetail(task);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={title}
        subtitle={detail}
        accessibilityLabel={joinLabelParts([formatDay(date), title, detail])}
        leading={<CareDisc kind={task.schedule.kind} />}
        onPress={() => router.push(`/enclosures/${task.enclosure.id}`)}
      />
    </CardSegment>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  card: { flexDirection: "row", gap: 0, padding: SPACING.xs + 2 },
  day: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
  selectedDay: { backgroundColor: colors.primaryContainer },
  dots: { height: DOT_SIZE, gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
}));
