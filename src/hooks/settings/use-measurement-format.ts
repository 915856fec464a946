import { useTranslation } from "react-i18next";

import { getDisplayWeight } from "@/domain/care/weights";
import {
  convertFromCelsius,
  convertFromCentimeters,
  convertMinimumFromCentimeters,
  type LengthUnit,
} from "@/domain/units";
import { formatNumber } from "@/utils/format-number";

import { useUnits } from "./use-units";

/** `getDisplayWeight` has rounded already; this only keeps its digits. */
export const WEIGHT_FRACTION_DIGITS = 6;

type Size = readonly [lengthCm: number, widthCm: number, heightCm: number];

export type MeasurementFormat = {
  formatTemperature: (celsius: number, maximumFractionDigits?: number) => string;
  formatTemperatureRange: (minimumCelsius: number, maximumCelsius: number) => string;
  formatWeight: (grams: number) => string;
  formatLength: (centimeters: number) => string;
  formatSize: (size: Size) => string;
  /** Rounds up, so that an enclosure of the displayed size meets the minimum. */
  formatMinimumSize: (size: Size, unit?: LengthUnit) => string;
};

/** Returns formatters for stored °C, cm and g values in the keeper's units. */
export function useMeasurementFormat(): MeasurementFormat {
  const { t } = useTranslation();
  const units = useUnits();
  const temperatureSymbol = t(`common.units.${units.temperature}`);

  const formatDegrees = (celsius: number, digitCount = 0): string =>
    formatNumber(convertFromCelsius(celsius, units.temperature), digitCount);
  const formatLengths = (lengths: number[], unit = units.length): string =>
    `${lengths.map((length) => formatNumber(length, 1)).join("×")} ${t(`common.units.${unit}`)}`;

  return {
    formatTemperature: (celsius, digitCount) => `${formatDegrees(celsius, digitCount)} ${temperatureSymbol}`,
    formatTemperatureRange: (minimum, maximum) =>
      `${formatDegrees(minimum)}–${formatDegrees(maximum)} ${temperatureSymbol}`,
    formatWeight: (grams) =>
      `${formatNumber(getDisplayWeight(grams, units.weight), WEIGHT_FRACTION_DIGITS)} ${t(`common.units.${units.weight}`)}`,
    formatLength: (centimeters) => formatLengths([convertFromCentimeters(centimeters, units.length)]),
    formatSize: (size) => formatLengths(size.map((side) => convertFromCentimeters(side, units.length))),
    formatMinimumSize: (size, unit = units.length) =>
      formatLengths(
        size.map((side) => convertMinimumFromCentimeters(side, unit)),
        unit,
      ),
  };
}
