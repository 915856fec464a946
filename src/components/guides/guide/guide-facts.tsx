import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Species } from "@/api/generated-types";
import { Column } from "@/components/ui/stack";
import { StatTile, TileGrid } from "@/components/ui/stat-tile";
import { Text } from "@/components/ui/text";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";

export function GuideFacts({ guide }: { guide: Species }): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useMeasurementFormat();
  const { lifespanYearsMin, lifespanYearsMax, incubationDays, citesAppendix } = guide;
  const citesSource = guide.sources.find((source) => source.supports.includes("cites"));
  return (
    <Column gap="sm">
      <TileGrid>
        <StatTile
          label={t("guides.facts.adultSize")}
          value={formatLength(guide.adultLengthCm)}
          caption={t(`guides.facts.measures.${guide.lengthMeasure}`)}
        />
        {lifespanYearsMin !== null && lifespanYearsMax !== null && (
          <StatTile
            label={t("guides.facts.lifespan")}
            value={t("guides.facts.years", { minimum: lifespanYearsMin, maximum: lifespanYearsMax })}
            caption={t("guides.facts.inCaptivity")}
          />
        )}
        <StatTile
          label={t("guides.facts.reproduction")}
          value={t(`guides.facts.modes.${guide.reproductiveMode}`)}
          caption={
            incubationDays === null ? undefined : t("guides.facts.incubation", { count: incubationDays })
          }
        />
        {citesAppendix && (
          <StatTile
            label={t("guides.facts.cites")}
            value={t("guides.facts.appendix", { appendix: citesAppendix })}
            caption={
              citesSource
                ? t("guides.provenance.source", { sourceNumber: citesSource.number })
                : t("guides.provenance.estimate")
            }
          />
        )}
      </TileGrid>
      <Text variant="caption">{t("guides.facts.footnote")}</Text>
    </Column>
  );
}
