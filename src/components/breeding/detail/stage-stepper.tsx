import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { RADIUS, SPACING } from "@/constants/theme";
import {
  type ClutchStage,
  getClutchStage,
  isActiveClutch,
  listClutchStages,
} from "@/domain/breeding/clutch-state";
import { getStateKey } from "@/domain/breeding/clutch-text";
import type { CalendarDate, Clutch } from "@/domain/records";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";
import { useLayout } from "@/hooks/ui/use-layout";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { formatShortDate } from "@/utils/format-date";

type StepStatus = "complete" | "current" | "pending";

function StepMarker({ status, isLiveBirth }: { status: StepStatus; isLiveBirth: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles[status]]}>
      {status === "complete" && <Icon name="check" size={16} color="onPrimary" />}
      {status === "current" && <Icon name={isLiveBirth ? "clock" : "egg"} size={15} color="primary" />}
    </View>
  );
}

/** The clutch's stages from left to right, or from top to bottom when the text is large. */
export function StageStepper({ clutch, today }: { clutch: Clutch; today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const { formatTemperature } = useMeasurementFormat();
  const stages = listClutchStages(clutch);
  const reachedIndex = stages.indexOf(getClutchStage(clutch));
  const values: Record<ClutchStage, string | null> = {
    mated: formatShortDate(clutch.matedOn, today),
    laid: clutch.laidOn && formatShortDate(clutch.laidOn, today),
    incubating: clutch.incubationTempC === null ? null : formatTemperature(clutch.incubationTempC, 1),
    hatched: clutch.hatchedOn && formatShortDate(clutch.hatchedOn, today),
  };

  function getStepStatus(index: number): StepStatus {
    if (index > reachedIndex) return "pending";
    return index === reachedIndex && isActiveClutch(clutch) ? "current" : "complete";
  }

  /** Renders half of the line that leads to the stage at `index`. */
  function renderConnector(index: number): ReactElement {
    const isBetweenStages = index > 0 && index < stages.length;
    const lineStyle = index <= reachedIndex ? styles.reachedLine : styles.pendingLine;
    return <View style={[styles.connector, isBetweenStages && lineStyle]} />;
  }

  return (
    <Card style={!hasLargeText && styles.horizontalCard}>
      {stages.map((stage, index) => {
        const label = t(`breeding.states.${getStateKey(clutch, stage)}`);
        const value = values[stage];
        const marker = <StepMarker status={getStepStatus(index)} isLiveBirth={clutch.isLiveBirth} />;
        return (
          <View
            key={stage}
            accessible
            role="group"
            aria-label={
              value
                ? t("breeding.stageReached", { stage: label, value })
                : t("breeding.stagePending", { stage: label })
            }
            style={hasLargeText ? styles.stackedStep : styles.step}
          >
            {hasLargeText ? (
              marker
            ) : (
              <Row style={styles.track}>
                {renderConnector(index)}
                {marker}
                {renderConnector(index + 1)}
              </Row>
            )}
            <Column>
              <Text variant="captionStrong" isCentered={!hasLargeText}>
                {label}
              </Text>
              {value ? (
                <Text variant="caption" isCentered={!hasLargeText}>
                  {value}
                </Text>
              ) : null}
            </Column>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  horizontalCard: { flexDirection: "row", gap: 0, paddingHorizontal: SPACING.sm },
  step: { flex: 1, gap: SPACING.xs + 2 },
  stackedStep: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  track: { gap: 0 },
  connector: { flex: 1, height: 2 },
  reachedLine: { backgroundColor: colors.primary },
  pendingLine: { backgroundColor: colors.border },
  marker: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  complete: { borderColor: colors.primary, backgroundColor: colors.primary },
  current: { borderColor: colors.primary },
  pending: { borderColor: colors.border, backgroundColor: colors.surfaceInset },
}));
