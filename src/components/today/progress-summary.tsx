import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import type { DayProgress } from "@/domain/care/tasks";
import { useColors } from "@/hooks/ui/use-theme";
import { joinTextParts } from "@/utils/join-text";

const RING_SIZE = 54;
const STROKE_WIDTH = 7;
const RING_RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: "none",
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function ProgressRing({ doneFraction }: { doneFraction: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const drawnFraction = useSharedValue(doneFraction);
  useEffect(() => drawnFraction.set(withTiming(doneFraction)), [doneFraction, drawnFraction]);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - drawnFraction.get()) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("today.progress.label")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(doneFraction * 100)}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE} stroke={colors.border} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.primary}
            strokeOpacity={doneFraction > 0 ? 1 : 0}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {doneFraction === 1 && <Icon name="check" size={24} color="primary" />}
    </View>
  );
}

/** Requires at least one done or remaining task. */
export function ProgressSummary({ progress }: { progress: DayProgress }): ReactElement {
  const { t } = useTranslation();
  const { remainingCount, doneCount, overdueCount, roomCount } = progress;
  const details = [
    doneCount > 0 && t("today.progress.done", { count: doneCount }),
    overdueCount > 0 && t("today.progress.overdue", { count: overdueCount }),
    roomCount > 0 && t("today.progress.rooms", { count: roomCount }),
  ];
  return (
    <Row gap="lg" style={styles.summary}>
      <ProgressRing doneFraction={doneCount / (doneCount + remainingCount)} />
      <Column isFlexible>
        <Text variant="title">
          {remainingCount > 0
            ? t("today.progress.remaining", { count: remainingCount })
            : t("today.progress.finished")}
        </Text>
        <Text variant="caption">{joinTextParts(details)}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.lg },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: "center", justifyContent: "center" },
  // An SVG circle starts at three o'clock.
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
