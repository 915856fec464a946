import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { FactSection } from "@/components/ui/fact-section";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { Section } from "@/components/ui/section";
import { Row, TabletColumns } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useRemoteData } from "@/hooks/guides/use-remote-data";
import { useServices } from "@/services/services";
import { createStatisticsQuery } from "@/state/guides/guide-queries";
import { formatNumber } from "@/utils/format-number";

import { SOURCE_TYPE_TONES } from "./guide/provenance";

const SOURCE_TYPES = ["published", "derived", "estimate"] as const;
const PRECAUTIONS = [
  { key: "hygiene", icon: "water", accent: "water" },
  { key: "law", icon: "document", accent: "note" },
] as const;

export function AboutGuidesScreen(): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const { data: statistics } = useRemoteData(createStatisticsQuery(apiClient));
  return (
    <Screen title={t("guides.about.title")}>
      <ScreenScrollView>
        <Notice tone="warning" message={t("guides.about.warning")} />
        <Text>{t("guides.about.introduction")}</Text>
        <TabletColumns>
          <Section
            title={
              statistics
                ? t("guides.about.countsTitle", { guideCount: formatNumber(statistics.guideCount) })
                : t("guides.about.labelsTitle")
            }
          >
            {SOURCE_TYPES.map((sourceType) => (
              <Card key={sourceType}>
                <Row isSpread wraps>
                  <Badge tone={SOURCE_TYPE_TONES[sourceType]} label={t(`guides.provenance.${sourceType}`)} />
                  {statistics && (
                    <Text variant="figure">
                      {t("guides.about.topicCount", {
                        topicCount: formatNumber(statistics.sourceTypeCounts[sourceType]),
                      })}
                    </Text>
                  )}
                </Row>
                <Text>{t(`guides.about.sourceTypes.${sourceType}`)}</Text>
              </Card>
            ))}
          </Section>
          <FactSection
            title={t("guides.about.precautionsTitle")}
            facts={PRECAUTIONS.map(({ key, ...disc }) => ({
              ...disc,
              ...t(`guides.about.precautions.${key}`, { returnObjects: true }),
            }))}
          />
        </TabletColumns>
      </ScreenScrollView>
    </Screen>
  );
}
