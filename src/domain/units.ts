export type TemperatureUnit = "celsius" | "fahrenheit";
export type LengthUnit = "cm" | "in";
export type WeightUnit = "g" | "oz";

export type Units = { temperature: TemperatureUnit; length: LengthUnit; weight: WeightUnit };

const CENTIMETERS_PER_INCH = 2.54;
const GRAMS_PER_OUNCE = 28.349523125;

export function convertToCelsius(value: number, unit: TemperatureUnit): number {
  return unit === "celsius" ? value : ((value - 32) * 5) / 9;
}

export function convertFromCelsius(celsius: number, unit: TemperatureUnit): number {
  return unit === "celsius" ? celsius : (celsius * 9) / 5 + 32;
}

export function convertToCentimeters(value: number, unit: LengthUnit): number {
  return unit === "cm" ? value : value * CENTIMETERS_PER_INCH;
}

export function convertFromCentimeters(centimeters: number, unit: LengthUnit): number {
  return unit === "cm" ? centimeters : centimeters / CENTIMETERS_PER_INCH;
}

export function convertToGrams(value: number, unit: WeightUnit): number {
  return unit === "g" ? value : value * GRAMS_PER_OUNCE;
}

export function convertFromGrams(grams: number, unit: WeightUnit): number {
  return unit === "g" ? grams : grams / GRAMS_PER_OUNCE;
}

/** Converts a minimum length and rounds it up to one decimal, so that the result still meets the minimum. */
export function convertMinimumFromCentimeters(centimeters: number, unit: LengthUnit): number {
  const tenths = convertFromCentimeters(centimeters, unit) * 10;
  // toFixed removes floating-point error, which would otherwise round an exact 36 in up to 36.1 in.
  return Math.ceil(Number(tenths.toFixed(6))) / 10;
}
