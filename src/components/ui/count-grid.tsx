import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "@/hooks/ui/use-layout";
import { formatNumber } from "@/utils/format-number";

import { Card } from "./card";
import { Column } from "./stack";
import { Text } from "./text";

const LARGE_TEXT_COLUMN_COUNT = 2;

type CountGridProps = { counts: { count: number; label: string }[]; columnCount: number };

/** A card of numbers, each above what it counts and announced with it as one phrase. */
export function CountGrid({ counts, columnCount }: CountGridProps): ReactElement {
  const { hasLargeText } = useLayout();
  const widthPercent = Math.floor(100 / (hasLargeText ? LARGE_TEXT_COLUMN_COUNT : columnCount));
  return (
    <Card style={styles.grid}>
      {counts.map(({ count, label }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${formatNumber(count)} ${label}`}
          style={{ width: `${widthPercent}%` }}
        >
          <Text variant="figure" color={count > 0 ? "text" : "textSecondary"} isCentered>
            {formatNumber(count)}
          </Text>
          <Text variant="caption" isCentered>
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: 0, paddingHorizontal: 0 },
});
