import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Provenance, Species } from "@/api/generated-types";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { ACCENT_COLORS, ON_ACCENT_COLOR, RADIUS, SPACING } from "@/constants/theme";
import { getMinimumSize } from "@/domain/guides/enclosure-fit";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { formatNumber } from "@/utils/format-number";

import { ProvenanceBadge, ProvenanceNote } from "./provenance";
import { RangeRow } from "./range-row";

const TEMPERATURE_SCALE_CELSIUS = [5, 55] as const;
const HUMIDITY_SCALE_PERCENT = [0, 100] as const;
const BASKING_COLOR = "#D9704A";
const FERGUSON_ZONES = [1, 2, 3, 4] as const;

type GuideProps = { guide: Species };
type CareCardProps = PropsWithChildren<{ icon: IconName; title: string; provenance: Provenance }>;

function CareCard({ icon, title, provenance, children }: CareCardProps): ReactElement {
  return (
    <Card>
      <Row isSpread wraps>
        <Row gap="xs">
          <Icon name={icon} size={16} color="textSecondary" />
          <Text role="heading" variant="label">
            {title}
          </Text>
        </Row>
        <ProvenanceBadge provenance={provenance} />
      </Row>
      {children}
      <ProvenanceNote provenance={provenance} />
    </Card>
  );
}

export function TemperatureCard({ guide }: GuideProps): ReactElement {
  const { t } = useTranslation();
  const { formatTemperature, formatTemperatureRange } = useMeasurementFormat();
  const { baskingMax } = guide;
  const ranges = [
    { name: "day", minimum: guide.tempDayMin, maximum: guide.tempDayMax, color: ACCENT_COLORS.food },
    { name: "night", minimum: guide.tempNightMin, maximum: guide.tempNightMax, color: ACCENT_COLORS.shed },
    { name: "water", minimum: guide.tempWaterMin, maximum: guide.tempWaterMax, color: ACCENT_COLORS.water },
  ] as const;
  return (
    <CareCard
      icon="temperature"
      title={t("guides.topics.temperature")}
      provenance={guide.provenance.temperature}
    >
      <RangeRow
        label={t("guides.temperature.basking")}
        text={
          baskingMax === null
            ? t("guides.temperature.noBasking")
            : t("guides.temperature.upTo", { temperature: formatTemperature(baskingMax) })
        }
        range={baskingMax === null ? null : [baskingMax, baskingMax]}
        scale={TEMPERATURE_SCALE_CELSIUS}
        color={BASKING_COLOR}
      />
      {ranges.map(
        ({ name, minimum, maximum, color }) =>
          minimum !== null &&
          maximum !== null && (
            <RangeRow
              key={name}
              label={t(`guides.temperature.${name}`)}
              text={formatTemperatureRange(minimum, maximum)}
              range={[minimum, maximum]}
              scale={TEMPERATURE_SCALE_CELSIUS}
              color={color}
            />
          ),
      )}
      {baskingMax !== null && <Text variant="caption">{t("guides.temperature.baskingHint")}</Text>}
    </CareCard>
  );
}

export function HumidityCard({ guide: { humidityMin, humidityMax, provenance } }: GuideProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CareCard icon="humidity" title={t("guides.topics.humidity")} provenance={provenance.humidity}>
      <RangeRow
        label={t("guides.humidity.air")}
        text={`${humidityMin}–${humidityMax} %`}
        range={[humidityMin, humidityMax]}
        scale={HUMIDITY_SCALE_PERCENT}
        color={ACCENT_COLORS.water}
      />
    </CareCard>
  );
}

export function EnclosureCard({ guide }: GuideProps): ReactElement {
  const { t } = useTranslation();
  const { formatMinimumSize } = useMeasurementFormat();
  return (
    <CareCard icon="enclosure" title={t("guides.topics.enclosure")} provenance={guide.provenance.enclosure}>
      <View>
        <Text variant="figure">{formatMinimumSize(getMinimumSize(guide))}</Text>
        <Text variant="caption">
          {t("guides.enclosure.caption", { type: t(`guides.enclosureTypes.${guide.enclosureType}`) })}
        </Text>
      </View>
    </CareCard>
  );
}

export function UvbCard({ guide: { uvbZone, uvbIndexMax, provenance } }: GuideProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <CareCard icon="weatherClearDay" title={t("guides.topics.uvb")} provenance={provenance.uvb}>
      <Row gap="xs" aria-hidden>
        {FERGUSON_ZONES.map((zone) => (
          <View key={zone} style={[styles.zone, zone === uvbZone && styles.selectedZone]}>
            <Text
              variant="figureSmall"
              color="textSecondary"
              style={zone === uvbZone && styles.selectedZoneText}
            >
              {zone}
            </Text>
          </View>
        ))}
      </Row>
      <Text>
        {t("guides.uvb.summary", {
          zone: uvbZone,
          behavior: t(`guides.uvb.zones.zone${uvbZone}`),
          index: formatNumber(uvbIndexMax, 1),
        })}
      </Text>
    </CareCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  zone: {
    flex: 1,
    alignItems: "center",
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control - 4,
    backgroundColor: colors.surfaceInset,
  },
  selectedZone: { backgroundColor: ACCENT_COLORS.shed },
  selectedZoneText: { color: ON_ACCENT_COLOR },
}));
