import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Species, Weather, WeatherCondition } from "@/api/generated-types";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import { RADIUS, SPACING } from "@/constants/theme";
import { useRangeWeather } from "@/hooks/guides/use-range-weather";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";
import { useLayout } from "@/hooks/ui/use-layout";
import { useServices } from "@/services/services";
import { DEVICE_LOCALE } from "@/utils/format-number";

const PROVIDER_URL = "https://open-meteo.com/";
const TEXT_COLOR = "#FFFFFF";
const DAY_GRADIENT = ["#25496A", "#2B6A76"] as const;
const NIGHT_GRADIENT = ["#1A2440", "#2F3F66"] as const;
const TIME_FORMATTER = new Intl.DateTimeFormat(DEVICE_LOCALE, {
  hour: "numeric",
  minute: "2-digit",
  timeZone: "UTC",
});

const CONDITION_ICONS: Record<WeatherCondition, { day: IconName; night?: IconName }> = {
  clear: { day: "weatherClearDay", night: "weatherClearNight" },
  mainly_clear: { day: "weatherClearDay", night: "weatherClearNight" },
  partly_cloudy: { day: "weatherPartlyCloudyDay", night: "weatherPartlyCloudyNight" },
  overcast: { day: "weatherCloudy" },
  fog: { day: "weatherFog" },
  drizzle: { day: "weatherRain" },
  rain: { day: "weatherRain" },
  freezing_rain: { day: "weatherRain" },
  showers: { day: "weatherRain" },
  snow: { day: "weatherSnow" },
  thunderstorm: { day: "weatherThunderstorm" },
  unknown: { day: "temperature" },
};

export function WeatherCard({ guide }: { guide: Species }): ReactElement {
  const { t } = useTranslation();
  const rangeWeather = useRangeWeather(guide);
  const isNight = rangeWeather.status === "ready" && !rangeWeather.weather.isDay;
  return (
    <LinearGradient
      colors={isNight ? NIGHT_GRADIENT : DAY_GRADIENT}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <Text role="heading" variant="label" style={styles.text}>
        {t("guides.weather.title", { rangeLabel: guide.rangeLabel })}
      </Text>
      {rangeWeather.status === "ready" ? (
        <CurrentWeather weather={rangeWeather.weather} localTime={rangeWeather.localTime} />
      ) : (
        <Row gap="md" style={styles.placeholder}>
          <Icon name="weatherCloudy" size={32} fixedColor={TEXT_COLOR} />
          <Text variant="strong" style={styles.text}>
            {t(`guides.weather.${rangeWeather.status}`)}
          </Text>
        </Row>
      )}
    </LinearGradient>
  );
}

function CurrentWeather({ weather, localTime }: { weather: Weather; localTime: Date }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { formatTemperature } = useMeasurementFormat();
  const { hasLargeText } = useLayout();
  const { day, night = day } = CONDITION_ICONS[weather.condition];
  return (
    <>
      <Row isSpread wraps style={hasLargeText && styles.stacked}>
        <Row>
          <Icon name={weather.isDay ? day : night} size={40} fixedColor={TEXT_COLOR} />
          <Text variant="figureLarge" style={styles.text}>
            {formatTemperature(weather.temperatureC).replace(" ", "")}
          </Text>
        </Row>
        <Column style={!hasLargeText && styles.details}>
          <Text variant="strong" style={styles.text}>
            {t(`guides.weather.conditions.${weather.condition}`)}
          </Text>
          {weather.humidityPercent !== null && (
            <Text variant="caption" style={styles.text}>
              {t("guides.weather.humidity", { percent: Math.round(weather.humidityPercent) })}
            </Text>
          )}
          <Text variant="caption" style={styles.text}>
            {t("guides.weather.localTime", { time: TIME_FORMATTER.format(localTime) })}
          </Text>
        </Column>
      </Row>
      <Column>
        <Text variant="caption" style={styles.text}>
          {t("guides.weather.disclaimer")}
        </Text>
        {weather.isSample ? (
          <Text variant="captionStrong" style={styles.text}>
            {t("guides.weather.sample")}
          </Text>
        ) : (
          <Touchable
            role="link"
            accessibilityLabel={t("guides.weather.credit")}
            hitSlop={SPACING.lg}
            onPress={() => void system.openUrl(PROVIDER_URL)}
          >
            <Text variant="caption" style={[styles.text, styles.link]}>
              {t("guides.weather.credit")}
            </Text>
          </Touchable>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.sm },
  text: { color: TEXT_COLOR, flexShrink: 1 },
  link: { textDecorationLine: "underline" },
  details: { alignItems: "flex-end" },
  stacked: { flexDirection: "column", alignItems: "flex-start" },
  placeholder: { minHeight: 56 },
});
