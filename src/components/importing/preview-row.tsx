import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AnimalAvatar } from "@/components/animals/animal-avatar";
import { Badge, TONE_COLORS, type Tone } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { SPACING } from "@/constants/theme";
import { formatPartialDate } from "@/domain/animals/animal-text";
import type { MatchedRow } from "@/domain/importing/match-animals";
import type { SheetAnimal } from "@/domain/importing/parse-animals";
import { formatProblem, PROBLEM_SEVERITIES, type Severity } from "@/domain/importing/problems";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";
import { useLayout } from "@/hooks/ui/use-layout";
import { joinTextParts, preventLineBreaks } from "@/utils/join-text";

const SEVERITY_STYLES: Record<Severity, { icon: IconName; tone: Tone }> = {
  error: { icon: "error", tone: "danger" },
  warning: { icon: "warning", tone: "warning" },
  notice: { icon: "info", tone: "info" },
};

function Remark({
  severity,
  column,
  message,
}: {
  severity: Severity;
  column?: string | null;
  message: string;
}): ReactElement {
  const { hasLargeText } = useLayout();
  const { icon, tone } = SEVERITY_STYLES[severity];
  const color = TONE_COLORS[tone].foreground;
  return (
    <Row gap="xs" style={styles.remark}>
      <Icon name={icon} size={hasLargeText ? 32 : 16} color={color} />
      <Text variant="caption" color={color} style={styles.flexibleText}>
        {column ? `${column}: ${message}` : message}
      </Text>
    </Row>
  );
}

function AnimalFacts({ animal }: { animal: SheetAnimal }): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useMeasurementFormat();
  const { speciesName, morph, sex, hatchDate, hatchDatePrecision, weightGrams, status } = animal;
  const lines = [
    joinTextParts([speciesName, morph]),
    joinTextParts([
      t(`animals.sexes.${sex}`),
      hatchDate && formatPartialDate(hatchDate, hatchDatePrecision),
      weightGrams !== null && preventLineBreaks(formatWeight(weightGrams)),
      status !== "active" && t(`animals.statuses.${status}`),
    ]),
    animal.enclosure && joinTextParts([animal.room, animal.rack, animal.enclosure]),
  ];
  return (
    <>
      {lines.map((line, index) =>
        line ? (
          <Text key={index} variant="caption">
            {line}
          </Text>
        ) : null,
      )}
      {animal.notes ? (
        <Text variant="caption" isItalic numberOfLines={1}>
          {animal.notes}
        </Text>
      ) : null}
    </>
  );
}

export function PreviewRow({ row }: { row: MatchedRow }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const { rowNumber, label, animal, match, problems } = row;
  return (
    <Row gap="md" style={styles.row}>
      {!hasLargeText && (
        <AnimalAvatar animal={match ?? { speciesId: animal?.speciesId ?? null, photoId: null }} />
      )}
      <Column isFlexible>
        <Row isSpread style={styles.heading}>
          <Text variant="strong" color={animal ? "text" : "textSecondary"} style={styles.flexibleText}>
            {label || t("importing.preview.noName")}
          </Text>
          <Text variant="figureSmall" color="textSecondary">
            {t("importing.preview.row", { rowNumber })}
          </Text>
        </Row>
        {animal && <AnimalFacts animal={animal} />}
        {match ? (
          <Remark severity="notice" message={t("importing.preview.matchedWith", { name: match.name })} />
        ) : (
          problems.map((problem, index) => (
            <Remark
              key={index}
              severity={PROBLEM_SEVERITIES[problem.code]}
              column={problem.column}
              message={formatProblem(problem)}
            />
          ))
        )}
        {!animal && (
          <Row style={styles.remark}>
            <Badge tone="danger" label={t("importing.preview.skippedBadge")} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { alignItems: "baseline" },
  remark: { alignItems: "flex-start", paddingTop: SPACING.xs },
  flexibleText: { flex: 1 },
});
