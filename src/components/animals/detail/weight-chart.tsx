import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";

import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { SPACING, TEXT_STYLES } from "@/constants/theme";
import { listAxisDates, plotWeights } from "@/domain/animals/weight-series";
import { toCalendarDate } from "@/domain/calendar-date";
import type { WeightPoint } from "@/domain/care/weights";
import { useToday } from "@/hooks/database/use-today";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";
import { useLayout } from "@/hooks/ui/use-layout";
import { useColors } from "@/hooks/ui/use-theme";
import { formatDate, formatShortDate } from "@/utils/format-date";

const PHONE_HEIGHT = 84;
const TABLET_HEIGHT = 141;
const POINT_RADIUS = 4;
/** Keeps the first and last point inside the chart. */
const EDGE_INSET = POINT_RADIUS + 1;
/** The weight range takes two of the chart's three sections, so the lowest weight sits on the first rule. */
const SECTION_COUNT = 3;
const BASELINE_OFFSET = 0.5;
/** More markers than this would merge into a thick line. */
const MAX_MARKER_COUNT = 30;
const MAX_AXIS_FONT_SCALE = 1.2;

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE} style={styles.axisLabel}>
      {text}
    </Text>
  );
}

function WeightLine({
  weights,
  width,
  height,
}: {
  weights: WeightPoint[];
  width: number;
  height: number;
}): ReactElement {
  const colors = useColors();
  const points = plotWeights(weights);
  const plotWidth = width - 2 * EDGE_INSET;
  // A point's `spacing` is its distance to the next, which makes the horizontal axis proportional to time.
  const data = points.map(({ x, y }, index) => ({
    value: y + BASELINE_OFFSET,
    spacing: ((points[index + 1]?.x ?? x) - x) * plotWidth,
  }));
  return (
    <LineChart
      data={data}
      width={width}
      height={height}
      maxValue={1 + BASELINE_OFFSET}
      noOfSections={SECTION_COUNT}
      initialSpacing={EDGE_INSET + points[0]!.x * plotWidth}
      // The library closes the filled area at `spacing` times the gap count, so this is the mean gap.
      spacing={points.length > 1 ? ((points.at(-1)!.x - points[0]!.x) * plotWidth) / (points.length - 1) : 0}
      endSpacing={EDGE_INSET}
      disableScroll
      areaChart
      color={colors.primary}
      thickness={2.5}
      startFillColor={colors.primary}
      endFillColor={colors.primary}
      startOpacity={0.22}
      endOpacity={0.03}
      hideDataPoints={points.length > MAX_MARKER_COUNT}
      dataPointsColor={colors.primary}
      dataPointsRadius={POINT_RADIUS}
      rulesType="solid"
      rulesColor={colors.border}
      rulesLength={width}
      xAxisColor={colors.border}
      xAxisLength={width}
      xAxisLabelsHeight={0}
      // Lowers the top rule to the middle of its label.
      yAxisExtraHeight={TEXT_STYLES.caption.lineHeight / 2}
      hideYAxisText
      yAxisLabelWidth={0}
      yAxisThickness={0}
    />
  );
}

/** Draws `weights`, which has at least one point, oldest first. A screen reader hears a summary instead. */
export function WeightChart({ weights }: { weights: WeightPoint[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { isTablet } = useLayout();
  const { formatWeight } = useMeasurementFormat();
  const [width, setWidth] = useState(0);
  const height = isTablet ? TABLET_HEIGHT : PHONE_HEIGHT;
  const first = weights[0]!;
  const last = weights.at(-1)!;
  const gramValues = weights.map(({ grams }) => grams);
  const lowestWeight = formatWeight(Math.min(...gramValues));
  const highestWeight = formatWeight(Math.max(...gramValues));
  const axisDates = listAxisDates(first.at, last.at);

  const summary = t("animals.weight.summary", {
    count: weights.length,
    firstWeight: formatWeight(first.grams),
    firstDate: formatDate(toCalendarDate(first.at)),
    lastWeight: formatWeight(last.grams),
    lastDate: formatDate(toCalendarDate(last.at)),
    lowestWeight,
    highestWeight,
  });

  return (
    <Row accessible role="img" aria-label={summary} style={styles.chart}>
      {lowestWeight === highestWeight ? (
        // A constant weight is plotted on the second rule from the top.
        <View style={{ paddingTop: height / SECTION_COUNT }}>
          <AxisLabel text={highestWeight} />
        </View>
      ) : (
        <View>
          <View style={{ height: height / (1 + BASELINE_OFFSET) }}>
            <AxisLabel text={highestWeight} />
          </View>
          <AxisLabel text={lowestWeight} />
        </View>
      )}
      <Column isFlexible onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={{ minHeight: height }}>
          {width > 0 && <WeightLine weights={weights} width={width} height={height} />}
        </View>
        <Row style={{ justifyContent: axisDates.length > 1 ? "space-between" : "center" }}>
          {axisDates.map((date) => (
            <AxisLabel key={date} text={formatShortDate(date, today)} />
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: "flex-start", paddingTop: SPACING.xs, pointerEvents: "none" },
  axisLabel: { fontSize: 11, textAlign: "right" },
});
