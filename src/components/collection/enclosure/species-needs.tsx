import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { SpeciesSummary } from "@/api/generated-types";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Skeleton, SkeletonBlock, SkeletonText } from "@/components/ui/skeleton";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { getKnownSize } from "@/domain/collection/enclosure-size";
import type { EnclosureNode } from "@/domain/collection/layout";
import { getMinimumSize, isTypeCompatible, meetsMinimumSize } from "@/domain/guides/enclosure-fit";
import { useCatalog } from "@/hooks/guides/use-catalog";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";
import { useLayout } from "@/hooks/ui/use-layout";
import { openGuide } from "@/utils/navigation";

type SpeciesNeedsProps = { enclosure: EnclosureNode; species: SpeciesSummary };

function SizeComparison({ enclosure, species }: SpeciesNeedsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMinimumSize } = useMeasurementFormat();
  const size = formatMinimumSize(getMinimumSize(species));
  const knownSize = getKnownSize(enclosure);
  if (!knownSize) {
    const onPress = (): void => router.push({ pathname: "/forms/enclosure", params: { id: enclosure.id } });
    return (
      <Notice
        icon="length"
        message={t("collection.enclosure.unknownSize", { size })}
        action={{ label: t("collection.enclosure.addSize"), onPress }}
      />
    );
  }
  const [lengthCm, widthCm, heightCm] = knownSize;
  return meetsMinimumSize({ lengthCm, widthCm, heightCm }, species) ? (
    <Notice tone="primary" message={t("collection.enclosure.meetsMinimum", { size })} />
  ) : (
    <Notice
      tone="warning"
      message={t("collection.enclosure.belowMinimum", { species: species.commonName, size })}
    />
  );
}

function SpeciesNeedsCard({ enclosure, species }: SpeciesNeedsProps): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const { formatTemperature, formatTemperatureRange } = useMeasurementFormat();
  const figures = {
    day: formatTemperatureRange(species.tempDayMin, species.tempDayMax),
    night: formatTemperatureRange(species.tempNightMin, species.tempNightMax),
    humidity: `${species.humidityMin}–${species.humidityMax} %`,
    basking: species.baskingMax === null ? null : formatTemperature(species.baskingMax),
  };
  return (
    <Card style={styles.card}>
      <Row isSpread wraps={hasLargeText} style={{ rowGap: 0 }}>
        <Text variant="strong" style={styles.name}>
          {species.commonName}
        </Text>
        <Button
          variant="text"
          label={t("guides.viewGuide")}
          accessibilityLabel={`${t("guides.viewGuide")}: ${species.commonName}`}
          onPress={() => openGuide(species.id)}
        />
      </Row>
      <Row wraps gap="md" style={styles.figures}>
        {(["day", "night", "humidity", "basking"] as const).map(
          (name) =>
            figures[name] && (
              <Column key={name} accessible style={{ flexGrow: 1, flexBasis: hasLargeText ? "100%" : "45%" }}>
                <Text variant="label">{t(`collection.enclosure.${name}`)}</Text>
                <Text variant="figure">{figures[name]}</Text>
              </Column>
            ),
        )}
      </Row>
      <SizeComparison enclosure={enclosure} species={species} />
      {enclosure.type && !isTypeCompatible(enclosure.type, species) && (
        <Notice
          tone="warning"
          message={t(`collection.enclosure.typeMismatch.${species.enclosureType}`, {
            species: species.commonName,
          })}
        />
      )}
    </Card>
  );
}

/** Compares the enclosure with the guide of each species that lives in it. */
export function SpeciesNeeds({ enclosure }: { enclosure: EnclosureNode }): ReactElement | null {
  const { t } = useTranslation();
  const { summaries, speciesById, status, retry } = useCatalog();
  const speciesIds = [...new Set(enclosure.animals.flatMap(({ speciesId }) => speciesId ?? []))];
  const speciesList = speciesIds.flatMap((id) => speciesById.get(id) ?? []);

  if (speciesIds.length > 0 && summaries.length === 0) {
    return (
      <Section title={t("collection.enclosure.conditions")}>
        {status === "loading" ? (
          <Skeleton>
            <Card>
              <SkeletonText widths={["40%", "85%", "70%", "85%", "70%"]} />
              <SkeletonBlock height={60} />
            </Card>
          </Skeleton>
        ) : (
          <Notice
            icon="offline"
            message={t("collection.enclosure.guidesUnavailable")}
            action={{ label: t("common.retry"), onPress: retry }}
          />
        )}
      </Section>
    );
  }
  if (speciesList.length === 0) return null;
  return (
    <Section title={t("collection.enclosure.conditions")}>
      {speciesList.map((species) => (
        <SpeciesNeedsCard key={species.id} enclosure={enclosure} species={species} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, gap: SPACING.sm },
  name: { flexShrink: 1, paddingVertical: SPACING.sm },
  figures: { marginBottom: SPACING.xs },
});
