import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import type { FoodPreparation, FoodTotal } from "@/domain/care/food-preparation";
import { useLayout } from "@/hooks/ui/use-layout";
import { i18n } from "@/i18n";

const MAX_SUMMARY_ITEM_COUNT = 3;

function formatTotal({ itemName, portionCount }: FoodTotal): string {
  return i18n.t("today.prepare.portion", {
    count: portionCount,
    name: itemName ?? i18n.t("today.prepare.unnamed"),
  });
}

function formatTotals(totals: FoodTotal[]): string {
  const omittedCount = totals.length - MAX_SUMMARY_ITEM_COUNT;
  const listedTotals = totals.slice(0, MAX_SUMMARY_ITEM_COUNT).map(formatTotal).join(", ");
  return omittedCount > 0
    ? `${listedTotals} ${i18n.t("common.andMore", { count: omittedCount })}`
    : listedTotals;
}

function formatSummary({ today, tomorrow }: FoodPreparation): string {
  if (today.length > 0) return formatTotals(today);
  return i18n.t("today.prepare.tomorrowSummary", { summary: formatTotals(tomorrow) });
}

function DayTotals({ title, totals }: { title: string; totals: FoodTotal[] }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  return (
    <Column gap="xs" style={{ flexGrow: 1, flexBasis: hasLargeText ? "100%" : 0 }}>
      <Text variant="label">{title}</Text>
      {totals.map((total) => (
        <Text key={total.itemName}>{formatTotal(total)}</Text>
      ))}
      {totals.length === 0 && <Text color="textSecondary">{t("today.prepare.nothing")}</Text>}
    </Column>
  );
}

/** A short total of the food to thaw or buy, which expands to today's and tomorrow's lists. */
export function FoodPreparationRow({ preparation }: { preparation: FoodPreparation }): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const [isExpanded, setIsExpanded] = useState(isTablet);
  const title = t("today.prepare.title");
  const summary = formatSummary(preparation);
  return (
    <View>
      <Touchable
        accessibilityLabel={`${title}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row style={styles.header}>
          <Row isFlexible wraps style={{ rowGap: 0 }}>
            <Text variant="captionStrong">{title}</Text>
            {!isExpanded && (
              <Text variant="caption" style={styles.summary}>
                {summary}
              </Text>
            )}
          </Row>
          <View style={isExpanded && styles.flipped}>
            <Icon name="chevronDown" size={18} color="textSecondary" />
          </View>
        </Row>
      </Touchable>
      {isExpanded && (
        <Row wraps gap="lg" style={styles.days}>
          <DayTotals title={t("common.today")} totals={preparation.today} />
          <DayTotals title={t("today.prepare.tomorrow")} totals={preparation.tomorrow} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  summary: { flexShrink: 1 },
  flipped: { transform: [{ rotate: "180deg" }] },
  days: { alignItems: "flex-start", paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
