import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CareDisc } from "@/components/care/care-disc";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { getWeightChangePercent, type WeightPoint } from "@/domain/care/weights";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";

import { WeightChart } from "./weight-chart";

function ChangeBadge({ percent }: { percent: number }): ReactElement | null {
  const { t } = useTranslation();
  if (percent === 0) return null;
  return (
    <Badge
      tone={percent > 0 ? "primary" : "warning"}
      label={t(percent > 0 ? "animals.weight.gain" : "animals.weight.loss", { percent: Math.abs(percent) })}
    />
  );
}

export function WeightCard({
  weights,
  isArchived,
}: {
  weights: WeightPoint[];
  isArchived: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useMeasurementFormat();
  const latest = weights.at(-1);
  const previous = weights.at(-2);
  return (
    <Card style={{ gap: SPACING.xs }}>
      <Row isSpread wraps>
        <Text role="heading" variant="label">
          {t("animals.weight.title")}
        </Text>
        {latest && (
          <Row>
            <Text variant="figure">{formatWeight(latest.grams)}</Text>
            {previous && <ChangeBadge percent={getWeightChangePercent(previous.grams, latest.grams)} />}
          </Row>
        )}
      </Row>
      {latest ? (
        <WeightChart weights={weights} />
      ) : (
        <Row gap="md" style={{ paddingTop: SPACING.xs }}>
          <CareDisc kind="weight" />
          <Text color="textSecondary" style={{ flex: 1 }}>
            {t(isArchived ? "animals.weight.emptyArchived" : "animals.weight.empty")}
          </Text>
        </Row>
      )}
    </Card>
  );
}
