import { getLocales } from "expo-localization";
import { createMMKV } from "react-native-mmkv";

import type { ColorScheme } from "@/constants/theme";
import type { LabelSize } from "@/domain/labels/label-stock";
import { getDefaultPaperSize, type PaperSize } from "@/domain/printing/paper";
import type { CalendarDate } from "@/domain/records";
import type { LengthUnit, TemperatureUnit, WeightUnit } from "@/domain/units";
import { createListenerSet } from "@/utils/listener-set";

export type Settings = {
  temperatureUnit: TemperatureUnit;
  lengthUnit: LengthUnit;
  weightUnit: WeightUnit;
  paperSize: PaperSize;
  labelSize: LabelSize;
  appearance: ColorScheme | "system";
  isReminderEnabled: boolean;
  /** `HH:MM`, local time. */
  reminderTime: string;
  lastExportedOn: CalendarDate | null;
};

const STORAGE_KEY = "settings";
const storage = createMMKV();

/** Returns the settings of a fresh install, with the units of the device's region. */
export function createDefaultSettings(): Settings {
  const { measurementSystem, regionCode, temperatureUnit } = getLocales()[0];
  const usesUsUnits = measurementSystem ? measurementSystem === "us" : regionCode === "US";
  return {
    temperatureUnit: temperatureUnit ?? (usesUsUnits ? "fahrenheit" : "celsius"),
    lengthUnit: usesUsUnits ? "in" : "cm",
    weightUnit: usesUsUnits ? "oz" : "g",
    paperSize: getDefaultPaperSize(regionCode),
    labelSize: "tub",
    appearance: "system",
    isReminderEnabled: false,
    reminderTime: "18:00",
    lastExportedOn: null,
  };
}

function loadSettings(): Settings {
  const storedSettings = JSON.parse(storage.getString(STORAGE_KEY) ?? "{}") as Partial<Settings>;
  return { ...createDefaultSettings(), ...storedSettings };
}

// Every text element reads the appearance, so reads come from memory and not through the native bridge.
let settings = loadSettings();
const { subscribe, notifyListeners } = createListenerSet();

export function getSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return settings[key];
}

export function setSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): void {
  settings = { ...settings, [key]: value };
  storage.set(STORAGE_KEY, JSON.stringify(settings));
  notifyListeners();
}

export const subscribeToSettings = subscribe;
